import type { CalendarDate } from '../../shared/calendarDate';
import type { Change } from '../database/change';
import { selectCurrentLetterVersion } from '../letters/letterSelectors';
import { commitChanges } from '../store/commitChanges';
import { selectPrescriptionsById } from '../store/selectors';
import type { AppThunk } from '../store/store';
import {
  selectAnswerFollowUp,
  selectAppealPrescription,
  selectEffectiveMoves,
  selectRequiredAppeal,
} from './appealSelectors';
import { type NextLevel, toEscalationFields } from './escalation';
import type { Authorization } from './statusChange';
import { buildMoveUndo, buildStatusMove } from './transitions';

/** Makes one of the moves that need no input. */
export const moveAppeal = (
  appealId: string,
  to: 'ready' | 'under_review' | 'withdrawn',
): AppThunk =>
  commitChanges((state, now) => {
    if (to === 'ready' && !selectCurrentLetterVersion(state, appealId)) {
      throw new Error(`appealId ${appealId} needs a letter version to become ready`);
    }
    return buildStatusMove(selectRequiredAppeal(state, appealId), to, now);
  });

type Denial = { decisionDate: CalendarDate; note: string | null };

/** Also completes the follow-up that was waiting for this answer. */
export const denyAppeal = (appealId: string, { decisionDate, note }: Denial): AppThunk =>
  commitChanges((state, now) => {
    const followUp = selectAnswerFollowUp(state, appealId);
    const changes = buildStatusMove(selectRequiredAppeal(state, appealId), 'denied', now, {
      fields: { decisionDate, snoozedUntil: null },
      note,
      relatedUndoState: followUp && { completedFollowUpId: followUp.id },
    });
    if (followUp) {
      changes.push({
        type: 'update',
        table: 'followUps',
        ids: [followUp.id],
        fields: { done: true },
      });
    }
    return changes;
  });

/** Replaces the prescription's authorization, unless the prescription has been deleted. */
export const approveAppeal = (
  appealId: string,
  authorization: Authorization,
  note: string | null,
): AppThunk =>
  commitChanges((state, now): Change[] => {
    const appeal = selectRequiredAppeal(state, appealId);
    const prescription = selectAppealPrescription(state, appeal);
    if (!prescription) {
      return buildStatusMove(appeal, 'approved', now, { note });
    }
    const { id, approvedThrough, authorizationNumber } = prescription;
    const overwritten = { approvedThrough, authorizationNumber };
    const relatedUndoState = { prescription: { id, overwritten, written: authorization } };
    return [
      ...buildStatusMove(appeal, 'approved', now, { note, relatedUndoState }),
      { type: 'update', table: 'prescriptions', ids: [id], fields: authorization },
    ];
  });

/** Escalates a denied appeal, or corrects an escalation that has not been sent. */
export const escalateAppeal = (appealId: string, nextLevel: NextLevel): AppThunk =>
  commitChanges((state, now): Change[] => {
    const appeal = selectRequiredAppeal(state, appealId);
    const fields = toEscalationFields(appeal, nextLevel);
    return appeal.status === 'escalated' && appeal.escalation?.submittedAt === null
      ? [{ type: 'update', table: 'appeals', ids: [appealId], fields }]
      : buildStatusMove(appeal, 'escalated', now, { fields });
  });

/** Reverts the latest move that is still in effect. Repeated calls go further back. */
export const undoLastMove = (appealId: string): AppThunk =>
  commitChanges((state, now) => {
    const [lastMove] = selectEffectiveMoves(state, appealId).slice(-1);
    if (!lastMove) {
      throw new Error(`appealId ${appealId} has no move to undo`);
    }
    return buildMoveUndo(lastMove, selectPrescriptionsById(state), now);
  });
