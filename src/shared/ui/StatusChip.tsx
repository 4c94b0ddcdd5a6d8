import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';

type StatusChipProps = { label: string; tone: Tone };

export const StatusChip = memo(({ label, tone }: StatusChipProps) => (
  <View style={[styles.chip, { backgroundColor: useColors().tints[tone] }]}>
    <AppText variant="chip" color={tone}>
      {label}
    </AppText>
  </View>
));

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.tile,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
