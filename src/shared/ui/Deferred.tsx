import { type ReactNode, useDeferredValue } from 'react';

type DeferredProps = { children: ReactNode };

/** Mounts `children` just after the first paint. For slow or off-screen content. */
export const Deferred = ({ children }: DeferredProps) =>
  useDeferredValue(true, false) ? children : null;
