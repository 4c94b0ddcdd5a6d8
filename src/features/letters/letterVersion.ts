import * as v from 'valibot';
import { MAX_LETTER_LENGTH } from '../../shared/text';
import { idColumn, lineColumn, timestampColumn } from '../../shared/validation/columnSchemas';
import { APPEAL_LEVELS } from '../appeals/appeal';

export const letterVersionSchema = v.object({
  id: idColumn,
  appealId: idColumn,
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  level: v.picklist(APPEAL_LEVELS),
  body: v.pipe(v.string(), v.maxLength(MAX_LETTER_LENGTH)),
  /** A hash of the facts that `body` was generated from, which reveals later changes to them. */
  inputHash: lineColumn,
  /** Relative to the documents directory. */
  pdfPath: v.nullable(lineColumn),
  createdAt: timestampColumn,
});
export type LetterVersion = v.InferOutput<typeof letterVersionSchema>;

/** Text that is not yet a version. An appeal has at most one draft. */
export const letterDraftSchema = v.object({
  id: idColumn,
  appealId: idColumn,
  level: v.picklist(APPEAL_LEVELS),
  body: v.string(),
  inputHash: lineColumn,
  isEdited: v.boolean(),
});
export type LetterDraft = v.InferOutput<typeof letterDraftSchema>;
