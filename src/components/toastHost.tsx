import {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import {layout} from '../styles/layout';
import {SIZE} from '../styles/sizes';
import {Banner} from './banner';
import {LiveRegion} from './liveRegion';

function ToastBanner({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement {
  const text = isVisible ? text1 : undefined;

  const failure = type === 'error';
  return (
    <LiveRegion
      role="status"
      spoken={text}
      style={[layout.column, styles.margins]}>
      {text !== undefined && (
        <Banner
          testID="toast"
          accent={failure ? 'urgent' : 'ok'}
          icon={failure ? 'alert-circle' : 'check-circle'}
          text={text}
        />
      )}
    </LiveRegion>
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
