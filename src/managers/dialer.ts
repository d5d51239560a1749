import {Linking} from 'react-native';

/** False when the device cannot call, or refuses to. */
export async function openDialer(number: string): Promise<boolean> {
  const url = `tel:${number.replace(/-/g, '')}`;
  try {
    if (!(await Linking.canOpenURL(url))) {
      return false;
    }
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}
