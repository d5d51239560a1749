import {useFonts} from 'expo-font';
import bold from '../assets/fonts/Pretendard-Bold.otf';
import regular from '../assets/fonts/Pretendard-Regular.otf';
import icons from '../assets/icons.ttf';

/** True once text can be drawn: a phone does not redraw it when a font arrives late. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    'Pretendard-Regular': regular,
    'Pretendard-Bold': bold,
    Icons: icons,
  });
  return loaded || error !== null;
}
