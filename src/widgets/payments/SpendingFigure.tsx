import { StyleSheet, View } from 'react-native';
import type { Spending } from '../../features/payments/paymentTotals';
import type { MoneyFormatter } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';

type SpendingFigureProps = { label: string; spending: Spending; money: MoneyFormatter };

/** The headline of a card: a period, its total and its number of payments. */
export const SpendingFigure = ({ label, spending, money }: SpendingFigureProps) => (
  <View accessible aria-live="polite">
    <AppText variant="label" color="neutral">
      {label}
    </AppText>
    <View style={styles.figureRow}>
      <AppText variant="figure" maxFontSizeMultiplier={1.2}>
        {money.formatExact(spending.totalCents)}
      </AppText>
      <AppText variant="caption" color="neutral">
        {t('payments.count', { count: spending.paymentCount })}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
