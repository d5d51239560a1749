const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

const RULES_NAME = 'no_data_extraction';

const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const excludeAll = () => ({
  exclude: DOMAINS.map(domain => ({$: {domain, path: '.'}})),
});

/**
 * From Android 12, `allowBackup: false` alone still lets data move to a new phone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async mod => {
      await XML.writeXMLAsync({
        path: path.join(
          mod.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RULES_NAME}.xml`,
        ),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': excludeAll(),
            'device-transfer': excludeAll(),
          },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });
};
