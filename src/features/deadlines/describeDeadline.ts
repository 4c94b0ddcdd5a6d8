import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { getLetterLevel } from '../letters/letterLevel';
import { type DeadlineItem, isFollowUpPending } from './deadlineItem';
import { type DueStatus, getDueStatus } from './dueStatus';

export const getDeadlineTitle = (item: DeadlineItem): string => {
  switch (item.kind) {
    case 'filing':
      return t(`deadlines.filingTitles.${getLetterLevel(item.appeal)}`);
    case 'followUp':
      return item.followUp.title;
    case 'renewal':
      return t('deadlines.renewalTitle');
  }
};

export const getDeadlineSubtitle = (item: DeadlineItem, today: CalendarDate): string => {
  switch (item.kind) {
    case 'filing': {
      const { drugNameSnapshot, planSnapshot, snoozedUntil } = item.appeal;
      const isSnoozed = snoozedUntil !== null && snoozedUntil > today && snoozedUntil <= item.date;
      return joinDetails(
        drugNameSnapshot,
        isSnoozed
          ? t('deadlines.extraReminder', { date: formatDate(snoozedUntil, 'monthDay') })
          : planSnapshot.insurer,
      );
    }
    case 'followUp':
      return joinDetails(t('deadlines.followUp'), item.appeal?.drugNameSnapshot);
    case 'renewal':
      return joinDetails(item.prescription.drugName, t('deadlines.renewalSubtitle'));
  }
};

export const getDeadlineStatus = (item: DeadlineItem, today: CalendarDate): DueStatus => {
  if (item.kind === 'followUp' && !isFollowUpPending(item)) {
    return item.followUp.done
      ? { label: t('deadlines.due.done'), tone: 'success' }
      : { label: t('deadlines.due.closed'), tone: 'neutral' };
  }
  if (item.kind !== 'followUp' && item.date < today) {
    const label = t(item.kind === 'filing' ? 'deadlines.due.passed' : 'deadlines.due.expired');
    return { label, tone: 'error' };
  }
  return getDueStatus(item.date, today);
};
