import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MonthSpending } from '../../features/payments/monthlySpending';
import type { CalendarMonth } from '../../shared/calendarDate';
import { size, spacing } from '../../shared/theme/metrics';
import { useColors } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';

export const BAR_AREA_HEIGHT = 124;
const BAR_GAP = 9;
const BAR_RADIUS = 7;

// Minimum bar heights, as shares of the tallest bar. They keep a small month visible beside a huge
// one, and distinct from an empty one.
const EMPTY_BAR_FRACTION = 0.03;
const MIN_BAR_FRACTION = 0.07;

type MonthBarsProps = { months: MonthSpending[]; selectedMonth: CalendarMonth };

/** Draws one bar per month across the content width of a `Card`. */
export const MonthBars = ({ months, selectedMonth }: MonthBarsProps) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width - insets.left - insets.right;
  const chartWidth = Math.min(screenWidth, size.maxContentWidth) - spacing.lg * 2;
  const maxCents = Math.max(...months.map(({ totalCents }) => totalCents));
  const selectedIndex = months.findIndex(({ month }) => month === selectedMonth);

  const bars = months.map(({ totalCents }) => ({
    value: totalCents > 0 ? Math.max(totalCents / maxCents, MIN_BAR_FRACTION) : EMPTY_BAR_FRACTION,
    frontColor: totalCents > 0 ? colors.chartBar : colors.track,
  }));

  return (
    <View style={styles.chart}>
      <BarChart
        data={bars}
        maxValue={1}
        width={chartWidth}
        height={BAR_AREA_HEIGHT}
        barWidth={chartWidth / months.length - BAR_GAP}
        barStyle={{ borderRadius: BAR_RADIUS }}
        barInnerComponent={(_bar, index) =>
          index === selectedIndex && (
            <GradientFill stops={colors.gradients.progress} direction="down" />
          )
        }
        spacing={BAR_GAP}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Centers each bar over its label. The library sets `initialSpacing` as padding on both an
  // absolute view and its parent, so its offset depends on the layout engine.
  chart: { marginLeft: BAR_GAP / 2 },
});
