import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionDuration } from '../../theme/useMotionDuration';
import { createThemedStyles } from '../../theme/useTheme';
import { useModalBehavior } from './useModalBehavior';

const fadeIn = { from: { opacity: 0 } };
const slideIn = { from: { opacity: 0, transform: [{ translateY: 32 }] } };

type OverlayProps = {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  /** Rendered outside the navigator, so navigation hooks are unavailable inside. */
  children: ReactNode;
};

/** A modal panel over a backdrop. It is open for as long as it is mounted. */
export const Overlay = ({ label, position, onClose, panelStyle, children }: OverlayProps) => {
  const styles = useStyles();
  const animationDuration = useMotionDuration('short');
  useModalBehavior(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles[position]]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { animationName: fadeIn, animationDuration }]}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </Animated.View>
        <Animated.View
          style={[
            panelStyle,
            { animationName: slideIn, animationDuration, animationTimingFunction: 'ease-out' },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </Portal>
  );
};

const useStyles = createThemedStyles(colors => ({
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
