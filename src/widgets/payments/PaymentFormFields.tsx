import type { Control } from 'react-hook-form';
import type { PaymentFields, PaymentFormValues } from '../../features/payments/paymentForm';
import type { Plan } from '../../features/plans/plan';
import { buildPlanOptions } from '../../features/plans/planOptions';
import type { Prescription } from '../../features/prescriptions/prescription';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import type { Currency } from '../../shared/money';
import { Deferred } from '../../shared/ui/Deferred';
import { FormChoiceField, FormTextField, FormToggleRow } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { AmountField } from './AmountField';
import { FillPeriodFields } from './FillPeriodFields';
import { PharmacyField } from './PharmacyField';
import { PrescriptionField } from './PrescriptionField';

type PaymentFormFieldsProps = {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  prescriptions: Prescription[];
  plans: Plan[];
  pharmacies: string[];
  today: CalendarDate;
  locale: string;
  currency: Currency;
  onSelectPrescription: (prescriptionId: string) => void;
  onAddPrescription: () => void;
};

export const PaymentFormFields = ({
  control,
  prescriptions,
  plans,
  pharmacies,
  today,
  locale,
  currency,
  onSelectPrescription,
  onAddPrescription,
}: PaymentFormFieldsProps) => (
  <>
    <PrescriptionField
      control={control}
      prescriptions={prescriptions}
      today={today}
      onSelect={onSelectPrescription}
      onAdd={onAddPrescription}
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
