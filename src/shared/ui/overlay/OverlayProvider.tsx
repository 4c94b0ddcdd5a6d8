import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay, and returns the function that unregisters it. */
export const OverlayContext = createContext<() => () => void>(() => {
  throw new Error('Overlay requires an OverlayProvider ancestor');
});

type OverlayProviderProps = { children: ReactNode };

/**
 * Hosts sheets and dialogs above the navigator. They are plain views instead of native modals,
 * because iOS refuses to present a dialog or the share sheet while a modal is being dismissed.
 */
export const OverlayProvider = ({ children }: OverlayProviderProps) => {
  const [openCount, setOpenCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);
  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider shouldAddRootHost={false}>
        <View style={styles.content} aria-hidden={openCount > 0} collapsable={false}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </OverlayContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });
