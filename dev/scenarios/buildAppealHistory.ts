import type { Appeal, AppealStatus } from '../../src/features/appeals/appeal';
import type { StatusChange } from '../../src/features/appeals/statusChange';
import { addCalendarDays, type CalendarDate, toLocalInstant } from '../../src/shared/calendarDate';
import { buildStatusChange } from './buildRows';

const statusPaths: Record<AppealStatus, AppealStatus[]> = {
  draft: [],
  ready: ['ready'],
  submitted: ['ready', 'submitted'],
  under_review: ['ready', 'submitted', 'under_review'],
  approved: ['ready', 'submitted', 'approved'],
  denied: ['ready', 'submitted', 'denied'],
  escalated: ['ready', 'submitted', 'denied', 'escalated'],
  withdrawn: ['ready', 'withdrawn'],
};

export const toTimestamp = (date: CalendarDate): string => toLocalInstant(date, 10).toISOString();

/** Fills in the fields and status changes that lead to `appeal.status`, three days apart. */
export const buildAppealHistory = (
  appeal: Appeal,
  startDate: CalendarDate,
): { appeal: Appeal; statusChanges: StatusChange[] } => {
  let current: Appeal = { ...appeal, status: 'draft', createdAt: toTimestamp(startDate) };
  const statusChanges = statusPaths[appeal.status].map((to, index) => {
    const date = addCalendarDays(startDate, (index + 1) * 3);
    const {
      status: from,
      level,
      submittedAt,
      submitMethod,
      confirmationNumber,
      decisionDate,
      escalation,
    } = current;
    current = { ...current, status: to };
    if (to === 'submitted') {
      current = { ...current, submittedAt: date, submitMethod: 'fax' };
    } else if (to === 'approved' || to === 'denied') {
      current = { ...current, decisionDate: date };
    } else if (to === 'escalated') {
      const priorDecisionDate = decisionDate ?? date;
      current = {
        ...current,
        level: 'external_review',
        escalation: {
          priorLevel: level,
          priorDecisionDate,
          deadline: addCalendarDays(priorDecisionDate, 120),
          submittedAt: null,
          submitMethod: null,
          confirmationNumber: null,
        },
      };
    }
    const undoState = {
      appeal: { level, submittedAt, submitMethod, confirmationNumber, decisionDate, escalation },
    };
    return buildStatusChange({ appealId: appeal.id, from, to, at: toTimestamp(date), undoState });
  });
  return { appeal: current, statusChanges };
};
