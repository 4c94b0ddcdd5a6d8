import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../../features/store/hooks';
import { createScreenStore } from './createScreenStore';

type ScreenLayoutProps = { children: ReactNode };

/** Keeps an unfocused route from delaying the focused one: it mounts and updates after the paint. */
const ScreenLayout = ({ children }: ScreenLayoutProps) => {
  const store = useAppStore();
  const navigation = useNavigation();
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  const isFocused = useIsFocused();
  // Starts as `isFocused`, and turns true in a low-priority render that a tap can interrupt.
  const isFirstPaintDone = useDeferredValue(true, isFocused);
  return (isFocused || isFirstPaintDone) && <Provider store={screenStore}>{children}</Provider>;
};

/** A navigator's `screenLayout` is called as a plain function, so it cannot hold hooks itself. */
export const renderScreenLayout = ({ children }: ScreenLayoutProps) => (
  <ScreenLayout>{children}</ScreenLayout>
);
