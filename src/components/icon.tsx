import {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import glyphs from '../assets/icons.json';
import {Ink} from '../styles/palette';
import {SIZE} from '../styles/sizes';
import {useTheme} from '../styles/theme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({
  name,
  ink = 'blue',
  size = SIZE.icon,
}: Props): ReactElement {
  const {palette} = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        {
          color: palette.ink[ink],
          fontSize: size,
          lineHeight: size,
          width: size,
        },
      ]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: 'Icons',
    userSelect: 'none',
    includeFontPadding: false,
    flexShrink: 0,
  },
});
