import { type CalendarDate, getCalendarYear, toCalendarDate } from '../../shared/calendarDate';
import { createId } from '../../shared/createId';
import type { Plan } from './plan';

export const getDefaultPlanYearStart = (today: CalendarDate): CalendarDate =>
  `${getCalendarYear(today)}-01-01`;

export const createPlan = (
  fields: Pick<Plan, 'insurer' | 'planType'> & Partial<Plan>,
  now: Date,
): Plan => ({
  id: createId(),
  planName: '',
  memberId: '',
  groupNumber: null,
  phone: '',
  appealsAddress: '',
  appealsFax: '',
  formularyTier: '',
  deductibleCents: null,
  oopMaxCents: null,
  planYearStart: getDefaultPlanYearStart(toCalendarDate(now)),
  notes: '',
  createdAt: now.toISOString(),
  ...fields,
});
