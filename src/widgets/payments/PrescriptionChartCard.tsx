import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { allocatePercentages } from '../../features/payments/percentages';
import type { YearSpending } from '../../features/payments/prescriptionSpending';
import { formatPrescriptionLabel } from '../../features/prescriptions/prescriptionLabel';
import type { MoneyFormatter } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { Colors } from '../../shared/theme/colors';
import { radius, spacing } from '../../shared/theme/metrics';
import { useColors, useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { SpendingFigure } from './SpendingFigure';

const OUTER_RADIUS = 56;
const INNER_RADIUS = 36;

type Slice = { key: string; label: string; value: number; color: string };

/** One slice per series color, and one more for the remaining prescriptions. */
const buildSlices = ({ prescriptions, totalCents }: YearSpending, colors: Colors): Slice[] => {
  const slices = colors.chartSeries.flatMap((color, index) => {
    const spending = prescriptions[index];
    if (!spending) {
      return [];
    }
    const { prescription, totalCents: value } = spending;
    return { key: prescription.id, label: formatPrescriptionLabel(prescription), value, color };
  });
  if (prescriptions.length > slices.length) {
    const value = slices.reduce((remainder, slice) => remainder - slice.value, totalCents);
    slices.push({ key: '', label: t('payments.shareChart.other'), value, color: colors.outline });
  }
  return slices;
};

const formatShare = (amountCents: number, percent: number): string =>
  amountCents > 0 && percent === 0
    ? t('payments.shareChart.belowOnePercent')
    : t('payments.shareChart.percent', { percent });

type PrescriptionChartCardProps = { spending: YearSpending; money: MoneyFormatter };

export const PrescriptionChartCard = memo(({ spending, money }: PrescriptionChartCardProps) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { year, totalCents } = spending;
  const slices = buildSlices(spending, colors);
  const percentages = allocatePercentages(slices.map(({ value }) => value));
  // The library divides by the sum of the values, so a total of 0 draws a plain ring instead.
  const arcs =
    totalCents > 0 ? slices.filter(({ value }) => value > 0) : [{ value: 1, color: colors.track }];
  return (
    <Card>
      <SpendingFigure
        label={t('payments.shareChart.total', { year })}
        spending={spending}
        money={money}
      />
      <View style={isLargeText ? styles.stackedChart : styles.chart}>
        <View
          accessible
          role="img"
          aria-label={t('payments.shareChart.summary', { year })}
          style={styles.ring}
        >
          <PieChart
            data={arcs}
            donut
            radius={OUTER_RADIUS}
            innerRadius={INNER_RADIUS}
            innerCircleColor={colors.card}
            strokeColor={colors.card}
            strokeWidth={arcs.length > 1 ? 2 : 0}
          />
        </View>
        <View style={styles.legend}>
          {slices.map(({ key, label, value, color }, index) => (
            <View key={key} accessible style={styles.legendRow}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption" numberOfLines={2} style={styles.legendLabel}>
                {label}
              </AppText>
              <AppText variant="chip" color="neutral">
                {formatShare(value, percentages[index] ?? 0)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
  stackedChart: { gap: spacing.lg, marginTop: spacing.sm },
  ring: { alignSelf: 'center', pointerEvents: 'none' },
  legend: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  legendLabel: { flex: 1, minWidth: 0 },
});
