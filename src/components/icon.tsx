import {ReactElement} from 'react';
import {Text} from 'react-native';
import glyphs from '../assets/icons.json';
import {cachedStyle} from '../styles/cachedStyle';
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
  const color = useTheme().palette.ink[ink];
  const style = cachedStyle(`icon ${color} ${size}`, () => ({
    color,
    fontFamily: 'MaterialDesignIcons',
    fontSize: size,
    lineHeight: size,
    width: size,
    userSelect: 'none',
    includeFontPadding: false,
    flexShrink: 0,
  }));
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
