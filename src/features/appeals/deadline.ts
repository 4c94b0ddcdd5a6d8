import { addCalendarDays, type CalendarDate } from '../../shared/calendarDate';
import type { PlanType } from '../plans/plan';
import type { Appeal } from './appeal';

export const MIN_WINDOW_DAYS = 1;
export const MAX_WINDOW_DAYS = 365;

// Sources are in docs/appeal-windows.md. Fee-for-service Medicaid varies by state.
const defaultWindowDays: Record<PlanType, number | null> = {
  employer: 180,
  marketplace: 180,
  medicare_part_d: 65,
  medicaid_managed_care: 60,
  medicaid_fee_for_service: null,
  tricare: 90,
  fehb: 180,
  other: 180,
};

export const getDefaultWindowDays = (planType: PlanType): number | null =>
  defaultWindowDays[planType];

export const calculateDeadline = (denialDate: CalendarDate, windowDays: number): CalendarDate => {
  if (
    !Number.isInteger(windowDays) ||
    windowDays < MIN_WINDOW_DAYS ||
    windowDays > MAX_WINDOW_DAYS
  ) {
    throw new RangeError(
      `windowDays must be ${MIN_WINDOW_DAYS} to ${MAX_WINDOW_DAYS}, received ${windowDays}`,
    );
  }
  return addCalendarDays(denialDate, windowDays);
};

/** Returns the date by which the current level must be filed, or null if nothing awaits filing. */
export const getFilingDeadline = ({
  status,
  deadline,
  escalation,
}: Appeal): CalendarDate | null => {
  if (status === 'draft' || status === 'ready') {
    return deadline;
  }
  return status === 'escalated' && escalation?.submittedAt === null ? escalation.deadline : null;
};
