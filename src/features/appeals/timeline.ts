import { type CalendarDate, formatDate, toCalendarDate } from '../../shared/calendarDate';
import { compareStrings } from '../../shared/collections';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { getLetterLevel } from '../letters/letterLevel';
import { type Appeal, getCurrentSubmission } from './appeal';
import { getLevelLabel, getStatusLabel } from './appealLabels';
import type { CallLog } from './callLog';
import { getEffectiveMoves, isSubmissionMove, type StatusChange } from './statusChange';

/** One event, with display text. `id` is that of its appeal, StatusChange or CallLog row. */
export type TimelineEntry = {
  id: string;
  kind: 'creation' | 'move' | 'undoneMove' | 'undo' | 'call';
  /** The date that the user gave for the event, or else the date on which it was recorded. */
  date: CalendarDate;
  recordedAt: string;
  title: string;
  /** One line of facts, possibly empty. */
  details: string;
  /** The user's own text, possibly empty. */
  note: string;
};

const toLocalDate = (timestamp: string): CalendarDate => toCalendarDate(new Date(timestamp));

export const getMoveTitle = (move: StatusChange): string =>
  getStatusLabel(isSubmissionMove(move) ? 'submitted' : move.to);

/** `appeal` is the state directly after `move`. */
const describeMove = (move: StatusChange, appeal: Appeal): Partial<TimelineEntry> => {
  const level = getLetterLevel(appeal);
  const levelLabel = level !== 'first_appeal' && getLevelLabel(level);
  const recordedDate = toLocalDate(move.at);
  if (isSubmissionMove(move)) {
    const { submittedAt, submitMethod, confirmationNumber } = getCurrentSubmission(appeal);
    return {
      date: submittedAt ?? recordedDate,
      details: joinDetails(
        levelLabel,
        submitMethod && t(`appeals.methods.${submitMethod}.phrase`),
        confirmationNumber && t('appeals.timeline.confirmation', { confirmationNumber }),
      ),
    };
  }
  if (move.to === 'escalated' && appeal.escalation) {
    const due = t('appeals.due', { date: formatDate(appeal.escalation.deadline) });
    return { details: joinDetails(levelLabel, due) };
  }
  if (move.to === 'approved' || move.to === 'denied') {
    return { date: appeal.decisionDate ?? recordedDate, details: joinDetails(levelLabel) };
  }
  return move.to === 'ready' ? { details: t('appeals.timeline.letterSaved') } : {};
};

/** Walks back through `undoState`, because a later level overwrites an earlier level's fields. */
const describeEffectiveMoves = (appeal: Appeal, history: readonly StatusChange[]) => {
  const descriptionsById = new Map<string, Partial<TimelineEntry>>();
  let appealAfterMove = appeal;
  for (const move of getEffectiveMoves(history).reverse()) {
    descriptionsById.set(move.id, { kind: 'move', ...describeMove(move, appealAfterMove) });
    appealAfterMove = { ...appealAfterMove, ...move.undoState?.appeal };
  }
  return descriptionsById;
};

const buildStatusEntries = (appeal: Appeal, history: readonly StatusChange[]): TimelineEntry[] => {
  const descriptionsById = describeEffectiveMoves(appeal, history);
  return history.map(statusChange => {
    const { id, at, to, note, isUndo } = statusChange;
    const entry = { id, date: toLocalDate(at), recordedAt: at, note: note ?? '', details: '' };
    if (isUndo) {
      const details = t('appeals.timeline.backTo', { status: getStatusLabel(to) });
      return { ...entry, kind: 'undo', title: t('appeals.timeline.undone'), details };
    }
    const description = descriptionsById.get(id) ?? { details: t('appeals.timeline.laterUndone') };
    return { ...entry, kind: 'undoneMove', title: getMoveTitle(statusChange), ...description };
  });
};

const buildCallEntry = (call: CallLog): TimelineEntry => ({
  id: call.id,
  kind: 'call',
  date: call.callDate,
  recordedAt: call.createdAt,
  title: call.contactName
    ? t('appeals.timeline.callWith', { contactName: call.contactName })
    : t('appeals.timeline.call'),
  details: call.referenceNo && t('appeals.timeline.reference', { referenceNo: call.referenceNo }),
  note: call.summary,
});

const compareEntries = (left: TimelineEntry, right: TimelineEntry): number =>
  compareStrings(left.date, right.date) || compareStrings(left.recordedAt, right.recordedAt);

/**
 * Returns one appeal's events, oldest first. Status changes keep their order even when one is
 * backdated, so that the last of them is the current status. A call follows the last entry that is
 * not later than it.
 */
export const buildTimeline = (
  appeal: Appeal,
  history: readonly StatusChange[],
  calls: readonly CallLog[],
): TimelineEntry[] => {
  const entries: TimelineEntry[] = [
    {
      id: appeal.id,
      kind: 'creation',
      date: toLocalDate(appeal.createdAt),
      recordedAt: appeal.createdAt,
      title: t('appeals.timeline.created'),
      details: '',
      note: '',
    },
    ...buildStatusEntries(appeal, history),
  ];
  for (const callEntry of calls.map(buildCallEntry)) {
    const precedesCall = entries.map(entry => compareEntries(entry, callEntry) <= 0);
    entries.splice(precedesCall.lastIndexOf(true) + 1, 0, callEntry);
  }
  return entries;
};
