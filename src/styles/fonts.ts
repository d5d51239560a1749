import {useFonts} from 'expo-font';
import icons from '../assets/fonts/MaterialDesignIcons.ttf';
import bold from '../assets/fonts/Pretendard-Bold.otf';
import regular from '../assets/fonts/Pretendard-Regular.otf';

/**
 * True once text can be drawn. An installed app embeds the fonts, so it never waits; Expo Go loads them here.
 * Each name is both the file's, which Android uses, and the font's PostScript name, which iOS uses.
 */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    'Pretendard-Regular': regular,
    'Pretendard-Bold': bold,
    MaterialDesignIcons: icons,
  });
  return loaded || error !== null;
}
