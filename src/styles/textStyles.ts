import {StyleSheet, TextStyle} from 'react-native';
import {Language} from '../models/language';
import {TYPE, TypeVariant} from './sizes';
import {TEXT_ZOOM} from './textZoom';
import {typeface} from './typeface';

const made = new Map<string, TextStyle>();

/** Each combination is built once, and only when some text needs it. */
export function textStyle(
  variant: TypeVariant,
  language: Language,
  color: string,
  maxZoom = Infinity,
): TextStyle {
  const zoom = Math.min(TEXT_ZOOM, maxZoom);
  const key = `${variant} ${language} ${color} ${zoom}`;
  const {size, line, bold} = TYPE[variant];
  const style =
    made.get(key) ??
    StyleSheet.create({
      text: {
        color,
        fontSize: size * zoom,
        lineHeight: line * zoom,
        ...typeface(language, bold),
      },
    }).text;
  made.set(key, style);
  return style;
}
