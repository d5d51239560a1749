const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const {addMetaDataItemToMainApplication, getMainApplicationOrThrow} =
  AndroidConfig.Manifest;

/** @type {import('expo/config-plugins').ConfigPlugin<Record<string, string>>} */
module.exports = (config, entries) =>
  withAndroidManifest(config, mod => {
    for (const [name, value] of Object.entries(entries)) {
      addMetaDataItemToMainApplication(
        getMainApplicationOrThrow(mod.modResults),
        name,
        value,
      );
    }
    return mod;
  });
