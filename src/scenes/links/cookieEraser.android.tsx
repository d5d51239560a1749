import {ReactElement, useState} from 'react';
import {WebView} from 'react-native-webview';

const UNSEEN = {position: 'absolute', width: 1, height: 1, opacity: 0} as const;

/** Making an incognito view drops all cookies and the cache. The library cannot clear a site's localStorage or IndexedDB. */
export function CookieEraser(): ReactElement | null {
  const [made, setMade] = useState(false);
  return made ? null : (
    <WebView
      testID="cookie-eraser"
      incognito
      source={{html: '<p></p>'}}
      onLoadEnd={() => setMade(true)}
      containerStyle={UNSEEN}
    />
  );
}
