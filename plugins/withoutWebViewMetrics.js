const withApplicationMetaData = require('./withApplicationMetaData');

/**
 * Android's WebView otherwise reports usage to Google.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withApplicationMetaData(config, {
    'android.webkit.WebView.MetricsOptOut': 'true',
  });
