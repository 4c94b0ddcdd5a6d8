import * as v from 'valibot';
import type { CalendarDate } from '../../shared/calendarDate';
import {
  createIntegerColumn,
  dateColumn,
  idColumn,
  lineColumn,
  paragraphColumn,
  requiredLineColumn,
  timestampColumn,
} from '../../shared/validation/columnSchemas';
import { planSnapshotSchema } from '../plans/plan';
import { answersSchema } from './answers';
import { MAX_WINDOW_DAYS, MIN_WINDOW_DAYS } from './deadline';

export const DENIAL_REASONS = [
  'not_medically_necessary',
  'step_therapy',
  'not_on_formulary',
  'plan_exclusion',
  'diagnosis_not_covered',
  'renewal_criteria',
  'lifestyle_program',
  'quantity_limit',
  'missing_info',
  'other',
] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];

export const APPEAL_STATUSES = [
  'draft',
  'ready',
  'submitted',
  'under_review',
  'approved',
  'denied',
  'escalated',
  'withdrawn',
] as const;
export type AppealStatus = (typeof APPEAL_STATUSES)[number];

export const APPEAL_LEVELS = [
  'first_appeal',
  'second_appeal',
  'external_review',
  'hearing',
] as const;
export type AppealLevel = (typeof APPEAL_LEVELS)[number];

export const SUBMIT_METHODS = ['mail', 'fax', 'portal', 'phone'] as const;
export type SubmitMethod = (typeof SUBMIT_METHODS)[number];

const submissionEntries = {
  submittedAt: v.nullable(dateColumn),
  submitMethod: v.nullable(v.picklist(SUBMIT_METHODS)),
  confirmationNumber: v.nullable(lineColumn),
};

/** The latest step after a denied appeal. The appeal's own submission fields keep the first one. */
const escalationSchema = v.object({
  priorLevel: v.picklist(APPEAL_LEVELS),
  priorDecisionDate: dateColumn,
  deadline: dateColumn,
  ...submissionEntries,
});

export const appealSchema = v.object({
  id: idColumn,
  prescriptionId: v.nullable(idColumn),
  drugNameSnapshot: requiredLineColumn,
  strengthSnapshot: lineColumn,
  planId: v.nullable(idColumn),
  planSnapshot: planSnapshotSchema,
  denialDate: dateColumn,
  referenceNo: v.nullable(lineColumn),
  denialReason: v.picklist(DENIAL_REASONS),
  denialReasonText: paragraphColumn,
  appealWindowDays: createIntegerColumn(MIN_WINDOW_DAYS, MAX_WINDOW_DAYS),
  deadline: dateColumn,
  /** The date of one extra reminder. Snoozing never moves a deadline. */
  snoozedUntil: v.nullable(dateColumn),
  /** The follow-up to ask for continued Medicaid benefits. The user may have deleted it since. */
  benefitsFollowUpId: v.nullable(idColumn),
  status: v.picklist(APPEAL_STATUSES),
  /** The level that the next letter addresses. */
  level: v.picklist(APPEAL_LEVELS),
  ...submissionEntries,
  decisionDate: v.nullable(dateColumn),
  escalation: v.nullable(escalationSchema),
  answers: answersSchema,
  createdAt: timestampColumn,
});
export type Appeal = v.InferOutput<typeof appealSchema>;

export const isAppealOpen = ({ status }: Appeal): boolean =>
  status !== 'approved' && status !== 'withdrawn';

export const isAppealUnsent = ({ status }: Appeal): boolean =>
  status === 'draft' || status === 'ready';

export type Submission = Pick<Appeal, keyof typeof submissionEntries>;

/** Returns the submission fields of the level that the appeal has reached. */
export const getCurrentSubmission = (appeal: Appeal): Submission => appeal.escalation ?? appeal;

export const isAwaitingDecision = ({ status, escalation }: Appeal): boolean =>
  status === 'submitted' ||
  status === 'under_review' ||
  (status === 'escalated' && !!escalation?.submittedAt);

/** Returns the date of the denial that the current level contests. */
export const getLevelStartDate = ({ denialDate, escalation }: Appeal): CalendarDate =>
  escalation?.priorDecisionDate ?? denialDate;
