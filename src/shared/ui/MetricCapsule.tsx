import { memo } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, size, spacing } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { AppText } from './AppText';
import { toPercentage } from './toPercentage';
import { useIsRowCramped } from './useIsRowCramped';

type MetricCapsuleProps = {
  label: string;
  value: string;
  /** The filled share of the capsule, from 0 to 1. */
  fraction?: number;
  tone?: Tone;
};

/** A labelled figure. Pair two inside an `EqualRow`. */
export const MetricCapsule = memo(
  ({ label, value, fraction = 0, tone = 'accent' }: MetricCapsuleProps) => {
    const styles = useStyles();
    const backgroundColor = useColors().tints[tone];
    const isCramped = useIsRowCramped();
    return (
      <View style={styles.capsule}>
        <View style={[styles.fill, { width: toPercentage(fraction), backgroundColor }]} />
        <View style={[styles.content, isCramped && styles.stackedContent]}>
          <AppText variant="caption" color="neutral">
            {label}
          </AppText>
          <AppText variant="value" color={tone}>
            {value}
          </AppText>
        </View>
      </View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  capsule: {
    flexGrow: 1,
    minHeight: size.control,
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,

    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // Otherwise one capsule of a pair would wrap while the other does not.
  stackedContent: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
}));
