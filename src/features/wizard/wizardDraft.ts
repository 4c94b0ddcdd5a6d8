import * as v from 'valibot';
import { idColumn, lineColumn } from '../../shared/validation/columnSchemas';

/** An unfinished wizard. `appealId` is null until the deadline step creates the appeal. */
export const wizardDraftSchema = v.object({
  id: idColumn,
  appealId: v.nullable(idColumn),
  questionId: lineColumn,
  /** Field values as typed, which may not be valid yet. */
  fieldValues: v.record(v.string(), v.unknown()),
});
export type WizardDraft = v.InferOutput<typeof wizardDraftSchema>;
