import { useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { RevealContext } from '../screen/RevealContext';

/**
 * Returns a ref for a field's frame, and scrolls that frame into sight once per error while the
 * field has focus. Focus alone reveals only the caret, which can leave the message behind the footer.
 */
export const useErrorReveal = (hasError: boolean, isFocused: boolean) => {
  const revealView = useContext(RevealContext);
  const frameRef = useRef<View>(null);
  const isRevealedRef = useRef(false);

  useEffect(() => {
    if (!hasError) {
      isRevealedRef.current = false;
    } else if (isFocused && !isRevealedRef.current) {
      isRevealedRef.current = true;
      revealView(frameRef.current);
    }
  }, [hasError, isFocused, revealView]);

  return frameRef;
};
