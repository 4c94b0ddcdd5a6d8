import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { contentColumn } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { GradientFill } from './GradientFill';

const ARC_DEPTH = 10;

type ArcedHeaderProps = { children: ReactNode };

/** The brand gradient from the top of the screen down to a shallow arc. */
export const ArcedHeader = ({ children }: ArcedHeaderProps) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <GradientFill stops={colors.gradients.header} direction="downRight" />
      <View style={contentColumn}>{children}</View>
      <View style={styles.arc} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 100 11" preserveAspectRatio="none">
          <Path d="M0 0Q50 20 100 0V11H0Z" fill={colors.page} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The extra point overlaps the page, so that pixel rounding cannot leave a gradient hairline.
  arc: { height: ARC_DEPTH + 1, marginBottom: -1 },
});
