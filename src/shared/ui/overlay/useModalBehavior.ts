import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useOverlayRegistry } from './OverlayProvider';

/**
 * While the caller is mounted, hides the screen from screen readers and consumes Android's Back.
 * Back and `closeOverlays` call `onClose`. Omit it for an overlay that cannot be dismissed.
 */
export const useModalBehavior = (onClose?: () => void): void => {
  const { registerOverlay } = useOverlayRegistry();
  const requestClose = useEffectEvent(() => onClose?.());

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(() => requestClose());
  }, [registerOverlay]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
