const {withAndroidManifest} = require('expo/config-plugins');

const DIALER_INTENT = {
  action: [{$: {'android:name': 'android.intent.action.VIEW'}}],
  data: [{$: {'android:scheme': 'tel'}}],
};

/**
 * Without this, `canOpenURL('tel:112')` is false from Android 11.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withAndroidManifest(config, mod => {
    const [queries] = mod.modResults.manifest.queries;
    const others = queries.intent.filter(
      intent => intent.data?.[0].$['android:scheme'] !== 'tel',
    );
    queries.intent = [...others, DIALER_INTENT];
    return mod;
  });
