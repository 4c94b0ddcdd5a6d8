import { createId } from '../../shared/createId';
import type { Change } from '../database/change';
import type { Appeal, AppealStatus } from './appeal';
import type { MoveFields, StatusChange, UndoState } from './statusChange';

/** The only definition of the allowed moves. `escalated` to itself records that level's sending. */
const transitions: Record<AppealStatus, readonly AppealStatus[]> = {
  draft: ['ready', 'withdrawn'],
  ready: ['submitted', 'withdrawn'],
  submitted: ['approved', 'denied', 'under_review', 'withdrawn'],
  under_review: ['approved', 'denied', 'withdrawn'],
  denied: ['escalated', 'withdrawn'],
  escalated: ['escalated', 'approved', 'denied', 'withdrawn'],
  approved: [],
  withdrawn: [],
};

export const getNextStatuses = ({ status }: Appeal): readonly AppealStatus[] => transitions[status];

type MoveDetails = {
  fields?: MoveFields;
  note?: string | null;
  /** Describes writes to other tables that the caller adds to the same batch. */
  relatedUndoState?: Omit<UndoState, 'appeal'>;
};

/** Builds the appeal update and its StatusChange. Throws if the table does not allow the move. */
export const buildStatusMove = (
  appeal: Appeal,
  to: AppealStatus,
  now: Date,
  { fields = {}, note = null, relatedUndoState }: MoveDetails = {},
): Change[] => {
  if (!getNextStatuses(appeal).includes(to)) {
    throw new RangeError(`status cannot move from ${appeal.status} to ${to}`);
  }
  const columns = Object.keys(fields) as (keyof MoveFields)[];
  const overwrittenFields = Object.fromEntries(columns.map(column => [column, appeal[column]]));
  const statusChange: StatusChange = {
    id: createId(),
    appealId: appeal.id,
    from: appeal.status,
    to,
    at: now.toISOString(),
    note,
    isUndo: false,
    undoState: { appeal: overwrittenFields, ...relatedUndoState },
  };
  return [
    { type: 'update', table: 'appeals', ids: [appeal.id], fields: { ...fields, status: to } },
    { type: 'insert', table: 'statusChanges', row: statusChange },
  ];
};

/** Reverts `move`. An update or deletion of a row that no longer exists has no effect. */
export const buildMoveUndo = (move: StatusChange, now: Date): Change[] => {
  const { appealId, from, to, undoState } = move;
  const changes: Change[] = [
    {
      type: 'update',
      table: 'appeals',
      ids: [appealId],
      fields: { ...undoState?.appeal, status: from },
    },
    {
      type: 'insert',
      table: 'statusChanges',
      row: {
        id: createId(),
        appealId,
        from: to,
        to: from,
        at: now.toISOString(),
        note: null,
        isUndo: true,
        undoState: null,
      },
    },
  ];
  if (undoState?.prescription) {
    const { id, ...fields } = undoState.prescription;
    changes.push({ type: 'update', table: 'prescriptions', ids: [id], fields });
  }
  if (undoState?.createdFollowUpId) {
    changes.push({ type: 'delete', table: 'followUps', ids: [undoState.createdFollowUpId] });
  }
  if (undoState?.completedFollowUpId) {
    const ids = [undoState.completedFollowUpId];
    changes.push({ type: 'update', table: 'followUps', ids, fields: { done: false } });
  }
  return changes;
};
