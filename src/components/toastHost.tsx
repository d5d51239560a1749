import {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import {layout} from '../styles/layout';
import {SIZE} from '../styles/sizes';
import {useAnnouncement} from './announcement';
import {Banner} from './banner';

function ToastBanner({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement {
  const text = isVisible ? text1 : undefined;
  useAnnouncement(text);
  const failure = type === 'error';
  return (
    <View
      role="status"
      aria-live="polite"
      style={[layout.column, styles.margins]}>
      {text !== undefined && (
        <Banner
          testID="toast"
          accent={failure ? 'urgent' : 'ok'}
          icon={failure ? 'alert-circle' : 'check-circle'}
          text={text}
        />
      )}
    </View>
  );
}

const renderToast = (params: ToastConfigParams<unknown>): ReactElement => (
  <ToastBanner {...params} />
);

const TOAST_LOOKS: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_LOOKS} topOffset={useSafeAreaInsets().top + 56} />
  );
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: SIZE.pagePadding},
});
