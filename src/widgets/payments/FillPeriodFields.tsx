import type { Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PaymentFields, PaymentFormValues } from '../../features/payments/paymentForm';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';

// The widths at font scale 1 that show a whole date and a one-line label.
const DATE_FIELD_WIDTH = 170;
const DAYS_FIELD_WIDTH = 116;

type FillPeriodFieldsProps = {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  today: CalendarDate;
  locale: string;
};

/** The fill date and the days' supply, side by side where both fit. */
export const FillPeriodFields = ({ control, today, locale }: FillPeriodFieldsProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.column, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}>
        <FormDateField
          control={control}
          name="fillDate"
          label={t('payments.editor.fillDate')}
          locale={locale}
          maxDate={today}
        />
      </View>
      <View style={[styles.column, { flexBasis: DAYS_FIELD_WIDTH * fontScale }]}>
        <FormTextField
          control={control}
          name="daysSupply"
          label={t('payments.editor.daysSupply')}
          {...inputPresets.dayCount}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
