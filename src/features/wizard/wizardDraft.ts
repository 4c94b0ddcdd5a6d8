import * as v from 'valibot';
import { idColumn, lineColumn } from '../../shared/validation/columnSchemas';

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
