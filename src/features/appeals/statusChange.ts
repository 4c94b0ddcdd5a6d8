import * as v from 'valibot';
import { idColumn, paragraphColumn, timestampColumn } from '../../shared/validation/columnSchemas';
import { prescriptionSchema } from '../prescriptions/prescription';
import { APPEAL_STATUSES, appealSchema } from './appeal';

/** The columns besides `status` that a move may write. */
const moveFieldsSchema = v.partial(
  v.pick(appealSchema, [
    'level',
    'snoozedUntil',
    'submittedAt',
    'submitMethod',
    'confirmationNumber',
    'decisionDate',
    'escalation',
  ]),
);
export type MoveFields = v.InferOutput<typeof moveFieldsSchema>;

const authorizationSchema = v.pick(prescriptionSchema, ['approvedThrough', 'authorizationNumber']);
export type Authorization = v.InferOutput<typeof authorizationSchema>;

/** What a move overwrote or created. Undo reverts exactly this, so later edits survive it. */
const undoStateSchema = v.object({
  appeal: moveFieldsSchema,
  prescription: v.optional(
    v.object({ id: idColumn, overwritten: authorizationSchema, written: authorizationSchema }),
  ),
  createdFollowUpId: v.optional(idColumn),
  completedFollowUpId: v.optional(idColumn),
});
export type UndoState = v.InferOutput<typeof undoStateSchema>;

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

/** Returns the moves in one appeal's `history` that have not been undone, oldest first. */
export const getEffectiveMoves = (history: readonly StatusChange[]): StatusChange[] => {
  const moves: StatusChange[] = [];
  for (const statusChange of history) {
    if (statusChange.isUndo) {
      moves.pop();
    } else {
      moves.push(statusChange);
    }
  }
  return moves;
};

export const isSubmissionMove = ({ from, to }: StatusChange): boolean =>
  to === 'submitted' || (from === 'escalated' && to === 'escalated');
