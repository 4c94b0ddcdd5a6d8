import type { Change } from '../database/change';
import type { Appeal } from './appeal';
import { calculateDeadline } from './deadline';

type DenialWindow = Pick<Appeal, 'denialDate' | 'appealWindowDays'>;

export type NewAppealFields = DenialWindow &
  Pick<
    Appeal,
    | 'id'
    | 'prescriptionId'
    | 'drugNameSnapshot'
    | 'strengthSnapshot'
    | 'planId'
    | 'planSnapshot'
    | 'referenceNo'
    | 'denialReason'
    | 'denialReasonText'
    | 'level'
    | 'answers'
  >;

/** Inserts a draft appeal. Creation is not a move, so it writes no StatusChange. */
export const buildAppealCreation = (fields: NewAppealFields, now: Date): Change[] => [
  {
    type: 'insert',
    table: 'appeals',
    row: {
      ...fields,
      deadline: calculateDeadline(fields.denialDate, fields.appealWindowDays),
      snoozedUntil: null,
      benefitsFollowUpId: null,
      status: 'draft',
      submittedAt: null,
      submitMethod: null,
      confirmationNumber: null,
      decisionDate: null,
      escalation: null,
      createdAt: now.toISOString(),
    },
  },
];

/** Recomputes the deadline. A snoozed reminder for a deadline that moves is dropped. */
export const buildDenialWindowUpdate = (
  appeal: Appeal,
  {
    denialDate = appeal.denialDate,
    appealWindowDays = appeal.appealWindowDays,
  }: Partial<DenialWindow>,
): Change[] => {
  const deadline = calculateDeadline(denialDate, appealWindowDays);
  const isSnoozeValid = deadline === appeal.deadline || appeal.escalation !== null;
  const snoozedUntil = isSnoozeValid ? appeal.snoozedUntil : null;
  const fields = { denialDate, appealWindowDays, deadline, snoozedUntil };
  return [{ type: 'update', table: 'appeals', ids: [appeal.id], fields }];
};
