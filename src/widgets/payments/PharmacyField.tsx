import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PaymentFields, PaymentFormValues } from '../../features/payments/paymentForm';
import { suggestPharmacies } from '../../features/payments/paymentSuggestions';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';

type PharmacyFieldProps = {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  pharmacies: string[];
};

export const PharmacyField = ({ control, pharmacies }: PharmacyFieldProps) => {
  const { field } = useController({ control, name: 'pharmacy' });
  const suggestions = suggestPharmacies(pharmacies, field.value);
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="pharmacy"
        label={t('payments.editor.pharmacy')}
        isOptional
        {...inputPresets.properName}
      />
      {suggestions.some(pharmacy => pharmacy !== field.value) && (
        <ChoiceChips
          label={t('payments.editor.earlierPharmacies')}
          options={suggestions.map(pharmacy => ({ value: pharmacy, label: pharmacy }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
