import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks text when it changes. iOS has no live regions; elsewhere `aria-live` does this. */
export function useAnnouncement(text: string | undefined): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
    spoken.current = text;
  }, [text]);
}
