import {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  PressableProps,
  StyleProp,
  StyleSheet,
  ViewStyle,
} from 'react-native';
import {SIZE} from '../styles/sizes';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A target big enough for a thumb, which shows that it is pressed. */
export function Tappable({style, ...rest}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
});
