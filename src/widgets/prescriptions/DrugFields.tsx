import { useController, useWatch } from 'react-hook-form';
import { findCatalogDrug, getCatalogFrequency } from '../../features/drugSearch/catalogLookup';
import { FREQUENCIES } from '../../features/prescriptions/prescription';
import type { PrescriptionForm } from '../../features/prescriptions/prescriptionForm';
import { t } from '../../shared/i18n/translate';
import { FormChoiceField } from '../../shared/ui/form/formFields';
import { DrugNameField } from './DrugNameField';
import { StrengthField } from './StrengthField';

const FREQUENCY_OPTIONS = FREQUENCIES.map(value => ({
  value,
  label: t(`prescriptions.frequencies.${value}`),
}));

/** Follows the catalog only when `edit` changes its answer, so a manually chosen frequency stays. */
const applyCatalogFrequency = (
  form: PrescriptionForm,
  edit: { drugName: string } | { strength: string },
) => {
  const before = form.getValues();
  const after = { ...before, ...edit };
  const frequency = getCatalogFrequency(after.drugName, after.strength);
  if (frequency !== null && frequency !== getCatalogFrequency(before.drugName, before.strength)) {
    form.setValue('frequency', frequency, { shouldDirty: true });
  }
};

type DrugFieldsProps = { form: PrescriptionForm };

/** The name, strength and frequency, each of which depends on the one before it. */
export const DrugFields = ({ form }: DrugFieldsProps) => (
  <>
    <FormDrugNameField form={form} />
    <FormStrengthField form={form} />
    <FormChoiceField
      control={form.control}
      name="frequency"
      label={t('prescriptions.editor.frequency')}
      presentation="chips"
      options={FREQUENCY_OPTIONS}
    />
  </>
);

const FormDrugNameField = ({ form }: DrugFieldsProps) => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'drugName' });
  return (
    <DrugNameField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      autoFocus={value === ''}
      onChange={({ drugName, rxcui }) => {
        applyCatalogFrequency(form, { drugName });
        form.setValue('rxcui', rxcui, { shouldDirty: true });
        onChange(drugName);
      }}
    />
  );
};

const FormStrengthField = ({ form }: DrugFieldsProps) => {
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'strength' });
  // Watching the catalog match keeps other keystrokes in the name from rendering this field.
  const catalogName = useWatch({
    control,
    name: 'drugName',
    compute: drugName => findCatalogDrug(drugName)?.name ?? '',
  });
  return (
    <StrengthField
      ref={ref}
      drugName={catalogName}
      value={value}
      error={fieldState.error?.message}
      onChange={strength => {
        applyCatalogFrequency(form, { strength });
        onChange(strength);
      }}
    />
  );
};
