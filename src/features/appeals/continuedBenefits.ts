import { addCalendarDays, type CalendarDate } from '../../shared/calendarDate';
import type { Change } from '../database/change';
import type { FollowUp } from '../deadlines/followUp';
import { selectFollowUps } from '../store/selectors';
import type { RootState } from '../store/store';
import type { Appeal } from './appeal';

/** Medicaid allows at least this long after the notice to ask for continued benefits. */
export const CONTINUED_BENEFITS_DAYS = 10;

export const calculateBenefitsDate = (denialDate: CalendarDate): CalendarDate =>
  addCalendarDays(denialDate, CONTINUED_BENEFITS_DAYS);

export const selectBenefitsFollowUp = (state: RootState, appeal: Appeal): FollowUp | undefined =>
  selectFollowUps(state).find(({ id }) => id === appeal.benefitsFollowUpId);

/** Moves `followUp` with a corrected `denialDate`, unless the user chose its dueDate. */
export const buildBenefitsDateUpdate = (
  appeal: Appeal,
  followUp: FollowUp | undefined,
  denialDate: CalendarDate,
): Change[] => {
  if (followUp?.dueDate !== calculateBenefitsDate(appeal.denialDate)) {
    return [];
  }
  const fields = { dueDate: calculateBenefitsDate(denialDate) };
  return [{ type: 'update', table: 'followUps', ids: [followUp.id], fields }];
};
