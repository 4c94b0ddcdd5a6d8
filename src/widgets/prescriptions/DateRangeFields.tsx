import { useEffect } from 'react';
import type { PrescriptionForm } from '../../features/prescriptions/prescriptionForm';
import { t } from '../../shared/i18n/translate';
import { FormDateField } from '../../shared/ui/form/formFields';
import { FormSection } from '../../shared/ui/form/FormSection';

type DateRangeFieldsProps = { form: PrescriptionForm; locale: string };

export const DateRangeFields = ({ form, locale }: DateRangeFieldsProps) => {
  // The order error appears under `endDate`, but editing `startDate` can also resolve it.
  useEffect(
    () =>
      form.subscribe({
        name: 'startDate',
        formState: { values: true },
        callback: () => {
          if (form.getFieldState('endDate').invalid) {
            form.trigger('endDate');
          }
        },
      }),
    [form],
  );

  return (
    <FormSection title={t('prescriptions.editor.datesSection')}>
      <FormDateField
        control={form.control}
        name="startDate"
        label={t('prescriptions.editor.startDate')}
        locale={locale}
      />
      <FormDateField
        control={form.control}
        name="endDate"
        label={t('prescriptions.editor.endDate')}
        hint={t('prescriptions.editor.endDateHint')}
        locale={locale}
        isOptional
      />
    </FormSection>
  );
};
