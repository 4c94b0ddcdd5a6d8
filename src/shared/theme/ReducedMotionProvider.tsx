import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ReducedMotionContext = createContext(false);

export const useIsMotionReduced = (): boolean => useContext(ReducedMotionContext);

type ReducedMotionProviderProps = { children: ReactNode };

/** Follows the system setting. Reanimated's `useReducedMotion` returns only its value at launch. */
export const ReducedMotionProvider = ({ children }: ReducedMotionProviderProps) => {
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
};
