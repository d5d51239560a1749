const {withEntitlementsPlist} = require('expo/config-plugins');
const withApplicationMetaData = require('./withApplicationMetaData');

/**
 * Reminders are local, but expo-notifications prepares for push. List this
 * plugin before it: changes to one file run in reverse order.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withEntitlementsPlist(
    withApplicationMetaData(config, {
      firebase_messaging_auto_init_enabled: 'false',
    }),
    mod => {
      delete mod.modResults['aps-environment'];
      return mod;
    },
  );
