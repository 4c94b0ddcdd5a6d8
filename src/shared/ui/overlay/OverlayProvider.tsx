import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type OverlayRegistry = {
  /** Returns the function that unregisters the overlay. */
  registerOverlay: (onClose: () => void) => () => void;
  closeOverlays: () => void;
};

const createOverlayRegistry = (onCountChange: (openCount: number) => void): OverlayRegistry => {
  const closeHandlers = new Set<() => void>();
  return {
    registerOverlay: onClose => {
      closeHandlers.add(onClose);
      onCountChange(closeHandlers.size);
      return () => {
        closeHandlers.delete(onClose);
        onCountChange(closeHandlers.size);
      };
    },
    closeOverlays: () => closeHandlers.forEach(onClose => onClose()),
  };
};

const OverlayContext = createContext<OverlayRegistry | null>(null);

export const useOverlayRegistry = (): OverlayRegistry => {
  const registry = useContext(OverlayContext);
  if (!registry) {
    throw new Error('useOverlayRegistry requires an OverlayProvider ancestor');
  }
  return registry;
};

type OverlayProviderProps = { children: ReactNode };

/**
 * Hosts sheets and dialogs above the navigator. They are plain views instead of native modals,
 * because iOS refuses to present a dialog or the share sheet while a modal is being dismissed.
 */
export const OverlayProvider = ({ children }: OverlayProviderProps) => {
  const [openCount, setOpenCount] = useState(0);
  const [registry] = useState(() => createOverlayRegistry(setOpenCount));
  return (
    <OverlayContext value={registry}>
      <PortalProvider shouldAddRootHost={false}>
        {/* This replaces `aria-modal` on the overlay, which would also hide a toast. */}
        <View style={styles.content} aria-hidden={openCount > 0} collapsable={false}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </OverlayContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });
