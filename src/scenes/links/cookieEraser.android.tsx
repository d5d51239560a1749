import {ReactElement, useState} from 'react';
import {WebView} from 'react-native-webview';

const UNSEEN = {position: 'absolute', width: 1, height: 1, opacity: 0} as const;

/** Android drops the cookies of visited sites only when an incognito view is made. */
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
