import { addCalendarDays, type CalendarDate, countDaysBetween } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import type { Change } from '../database/change';
import { createFollowUp } from '../deadlines/followUp';
import { selectCurrentLetterVersion } from '../letters/letterSelectors';
import { commitChanges } from '../store/commitChanges';
import type { AppThunk } from '../store/store';
import { type Appeal, getCurrentSubmission, type SubmitMethod } from './appeal';
import { selectAnswerFollowUp, selectRequiredAppeal } from './appealSelectors';
import { calculateAnswerDue } from './decisionTime';
import type { MoveFields } from './statusChange';
import { buildStatusMove } from './transitions';

type SubmissionInput = {
  submittedAt: CalendarDate;
  submitMethod: SubmitMethod;
  confirmationNumber: string | null;
};

const toMoveFields = ({ escalation }: Appeal, submission: SubmissionInput): MoveFields =>
  escalation ? { escalation: { ...escalation, ...submission } } : submission;

const buildSubmission = (
  appeal: Appeal,
  submission: SubmissionInput,
  shouldAddFollowUp: boolean,
  now: Date,
): Change[] => {
  const to = appeal.status === 'escalated' ? 'escalated' : 'submitted';
  const fields = { ...toMoveFields(appeal, submission), snoozedUntil: null };
  const answerDue = calculateAnswerDue(appeal, submission.submittedAt);
  if (!shouldAddFollowUp || !answerDue) {
    return buildStatusMove(appeal, to, now, { fields });
  }
  const followUp = createFollowUp({
    appealId: appeal.id,
    dueDate: answerDue.date,
    title: t('appeals.submit.followUpTitle'),
  });
  const relatedUndoState = { createdFollowUpId: followUp.id };
  return [
    ...buildStatusMove(appeal, to, now, { fields, relatedUndoState }),
    { type: 'insert', table: 'followUps', row: followUp },
  ];
};

/** Records the sending of the first appeal or of an escalated level. */
export const submitAppeal = (
  appealId: string,
  submission: SubmissionInput,
  shouldAddFollowUp: boolean,
): AppThunk =>
  commitChanges((state, now) => {
    const appeal = selectRequiredAppeal(state, appealId);
    // Undo can return an appeal to draft while its letter remains.
    if (appeal.status === 'draft' && selectCurrentLetterVersion(state, appealId)) {
      return [
        ...buildStatusMove(appeal, 'ready', now),
        ...buildSubmission({ ...appeal, status: 'ready' }, submission, shouldAddFollowUp, now),
      ];
    }
    return buildSubmission(appeal, submission, shouldAddFollowUp, now);
  });

/** Edits the current level's submission, and shifts its answer follow-up by as many days. */
export const correctSubmission = (appealId: string, submission: SubmissionInput): AppThunk =>
  commitChanges(state => {
    const appeal = selectRequiredAppeal(state, appealId);
    const previousDate = getCurrentSubmission(appeal).submittedAt;
    if (previousDate === null) {
      throw new Error(`appealId ${appealId} has no submission to correct`);
    }
    const changes: Change[] = [
      {
        type: 'update',
        table: 'appeals',
        ids: [appealId],
        fields: toMoveFields(appeal, submission),
      },
    ];
    const followUp = selectAnswerFollowUp(state, appealId);
    if (followUp) {
      const shiftDays = countDaysBetween(previousDate, submission.submittedAt);
      const fields = { dueDate: addCalendarDays(followUp.dueDate, shiftDays) };
      changes.push({ type: 'update', table: 'followUps', ids: [followUp.id], fields });
    }
    return changes;
  });
