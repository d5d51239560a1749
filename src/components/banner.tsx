import {ReactElement, ReactNode} from 'react';
import {View, ViewProps} from 'react-native';
import {layout} from '../styles/layout';
import {Accent, Palette} from '../styles/palette';
import {SIZE} from '../styles/sizes';
import {themedSheet} from '../styles/theme';
import {Icon, IconName} from './icon';
import {Txt} from './txt';

export function Tinted({
  accent,
  style,
  ...rest
}: ViewProps & {accent: Accent}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, styles[accent], style]} {...rest} />;
}

interface Props {
  accent: Accent;
  icon: IconName;
  title?: string;
  text?: string;
  testID?: string;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Banner({
  accent,
  icon,
  title,
  text,
  testID,
  children,
}: Props): ReactElement {
  return (
    <Tinted accent={accent} testID={testID}>
      <View style={layout.topRow}>
        <Icon name={icon} ink={accent} size={22} />
        <View style={[layout.fill, layout.tightStack]}>
          {title !== undefined && (
            <Txt variant="row" ink={accent}>
              {title}
            </Txt>
          )}
          {text !== undefined && <Txt>{text}</Txt>}
        </View>
      </View>
      {children}
    </Tinted>
  );
}

const tinted = (palette: Palette, accent: Accent) => ({
  backgroundColor: palette.tint[accent],
  borderColor: palette.ink[accent],
});

const useStyles = themedSheet(palette => ({
  box: {borderWidth: 1, borderRadius: SIZE.radius, padding: 12, gap: 10},
  blue: tinted(palette, 'blue'),
  ok: tinted(palette, 'ok'),
  prepare: tinted(palette, 'prepare'),
  urgent: tinted(palette, 'urgent'),
}));
