import {
  createContext,
  ReactElement,
  ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {GestureResponderEvent, StyleSheet, View} from 'react-native';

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

const LastTap = createContext<Tap | null>(null);
const AdmitTap = createContext<(tap: Tap) => boolean>(() => true);

/** Returns false for the second half of a double tap. */
export const useAdmitTap = (): ((tap: Tap) => boolean) => use(AdmitTap);

/** Covers the spot just tapped. A dialog is a window of its own, so it needs one too. */
export function TapShield(): ReactElement | null {
  const tap = use(LastTap);
  const {pageX, pageY} = tap?.event?.nativeEvent ?? {};
  return pageX && pageY ? (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <View
        testID="tap-shield"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => tap?.again?.()}
        style={[styles.spot, {left: pageX, top: pageY}]}
      />
    </View>
  ) : null;
}

export function TapGuard({children}: {children: ReactNode}): ReactElement {
  const [lastTap, setLastTap] = useState<Tap | null>(null);
  // On a busy phone the second tap can come before the first is drawn.
  const lastControl = useRef<string | null>(null);
  const admit = useCallback((tap: Tap) => {
    if (tap.control === lastControl.current && !tap.again) {
      return false;
    }
    lastControl.current = tap.control;
    setLastTap(tap);
    return true;
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => {
      lastControl.current = null;
      setLastTap(null);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  return (
    <AdmitTap value={admit}>
      <LastTap value={lastTap}>
        {children}
        <TapShield />
      </LastTap>
    </AdmitTap>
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
