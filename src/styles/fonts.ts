import {useFonts} from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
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
