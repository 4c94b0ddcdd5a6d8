import type { Appeal, AppealStatus } from '../../src/features/appeals/appeal';
import { toEscalationFields } from '../../src/features/appeals/escalation';
import type { MoveFields, StatusChange } from '../../src/features/appeals/statusChange';
import { createMoveRecord, type MoveTarget } from '../../src/features/appeals/transitions';
import { addCalendarDays, type CalendarDate, toLocalInstant } from '../../src/shared/calendarDate';

const statusPaths: Record<AppealStatus, MoveTarget[]> = {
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

const buildMoveFields = (appeal: Appeal, to: MoveTarget, date: CalendarDate): MoveFields => {
  if (to === 'submitted') {
    return { submittedAt: date, submitMethod: 'fax' };
  }
  if (to === 'escalated') {
    const priorDecisionDate = appeal.decisionDate ?? date;
    const deadline = addCalendarDays(priorDecisionDate, 120);
    return toEscalationFields(appeal, { level: 'external_review', deadline });
  }
  return to === 'denied' ? { decisionDate: date } : {};
};

/** Fills in the fields and status changes that lead to `appeal.status`, three days apart. */
export const buildAppealHistory = (
  appeal: Appeal,
  startDate: CalendarDate,
): { appeal: Appeal; statusChanges: StatusChange[] } => {
  let current: Appeal = { ...appeal, status: 'draft', createdAt: toTimestamp(startDate) };
  const statusChanges = statusPaths[appeal.status].map((to, index) => {
    const date = addCalendarDays(startDate, (index + 1) * 3);
    const fields = buildMoveFields(current, to, date);
    const statusChange = createMoveRecord(current, to, new Date(toTimestamp(date)), { fields });
    current = { ...current, ...fields, status: to };
    return statusChange;
  });
  return { appeal: current, statusChanges };
};
