import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { RecentSpending } from '../../features/payments/monthlySpending';
import type { MoneyFormatter } from '../../features/store/selectors';
import { type CalendarMonth, formatMonth } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { DeferredUntilFocus } from '../../shared/ui/DeferredUntilFocus';
import { EqualRow } from '../../shared/ui/EqualRow';
import { MetricCapsule } from '../../shared/ui/MetricCapsule';
import { BAR_AREA_HEIGHT, MonthBars } from './MonthBars';
import { SpendingFigure } from './SpendingFigure';

const describeChart = ({ months, totalCents }: RecentSpending, money: MoneyFormatter): string => {
  if (totalCents === 0) {
    return t('payments.monthChart.zeroSummary');
  }
  const highest = months.reduce((left, right) =>
    right.totalCents >= left.totalCents ? right : left,
  );
  return t('payments.monthChart.summary', {
    total: money.formatExact(totalCents),
    month: formatMonth(highest.month, 'monthYear'),
    amount: money.formatExact(highest.totalCents),
  });
};

type MonthColumnProps = {
  month: CalendarMonth;
  amount: string;
  isSelected: boolean;
  onSelect: (month: CalendarMonth) => void;
};

/** The label and touch target of one bar. It spans the chart's height, as a bar can be very short. */
const MonthColumn = memo(({ month, amount, isSelected, onSelect }: MonthColumnProps) => {
  const monthLabel = formatMonth(month, 'monthYear');
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('payments.monthChart.column', { month: monthLabel, amount })}
      onPress={() => onSelect(month)}
      style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
    >
      <AppText
        variant={isSelected ? 'chip' : 'caption'}
        color={isSelected ? 'text' : 'neutral'}
        maxFontSizeMultiplier={1.4}
        style={isSelected && styles.selectedLabel}
      >
        {monthLabel.charAt(0)}
      </AppText>
    </Pressable>
  );
});

type MonthChartCardProps = { spending: RecentSpending; money: MoneyFormatter };

export const MonthChartCard = memo(({ spending, money }: MonthChartCardProps) => {
  const { months } = spending;
  const [pressedMonth, setPressedMonth] = useState<CalendarMonth | null>(null);
  const selection = months.find(({ month }) => month === pressedMonth) ?? months[months.length - 1];
  if (!selection) {
    return null;
  }
  return (
    <Card>
      <SpendingFigure
        label={formatMonth(selection.month, 'monthYear')}
        spending={selection}
        money={money}
      />
      <View style={styles.chart}>
        <View
          accessible
          role="group"
          aria-label={describeChart(spending, money)}
          style={styles.bars}
        >
          <DeferredUntilFocus>
            <MonthBars months={months} selectedMonth={selection.month} />
          </DeferredUntilFocus>
        </View>
        <View role="radiogroup" aria-label={t('payments.monthChart.label')} style={styles.columns}>
          {months.map(({ month, totalCents }) => (
            <MonthColumn
              key={month}
              month={month}
              amount={money.formatExact(totalCents)}
              isSelected={month === selection.month}
              onSelect={setPressedMonth}
            />
          ))}
        </View>
      </View>
      <EqualRow>
        <MetricCapsule
          label={t('payments.monthChart.total')}
          value={money.formatWhole(spending.totalCents)}
        />
        <MetricCapsule
          label={t('payments.monthChart.average')}
          value={money.formatWhole(spending.averageCents)}
        />
      </EqualRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  chart: { marginTop: spacing.xs },
  bars: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: BAR_AREA_HEIGHT + spacing.md },
  pressedColumn: { opacity: 0.5 },
  selectedLabel: { fontWeight: '700' },
});
