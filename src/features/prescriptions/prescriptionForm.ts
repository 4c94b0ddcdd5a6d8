import * as v from 'valibot';
import type { CalendarDate } from '../../shared/calendarDate';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import type { FormControl } from '../../shared/ui/form/formControl';
import {
  createDateField,
  createOptionalField,
  createRequiredLineField,
  lineField,
} from '../../shared/validation/fieldSchemas';
import type { Plan } from '../plans/plan';
import { FREQUENCIES, type Prescription } from './prescription';

export type PrescriptionFields = Omit<Prescription, 'id' | 'createdAt'>;

/** A check of the whole form would be skipped while another field is invalid. */
const createEndDateField = (locale: string, formValues: unknown) => {
  const result = v.safeParse(v.object({ startDate: createDateField(locale) }), formValues);
  const limits = result.success
    ? {
        minDate: result.output.startDate,
        tooEarlyMessage: t('prescriptions.editor.endBeforeStart'),
      }
    : {};
  return createOptionalField(createDateField(locale, limits));
};

export const createPrescriptionFormSchema = (locale: string) =>
  v.lazy(formValues =>
    v.object({
      drugName: createRequiredLineField(t('prescriptions.editor.drugNameRequired')),
      rxcui: v.nullable(v.string()),
      strength: lineField,
      frequency: v.picklist(FREQUENCIES),
      prescriber: lineField,
      startDate: createDateField(locale),
      endDate: createEndDateField(locale, formValues),
      planId: v.nullable(v.string()),
      shouldLinkPayments: v.boolean(),
      approvedThrough: createOptionalField(createDateField(locale)),
      authorizationNumber: createOptionalField(lineField),
    }),
  );

type PrescriptionFormSchema = ReturnType<typeof createPrescriptionFormSchema>;
type PrescriptionFormValues = v.InferInput<PrescriptionFormSchema>;
export type PrescriptionForm = FormControl<
  PrescriptionFormValues,
  v.InferOutput<PrescriptionFormSchema>
>;

/** A new prescription starts `today`, and takes the user's plan if there is exactly one. */
export const buildPrescriptionFormValues = (
  prescription: Prescription | undefined,
  { plans, today, locale }: { plans: Plan[]; today: CalendarDate; locale: string },
): PrescriptionFormValues => {
  const onlyPlan = plans.length === 1 ? plans[0] : undefined;
  return {
    drugName: prescription?.drugName ?? '',
    rxcui: prescription?.rxcui ?? null,
    strength: prescription?.strength ?? '',
    frequency: prescription?.frequency ?? 'weekly',
    prescriber: prescription?.prescriber ?? '',
    startDate: formatDateInput(prescription?.startDate ?? today, locale),
    endDate: formatDateInput(prescription?.endDate ?? null, locale),
    planId: prescription ? prescription.planId : (onlyPlan?.id ?? null),
    shouldLinkPayments: true,
    approvedThrough: formatDateInput(prescription?.approvedThrough ?? null, locale),
    authorizationNumber: prescription?.authorizationNumber ?? '',
  };
};
