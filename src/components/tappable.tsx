import {ReactElement, ReactNode, useId} from 'react';
import {
  Platform,
  Pressable,
  PressableProps,
  StyleProp,
  StyleSheet,
  ViewStyle,
} from 'react-native';
import {SIZE} from '../styles/sizes';
import {useTapGate} from './tapGuard';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  onPress: () => void;
  /** A second tap acts again. Only for a control that stores nothing and stays in place. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// In a browser, only a button answers the space bar by itself.
const onSpace = (press: () => void) => (event: KeyboardEvent) => {
  if (event.key === ' ') {
    event.preventDefault();
    press();
  }
};

/** A target big enough for a thumb, which shows that it is pressed. */
export function Tappable({
  onPress,
  repeats,
  style,
  role = 'button',
  ...rest
}: Props): ReactElement {
  const control = useId();
  const {admit} = useTapGate();
  return (
    <Pressable
      role={role}
      onPress={event => {
        if (admit({control, event, again: repeats ? onPress : undefined})) {
          onPress();
        }
      }}
      onKeyDown={
        Platform.OS === 'web' && role !== 'button'
          ? onSpace(onPress)
          : undefined
      }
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
