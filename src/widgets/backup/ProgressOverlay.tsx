import { Portal } from '@gorhom/portal';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { PROGRESS_DELAY_MS, radius, spacing } from '../../shared/theme/metrics';
import { useMotionDuration } from '../../shared/theme/useMotionDuration';
import { createThemedStyles, useColors } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { useModalBehavior } from '../../shared/ui/overlay/useModalBehavior';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

// The delay runs on the UI thread, because parsing a large backup blocks JavaScript timers.
const delayedFadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: PROGRESS_DELAY_MS,
  animationFillMode: 'backwards',
} as const;

type ProgressOverlayProps = { label: string };

/** Blocks touches and Android's Back at once, and becomes visible after `PROGRESS_DELAY_MS`. */
export const ProgressOverlay = ({ label }: ProgressOverlayProps) => {
  const styles = useStyles();
  const colors = useColors();
  const animationDuration = useMotionDuration('short');
  useModalBehavior();
  useAnnouncement(label);
  return (
    <Portal>
      <View style={styles.touchBlocker} collapsable={false}>
        <Animated.View style={[styles.backdrop, delayedFadeIn, { animationDuration }]}>
          <View style={styles.panel}>
            <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
            <AppText role="alert" variant="rowTitle" isCentered>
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
