import { type CalendarDate, countDaysBetween, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import type { Tone } from '../../shared/theme/colors';
import { getDueStatus } from '../deadlines/dueStatus';
import { getLetterLevel } from '../letters/letterLevel';
import type { Prescription } from '../prescriptions/prescription';
import { type Appeal, getCurrentSubmission, getLevelStartDate, isAwaitingDecision } from './appeal';
import { getLevelLabel } from './appealLabels';
import { getFilingDeadline } from './deadline';
import { calculateAnswerDue } from './decisionTime';
import { getContestedDecision } from './escalation';

/** The text and progress bar of the summary card. */
export type AppealStanding = {
  headline: string;
  isOverdue?: boolean;
  countdown?: { dueLabel: string; elapsedFraction: number; tone: Tone };
  caption: string;
};

const calculateElapsedFraction = (start: CalendarDate, end: CalendarDate, today: CalendarDate) =>
  countDaysBetween(start, today) / Math.max(countDaysBetween(start, end), 1);

const describeLevel = (appeal: Appeal) => {
  const level = getLetterLevel(appeal);
  return level !== 'first_appeal' && getLevelLabel(level);
};

const describeDenial = (date: CalendarDate) => t('appeals.deniedOn', { date: formatDate(date) });

const describeDaysLeft = (daysLeft: number): string => {
  if (daysLeft < 0) {
    return t('appeals.deadlinePassed');
  }
  return daysLeft === 0
    ? t('appeals.standing.dueToday')
    : t('appeals.standing.daysLeft', { count: daysLeft });
};

const describeFiling = (
  appeal: Appeal,
  deadline: CalendarDate,
  today: CalendarDate,
): AppealStanding => {
  const startDate = getLevelStartDate(appeal);
  return {
    headline: describeDaysLeft(countDaysBetween(today, deadline)),
    isOverdue: deadline < today,
    countdown: {
      dueLabel: t('appeals.due', { date: formatDate(deadline) }),
      elapsedFraction: calculateElapsedFraction(startDate, deadline, today),
      tone: getDueStatus(deadline, today).tone,
    },
    caption: joinDetails(
      describeLevel(appeal),
      appeal.level === 'first_appeal'
        ? describeDenial(startDate)
        : t('appeals.standing.lastDenial', { date: formatDate(startDate) }),
      !appeal.escalation && t('appeals.standing.window', { dayCount: appeal.appealWindowDays }),
    ),
  };
};

const describeSubmission = (
  appeal: Appeal,
  submittedAt: CalendarDate,
  today: CalendarDate,
): AppealStanding => {
  const { submitMethod } = getCurrentSubmission(appeal);
  const answerDue = calculateAnswerDue(appeal, submittedAt);
  const isAnswerLate = answerDue !== null && answerDue.date < today;
  const elapsedDays = countDaysBetween(submittedAt, today);
  return {
    headline:
      elapsedDays <= 0
        ? t('appeals.standing.sentToday')
        : t('appeals.standing.sentDaysAgo', { count: elapsedDays }),
    countdown: answerDue
      ? {
          dueLabel: t(`appeals.standing.${isAnswerLate ? 'answerWasDue' : 'answerDue'}`, {
            date: formatDate(answerDue.date, 'monthDay'),
          }),
          elapsedFraction: calculateElapsedFraction(submittedAt, answerDue.date, today),
          tone: isAnswerLate ? 'warning' : 'review',
        }
      : undefined,
    caption: joinDetails(
      describeLevel(appeal),
      t('appeals.standing.sentOn', { date: formatDate(submittedAt) }),
      submitMethod && t(`appeals.methods.${submitMethod}.phrase`),
    ),
  };
};

const describeApproval = (prescription: Prescription | undefined): AppealStanding => {
  const { approvedThrough, authorizationNumber } = prescription ?? {};
  return {
    headline: t('appeals.standing.approved'),
    caption: joinDetails(
      approvedThrough &&
        t('appeals.standing.approvedThrough', { date: formatDate(approvedThrough) }),
      authorizationNumber && t('appeals.standing.authorization', { authorizationNumber }),
    ),
  };
};

export const describeStanding = (
  appeal: Appeal,
  prescription: Prescription | undefined,
  today: CalendarDate,
): AppealStanding => {
  const deadline = getFilingDeadline(appeal);
  const { submittedAt } = getCurrentSubmission(appeal);
  if (deadline) {
    return describeFiling(appeal, deadline, today);
  }
  if (isAwaitingDecision(appeal) && submittedAt) {
    return describeSubmission(appeal, submittedAt, today);
  }
  if (appeal.status === 'approved') {
    return describeApproval(prescription);
  }
  if (appeal.status === 'denied') {
    const decision = getContestedDecision(appeal);
    return {
      headline: t('appeals.standing.denied'),
      caption: joinDetails(getLevelLabel(getLetterLevel(appeal)), describeDenial(decision.date)),
    };
  }
  return { headline: t('appeals.standing.withdrawn'), caption: describeDenial(appeal.denialDate) };
};
