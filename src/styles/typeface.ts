import {Platform, TextStyle} from 'react-native';
import {Language} from '../models/language';

const PRETENDARD_LANGUAGES: Language[] = ['ko', 'en', 'vi'];

/** Chinese and Japanese use the system's fonts: bundling theirs costs 29 MB a weight. */
export function typeface(language: Language, bold: boolean): TextStyle {
  const fontWeight = bold ? '700' : '400';
  if (!PRETENDARD_LANGUAGES.includes(language)) {
    return {fontWeight};
  }
  return Platform.select<TextStyle>({
    web: {fontFamily: 'Pretendard, sans-serif', fontWeight},
    // A weight on top of a loaded font makes Android drop the font.
    default: {fontFamily: bold ? 'Pretendard-Bold' : 'Pretendard-Regular'},
  });
}
