import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Deferred } from './Deferred';

type DeferredUntilFocusProps = { children: ReactNode };

/** Like `Deferred`, but a preloaded tab does not mount `children` until its first visit. */
export const DeferredUntilFocus = ({ children }: DeferredUntilFocusProps) => {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused && <Deferred>{children}</Deferred>;
};
