import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';

// The glows stay in the corners, away from the white text.
const glows = [
  { cx: 0, cy: 0, r: 52, opacity: 0.6 },
  { cx: 100, cy: 88, r: 56, opacity: 0.7 },
];

/** Fills its parent with the brand gradient and two soft glows. */
export const WelcomeBackdrop = () => {
  const colors = useColors();
  const glowId = useId();
  return (
    <View style={styles.backdrop} aria-hidden>
      <GradientFill stops={colors.gradients.header.slice(0, 2)} direction="upRight" />
      <View style={styles.backdrop}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={colors.glow} stopOpacity={1} />
              <Stop offset={0.4} stopColor={colors.glow} stopOpacity={0.45} />
              <Stop offset={0.75} stopColor={colors.glow} stopOpacity={0.09} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {glows.map(glow => (
            <Circle key={glow.cx} {...glow} fill={`url(#${glowId})`} />
          ))}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
