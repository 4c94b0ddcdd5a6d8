import type { Control } from 'react-hook-form';
import type { PaymentFields, PaymentFormValues } from '../../features/payments/paymentForm';
import type { Plan } from '../../features/plans/plan';
import { buildPlanOptions } from '../../features/plans/planOptions';
import { isPrescriptionActive, type Prescription } from '../../features/prescriptions/prescription';
import { formatPrescriptionLabel } from '../../features/prescriptions/prescriptionLabel';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import type { Currency } from '../../shared/money';
import { Deferred } from '../../shared/ui/Deferred';
import { FormChoiceField, FormTextField, FormToggleRow } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import type { Option } from '../../shared/ui/option';
import { AmountField } from './AmountField';
import { FillPeriodFields } from './FillPeriodFields';
import { PharmacyField } from './PharmacyField';

/** Lists active prescriptions first. */
const buildPrescriptionOptions = (prescriptions: Prescription[], today: CalendarDate) => {
  const buildOptions = (isActive: boolean, description?: string): Option<string>[] =>
    prescriptions
      .filter(row => isPrescriptionActive(row, today) === isActive)
      .map(row => ({ value: row.id, label: formatPrescriptionLabel(row), description }));
  return [...buildOptions(true), ...buildOptions(false, t('payments.editor.ended'))];
};

type PaymentFormFieldsProps = {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  prescriptions: Prescription[];
  plans: Plan[];
  pharmacies: string[];
  today: CalendarDate;
  locale: string;
  currency: Currency;
  onPrescriptionChange: (prescriptionId: string) => void;
};

export const PaymentFormFields = ({
  control,
  prescriptions,
  plans,
  pharmacies,
  today,
  locale,
  currency,
  onPrescriptionChange,
}: PaymentFormFieldsProps) => (
  <>
    <FormChoiceField
      control={control}
      name="prescriptionId"
      label={t('payments.editor.prescription')}
      presentation="sheet"
      options={buildPrescriptionOptions(prescriptions, today)}
      onValueChange={onPrescriptionChange}
    />
    <AmountField
      control={control}
      name="amountCents"
      label={t('payments.editor.amount')}
      locale={locale}
      currency={currency}
    />
    <FillPeriodFields control={control} today={today} locale={locale} />
    <FormTextField
      control={control}
      name="strength"
      label={t('payments.editor.strength')}
      isOptional
      {...inputPresets.literal}
    />
    <PharmacyField control={control} pharmacies={pharmacies} />
    <Deferred>
      <FormToggleRow
        control={control}
        name="savingsCardUsed"
        role="switch"
        label={t('payments.editor.savingsCardUsed')}
      />
      {plans.length > 0 && (
        <FormChoiceField
          control={control}
          name="planId"
          label={t('payments.editor.plan')}
          presentation="sheet"
          options={buildPlanOptions(plans)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('payments.editor.note')}
        isOptional
        {...inputPresets.paragraph}
      />
    </Deferred>
  </>
);
