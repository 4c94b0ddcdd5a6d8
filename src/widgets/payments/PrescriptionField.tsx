import { type Control, useController } from 'react-hook-form';
import type { PaymentFields, PaymentFormValues } from '../../features/payments/paymentForm';
import { isPrescriptionActive, type Prescription } from '../../features/prescriptions/prescription';
import { formatPrescriptionLabel } from '../../features/prescriptions/prescriptionLabel';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { SelectField } from '../../shared/ui/form/SelectField';
import type { Option } from '../../shared/ui/option';

const ADD_OPTION: Option<string | null> = {
  value: null,
  label: t('payments.editor.newPrescription'),
  description: t('payments.editor.newPrescriptionHint'),
};

/** Lists active prescriptions first. */
const buildPrescriptionOptions = (prescriptions: Prescription[], today: CalendarDate) => {
  const buildOptions = (isActive: boolean, description?: string): Option<string>[] =>
    prescriptions
      .filter(row => isPrescriptionActive(row, today) === isActive)
      .map(row => ({ value: row.id, label: formatPrescriptionLabel(row), description }));
  return [...buildOptions(true), ...buildOptions(false, t('payments.editor.ended'))];
};

type PrescriptionFieldProps = {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  prescriptions: Prescription[];
  today: CalendarDate;
  onSelect: (prescriptionId: string) => void;
  onAdd: () => void;
};

export const PrescriptionField = ({
  control,
  prescriptions,
  today,
  onSelect,
  onAdd,
}: PrescriptionFieldProps) => {
  const { field } = useController({ control, name: 'prescriptionId' });
  return (
    <SelectField
      label={t('payments.editor.prescription')}
      options={[...buildPrescriptionOptions(prescriptions, today), ADD_OPTION]}
      value={field.value}
      onChange={value => (value === null ? onAdd() : onSelect(value))}
    />
  );
};
