import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { GradientFill } from './GradientFill';
import { toPercentage } from './toPercentage';

type ProgressBarProps = {
  label: string;
  fraction: number;
  /** Replaces the brand gradient with a solid color. */
  tone?: Tone;
};

export const ProgressBar = ({ label, fraction, tone }: ProgressBarProps) => {
  const styles = useStyles();
  const colors = useColors();
  const width = toPercentage(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={parseInt(width, 10)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width },
          tone && { backgroundColor: colors[tone === 'warning' ? 'warningFill' : tone] },
        ]}
      >
        {!tone && <GradientFill stops={colors.gradients.progress} />}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill, overflow: 'hidden' },
}));
