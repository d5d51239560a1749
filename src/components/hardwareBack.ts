import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's Back while a handler is given. */
export function useHardwareBack(handler: (() => void) | undefined): void {
  useEffect(() => {
    if (!handler || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handler]);
}
