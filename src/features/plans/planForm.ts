import * as v from 'valibot';
import type { CalendarDate } from '../../shared/calendarDate';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import { formatAmountInput } from '../../shared/money';
import {
  createAmountField,
  createDateField,
  createOptionalField,
  createRequiredLineField,
  lineField,
  paragraphField,
} from '../../shared/validation/fieldSchemas';
import { getDefaultPlanYearStart } from './createPlan';
import { type Plan, PLAN_TYPES } from './plan';

export const createPlanFormSchema = (locale: string) =>
  v.object({
    insurer: createRequiredLineField(t('plans.editor.insurerRequired')),
    planType: v.pipe(
      v.nullable(v.string()),
      v.picklist(PLAN_TYPES, t('plans.editor.planTypeRequired')),
    ),
    planName: lineField,
    memberId: lineField,
    groupNumber: createOptionalField(lineField),
    phone: lineField,
    appealsAddress: paragraphField,
    appealsFax: lineField,
    planYearStart: createDateField(locale),
    deductibleCents: createOptionalField(createAmountField(locale)),
    oopMaxCents: createOptionalField(createAmountField(locale)),
    formularyTier: lineField,
    notes: paragraphField,
  });

type PlanFormSchema = ReturnType<typeof createPlanFormSchema>;
export type PlanFormValues = v.InferInput<PlanFormSchema>;
export type PlanFields = v.InferOutput<PlanFormSchema>;

/** A new plan has no `planType`, because a wrong default would give a wrong appeal deadline. */
export const buildPlanFormValues = (
  plan: Plan | undefined,
  { today, locale }: { today: CalendarDate; locale: string },
): PlanFormValues => ({
  insurer: plan?.insurer ?? '',
  planType: plan?.planType ?? null,
  planName: plan?.planName ?? '',
  memberId: plan?.memberId ?? '',
  groupNumber: plan?.groupNumber ?? '',
  phone: plan?.phone ?? '',
  appealsAddress: plan?.appealsAddress ?? '',
  appealsFax: plan?.appealsFax ?? '',
  planYearStart: formatDateInput(plan?.planYearStart ?? getDefaultPlanYearStart(today), locale),
  deductibleCents: formatAmountInput(plan?.deductibleCents ?? null, locale),
  oopMaxCents: formatAmountInput(plan?.oopMaxCents ?? null, locale),
  formularyTier: plan?.formularyTier ?? '',
  notes: plan?.notes ?? '',
});
