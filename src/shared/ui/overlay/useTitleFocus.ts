import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { durationMs } from '../../theme/metrics';

/** Returns the ref for an overlay's title, which takes screen reader focus once it has faded in. */
export const useTitleFocus = (): RefObject<Text | null> => {
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
      }
    }, durationMs.short);
    return () => clearTimeout(timer);
  }, []);
  return titleRef;
};
