import * as v from 'valibot';
import { idColumn, paragraphColumn, timestampColumn } from '../../shared/validation/columnSchemas';
import { APPEAL_STATUSES, appealSchema } from './appeal';

/** The values that a status change overwrote, which undoing it restores. */
const undoStateSchema = v.object({
  appeal: v.pick(appealSchema, [
    'level',
    'submittedAt',
    'submitMethod',
    'confirmationNumber',
    'decisionDate',
    'escalation',
  ]),
});

export const statusChangeSchema = v.object({
  id: idColumn,
  appealId: idColumn,
  from: v.picklist(APPEAL_STATUSES),
  to: v.picklist(APPEAL_STATUSES),
  at: timestampColumn,
  note: v.nullable(paragraphColumn),
  isUndo: v.boolean(),
  undoState: v.nullable(undoStateSchema),
});
export type StatusChange = v.InferOutput<typeof statusChangeSchema>;
