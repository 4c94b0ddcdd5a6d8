import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { contentColumn, spacing } from '../../shared/theme/metrics';
import { useMotionDuration } from '../../shared/theme/useMotionDuration';
import { createThemedStyles, useColors } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';
import { FocusedStatusBar } from '../../shared/ui/screen/FocusedStatusBar';

const ARC_DEPTH = 10;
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
        <View style={[sideInsets, { paddingTop: insets.top }]}>
          <GradientFill stops={colors.gradients.header} direction="downRight" />
          <View style={styles.column}>{header}</View>
          <View style={styles.arc} aria-hidden>
            <Svg width="100%" height="100%" viewBox="0 0 100 11" preserveAspectRatio="none">
              <Path d="M0 0Q50 20 100 0V11H0Z" fill={colors.page} />
            </Svg>
          </View>
        </View>
        <View style={[styles.body, sideInsets]}>
          <View style={[styles.column, styles.body]}>{children}</View>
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
  column: contentColumn,
  body: { flexGrow: 1 },
  overscroll: {
    position: 'absolute',
    top: -MAX_OVERSCROLL,
    left: 0,
    right: 0,
    height: MAX_OVERSCROLL,
  },
  // The extra point overlaps the page, so that pixel rounding cannot leave a gradient hairline.
  arc: { height: ARC_DEPTH + 1, marginBottom: -1 },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
}));
