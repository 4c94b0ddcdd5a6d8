import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../shared/theme/metrics';
import { useMotionDuration } from '../../shared/theme/useMotionDuration';
import { createThemedStyles, useColors } from '../../shared/theme/useTheme';
import { ArcedHeader } from '../../shared/ui/ArcedHeader';
import { GradientFill } from '../../shared/ui/GradientFill';
import { FocusedStatusBar } from '../../shared/ui/screen/FocusedStatusBar';

const MAX_OVERSCROLL = 600;

type HomeFrameProps = { header: ReactNode; children: ReactNode };

/** Scrolls `header`, on the arced gradient, together with `children`. */
export const HomeFrame = ({ header, children }: HomeFrameProps) => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const transitionDuration = useMotionDuration('short');
  const [isScrolled, setIsScrolled] = useState(false);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  // Along its top edge, the diagonal gradient runs from its first stop to its second.
  const topEdgeFill = <GradientFill stops={colors.gradients.header.slice(0, 2)} />;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOverGradient />
      <ScrollView
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <View style={styles.overscroll}>{topEdgeFill}</View>
        <ArcedHeader>{header}</ArcedHeader>
        <View style={[styles.body, sideInsets]}>
          <View style={[contentColumn, styles.body]}>{children}</View>
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable once the page has scrolled under it. */}
      <Animated.View
        style={[
          styles.statusBarBackdrop,
          {
            height: insets.top,
            opacity: isScrolled ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration,
          },
        ]}
      >
        {topEdgeFill}
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  body: { flexGrow: 1 },
  overscroll: {
    position: 'absolute',
    top: -MAX_OVERSCROLL,
    left: 0,
    right: 0,
    height: MAX_OVERSCROLL,
  },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
}));
