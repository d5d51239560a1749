import {StyleSheet, TextStyle} from 'react-native';

const made = new Map<string, TextStyle>();

/** Builds a style when it is first needed. A sheet's styles are drawn faster than inline ones. */
export function cachedStyle(key: string, describe: () => TextStyle): TextStyle {
  const style = made.get(key) ?? StyleSheet.create({text: describe()}).text;
  made.set(key, style);
  return style;
}
