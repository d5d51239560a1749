import {ReactElement, useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform, View, ViewProps} from 'react-native';

interface Props extends ViewProps {
  /** Announced when it changes on iOS, which has no live regions. */
  spoken: string | undefined;
}

/** A screen reader says what changes in here. Render it before there is anything to say. */
export function LiveRegion({spoken, ...view}: Props): ReactElement {
  const last = useRef(spoken);
  useEffect(() => {
    if (spoken && spoken !== last.current && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, {
        queue: true,
      });
    }
    last.current = spoken;
  }, [spoken]);
  // Android would flatten a collapsable view away, and its announcements with it.
  return <View collapsable={false} aria-live="polite" {...view} />;
}
