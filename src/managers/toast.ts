import Toast from 'react-native-toast-message';

export const showToast = (type: 'success' | 'error', message: string): void =>
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 2500,
  });
