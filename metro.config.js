const {getDefaultConfig} = require('expo/metro-config');

// A module is evaluated when it is first used, not at start-up. Expo's live
// bindings would exempt every default import from that, all bundled JSON included.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = 'false';

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

config.resolver.assetExts.push('woff2');

module.exports = config;
