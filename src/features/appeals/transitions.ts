import { createId } from '../../shared/createId';
import type { Change } from '../database/change';
import type { Prescription } from '../prescriptions/prescription';
import { type Appeal, type AppealStatus, isAwaitingDecision } from './appeal';
import type { MoveFields, StatusChange, UndoState } from './statusChange';

export type MoveTarget = Exclude<AppealStatus, 'draft'>;

/** The only definition of the allowed moves. `escalated` to itself records that level's sending. */
const transitions: Record<AppealStatus, readonly MoveTarget[]> = {
  draft: ['ready', 'withdrawn'],
  ready: ['submitted', 'withdrawn'],
  submitted: ['approved', 'denied', 'under_review', 'withdrawn'],
  under_review: ['approved', 'denied', 'withdrawn'],
  denied: ['escalated', 'withdrawn'],
  escalated: ['escalated', 'approved', 'denied', 'withdrawn'],
  approved: [],
  withdrawn: [],
};

/** The allowed targets. A level is sent only once, so its sending is then no longer among them. */
const getNextStatuses = (appeal: Appeal): MoveTarget[] =>
  transitions[appeal.status].filter(to => to !== appeal.status || !isAwaitingDecision(appeal));

/** The allowed moves as the user names them: sending an escalated level is `submitted`. */
export const getAvailableMoves = (appeal: Appeal): MoveTarget[] =>
  getNextStatuses(appeal).map(to => (to === appeal.status ? 'submitted' : to));

type MoveDetails = {
  fields?: MoveFields;
  note?: string | null;
  /** Describes writes to other tables that the caller adds to the same batch. */
  relatedUndoState?: Omit<UndoState, 'appeal'>;
};

/** Throws if the table does not allow the move. */
export const createMoveRecord = (
  appeal: Appeal,
  to: MoveTarget,
  now: Date,
  { fields = {}, note = null, relatedUndoState }: MoveDetails,
): StatusChange => {
  if (!getNextStatuses(appeal).includes(to)) {
    throw new RangeError(`status cannot move from ${appeal.status} to ${to}`);
  }
  const columns = Object.keys(fields) as (keyof MoveFields)[];
  const overwrittenFields = Object.fromEntries(columns.map(column => [column, appeal[column]]));
  return {
    id: createId(),
    appealId: appeal.id,
    from: appeal.status,
    to,
    at: now.toISOString(),
    note,
    isUndo: false,
    undoState: { appeal: overwrittenFields, ...relatedUndoState },
  };
};

/** Builds the appeal update and its StatusChange. */
export const buildStatusMove = (
  appeal: Appeal,
  to: MoveTarget,
  now: Date,
  details: MoveDetails = {},
): Change[] => [
  { type: 'update', table: 'appeals', ids: [appeal.id], fields: { ...details.fields, status: to } },
  { type: 'insert', table: 'statusChanges', row: createMoveRecord(appeal, to, now, details) },
];

/** Reverts each authorization field that still has the value that the move wrote. */
const buildAuthorizationUndo = (
  { id, overwritten, written }: NonNullable<UndoState['prescription']>,
  prescriptionsById: ReadonlyMap<string, Prescription>,
): Change[] =>
  (['approvedThrough', 'authorizationNumber'] as const)
    .filter(column => prescriptionsById.get(id)?.[column] === written[column])
    .map(column => ({
      type: 'update',
      table: 'prescriptions',
      ids: [id],
      fields: { [column]: overwritten[column] },
    }));

/** Reverts `move`. An update or deletion of a row that no longer exists has no effect. */
export const buildMoveUndo = (
  move: StatusChange,
  prescriptionsById: ReadonlyMap<string, Prescription>,
  now: Date,
): Change[] => {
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
    changes.push(...buildAuthorizationUndo(undoState.prescription, prescriptionsById));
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
