import * as v from 'valibot';
import { idColumn, lineColumn } from '../../shared/validation/columnSchemas';
import type { Appeal } from '../appeals/appeal';

/** The `questionId` of a draft that only holds edits made from the review of an existing appeal. */
export const NO_POSITION = '';

/**
 * An unfinished wizard. `appealId` is null until the deadline step creates the appeal. The
 * prescription and the plan that a draft creates share its `id`, so confirming twice updates them.
 */
export const wizardDraftSchema = v.object({
  id: idColumn,
  appealId: v.nullable(idColumn),
  questionId: lineColumn,
  /** Field values as typed, which may not be valid yet. A value is removed once a record holds it. */
  fieldValues: v.record(v.string(), v.unknown()),
});
export type WizardDraft = v.InferOutput<typeof wizardDraftSchema>;

export const isDraftStarted = ({ appealId, fieldValues }: WizardDraft): boolean =>
  appealId !== null || Object.keys(fieldValues).length > 0;

export const isReviewOnlyDraft = ({ questionId }: WizardDraft): boolean =>
  questionId === NO_POSITION;

/** True for a walk through the questions that has not led to a letter. */
export const isResumable = (
  draft: WizardDraft,
  appealsById: ReadonlyMap<string, Appeal>,
): boolean =>
  !isReviewOnlyDraft(draft) &&
  (draft.appealId === null || appealsById.get(draft.appealId)?.status === 'draft');

export const isNewPrescriptionSelected = (
  draft: WizardDraft,
  prescriptionId: string | null,
): boolean => prescriptionId === draft.id;

export const isNewPlanSelected = (draft: WizardDraft, planId: string | null): boolean =>
  planId === draft.id;
