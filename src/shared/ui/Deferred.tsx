import { type ReactNode, useDeferredValue } from 'react';

type DeferredProps = { children: ReactNode };

/** Mounts `children` just after the first paint. For content below the first screenful. */
export const Deferred = ({ children }: DeferredProps) =>
  useDeferredValue(true, false) ? children : null;
