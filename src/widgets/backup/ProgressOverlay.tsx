import { Portal } from '@gorhom/portal';
import { useContext, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius, spacing } from '../../shared/theme/metrics';
import { useMotionDuration } from '../../shared/theme/useMotionDuration';
import { createThemedStyles, useColors } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { OverlayContext } from '../../shared/ui/overlay/OverlayProvider';

// The delay runs on the UI thread, because parsing a large backup blocks JavaScript timers.
const delayedFadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 300,
  animationFillMode: 'backwards',
} as const;

type ProgressOverlayProps = { label: string };

/** Blocks touches at once, and becomes visible after 300 ms. */
export const ProgressOverlay = ({ label }: ProgressOverlayProps) => {
  const styles = useStyles();
  const colors = useColors();
  const animationDuration = useMotionDuration('short');
  const registerOverlay = useContext(OverlayContext);
  useEffect(() => registerOverlay(), [registerOverlay]);
  return (
    <Portal>
      <View style={styles.touchBlocker} collapsable={false}>
        <Animated.View style={[styles.backdrop, delayedFadeIn, { animationDuration }]}>
          <View style={styles.panel}>
            <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
            <AppText role="alert" aria-live="polite" variant="rowTitle" isCentered>
              {label}
            </AppText>
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
};

const useStyles = createThemedStyles(colors => ({
  touchBlocker: { position: 'absolute', inset: 0 },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  panel: {
    gap: spacing.lg,
    padding: spacing.section,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
