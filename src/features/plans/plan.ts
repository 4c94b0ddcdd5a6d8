import * as v from 'valibot';
import {
  centsColumn,
  dateColumn,
  idColumn,
  lineColumn,
  paragraphColumn,
  requiredLineColumn,
  timestampColumn,
} from '../../shared/validation/columnSchemas';

export const PLAN_TYPES = [
  'employer',
  'marketplace',
  'medicare_part_d',
  'medicaid_managed_care',
  'medicaid_fee_for_service',
  'tricare',
  'fehb',
  'other',
] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

/** The details that an appeal copies, so that it outlives its plan. */
export const planSnapshotSchema = v.object({
  insurer: requiredLineColumn,
  planType: v.picklist(PLAN_TYPES),
  planName: lineColumn,
  memberId: lineColumn,
  groupNumber: v.nullable(lineColumn),
  phone: lineColumn,
  appealsAddress: paragraphColumn,
  appealsFax: lineColumn,
});
export type PlanSnapshot = v.InferOutput<typeof planSnapshotSchema>;

export const planSchema = v.object({
  id: idColumn,
  ...planSnapshotSchema.entries,
  formularyTier: lineColumn,
  deductibleCents: v.nullable(centsColumn),
  oopMaxCents: v.nullable(centsColumn),
  planYearStart: dateColumn,
  notes: paragraphColumn,
  createdAt: timestampColumn,
});
export type Plan = v.InferOutput<typeof planSchema>;

export const createPlanSnapshot = (plan: Plan): PlanSnapshot => v.parse(planSnapshotSchema, plan);

export const isMedicaid = (planType: PlanType | null): boolean =>
  planType === 'medicaid_managed_care' || planType === 'medicaid_fee_for_service';

/** True if both name the same insurer and member. A blank memberId in `snapshot` matches any. */
export const isSnapshotOfPlan = (snapshot: PlanSnapshot, plan: Plan): boolean =>
  snapshot.insurer === plan.insurer &&
  (snapshot.memberId === '' || snapshot.memberId === plan.memberId);
