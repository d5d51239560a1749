import {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressCircle} from 'react-native-progress/Circle';
import {Accent} from '../../styles/palette';
import {useTheme} from '../../styles/theme';

const WIDTH = 135;
const THICKNESS = 12;

interface Props {
  /** From 0 to 1. */
  share: number;
  accent: Accent;
  children: ReactNode;
}

export function Ring({share, accent, children}: Props): ReactElement {
  const {palette, textScale} = useTheme();
  const size = WIDTH * Math.min(Math.max(textScale, 1), 1.8);
  return (
    <View style={[styles.ring, {width: size, minHeight: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ProgressCircle
          progress={Math.min(Math.max(share, 0), 1)}
          size={size}
          thickness={THICKNESS}
          strokeCap={share > 0 ? 'round' : 'butt'}
          borderWidth={0}
          color={palette.ink[accent]}
          unfilledColor={`${palette.ink[accent]}33`}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: THICKNESS + 4,
  },
});
