import {TextStyle} from 'react-native';
import {Language} from '../models/language';
import {cachedStyle} from './cachedStyle';
import {TYPE, TypeVariant} from './sizes';
import {TEXT_ZOOM} from './textZoom';
import {typeface} from './typeface';

export function textStyle(
  variant: TypeVariant,
  language: Language,
  color: string,
  maxZoom = Infinity,
): TextStyle {
  const zoom = Math.min(TEXT_ZOOM, maxZoom);
  const {size, line, bold} = TYPE[variant];
  return cachedStyle(`${variant} ${language} ${color} ${zoom}`, () => ({
    color,
    fontSize: size * zoom,
    lineHeight: line * zoom,
    ...typeface(language, bold),
  }));
}
