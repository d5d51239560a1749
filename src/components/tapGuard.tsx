import {
  createContext,
  ReactElement,
  ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import {GestureResponderEvent, Pressable, StyleSheet, View} from 'react-native';

// A double tap does what one tap does, even when the first puts something new under the finger.

const DOUBLE_TAP_MS = 350;
const FINGER = 64;

interface Tap {
  control: string;
  /** Absent for a key press. */
  event?: GestureResponderEvent;
  /** What a second tap does, for the rare control that takes one. */
  again?: () => void;
}

interface TapGate {
  /** False for the second half of a double tap. */
  admit: (tap: Tap) => boolean;
  /** Two taps with typing between them are not a double tap. */
  typed: () => void;
}

const LastTap = createContext<Tap | null>(null);
const Gate = createContext<TapGate>({admit: () => true, typed: () => {}});

export const useTapGate = (): TapGate => use(Gate);

/** Covers the spot just tapped. A dialog is a window of its own, so it needs one too. */
export function TapShield(): ReactElement | null {
  const tap = use(LastTap);
  const {pageX, pageY} = tap?.event?.nativeEvent ?? {};
  return pageX && pageY ? (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        android_disableSound
        onPress={() => tap?.again?.()}
        style={[styles.spot, {left: pageX, top: pageY}]}
      />
    </View>
  ) : null;
}

export function TapGuard({children}: {children: ReactNode}): ReactElement {
  const [lastTap, setLastTap] = useState<Tap | null>(null);
  // On a busy phone the second tap can come before the first is drawn.
  const lastControl = useRef<string | null>(null);
  const [gate] = useState((): TapGate => ({
    admit(tap) {
      if (tap.control === lastControl.current && !tap.again) {
        return false;
      }
      lastControl.current = tap.control;
      setLastTap(tap);
      return true;
    },
    typed() {
      lastControl.current = null;
    },
  }));
  useEffect(() => {
    const timer = setTimeout(() => {
      lastControl.current = null;
      setLastTap(null);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  return (
    <Gate value={gate}>
      <LastTap value={lastTap}>
        {children}
        <TapShield />
      </LastTap>
    </Gate>
  );
}

const styles = StyleSheet.create({
  window: {overflow: 'hidden', pointerEvents: 'box-none'},
  spot: {
    position: 'absolute',
    width: FINGER,
    height: FINGER,
    margin: -FINGER / 2,
  },
});
