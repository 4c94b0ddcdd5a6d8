import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type Currency, formatAmountInput } from '../../shared/money';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';

type AmountFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  isOptional?: boolean;
  locale: string;
  currency: Currency;
};

/** A money input that shows its currency code. */
export const AmountField = <Values extends FieldValues, Output>({
  locale,
  currency,
  ...fieldProps
}: AmountFieldProps<Values, Output>) => (
  <FormTextField
    {...fieldProps}
    // A blank optional amount means unknown, so it must not look like 0.
    placeholder={fieldProps.isOptional ? undefined : formatAmountInput(0, locale)}
    trailing={
      <AppText variant="label" color="neutral" style={styles.currency}>
        {currency}
      </AppText>
    }
    {...inputPresets.amount}
  />
);

const styles = StyleSheet.create({ currency: { paddingRight: spacing.lg } });
