import { type CalendarDate, countDaysBetween } from '../../shared/calendarDate';
import { APPEAL_LEVELS, type AppealLevel } from '../appeals/appeal';
import { calculateNextLevelDeadline, getDefaultWindowDays } from '../appeals/deadline';
import type { PlanType } from '../plans/plan';

/** Medicaid allows at least this long after the notice to ask for continued benefits. */
export const CONTINUED_BENEFITS_DAYS = 10;

export const isMedicaid = (planType: PlanType | null): boolean =>
  planType === 'medicaid_managed_care' || planType === 'medicaid_fee_for_service';

/** Returns the levels at which a member of `planType` can file, the starting level first. */
export const getAvailableLevels = (
  planType: PlanType | null,
): readonly [AppealLevel, ...AppealLevel[]] => {
  switch (planType) {
    case 'medicaid_fee_for_service':
      return ['hearing'];
    case 'employer':
    case 'marketplace':
    case 'fehb':
      return ['first_appeal', 'second_appeal', 'external_review'];
    default:
      return APPEAL_LEVELS;
  }
};

/** Returns null when only the notice can tell the window. */
export const getSuggestedWindowDays = (
  planType: PlanType,
  level: AppealLevel,
  denialDate: CalendarDate,
): number | null => {
  if (level === 'first_appeal') {
    return getDefaultWindowDays(planType);
  }
  const deadline = calculateNextLevelDeadline(planType, level, denialDate);
  return deadline === null ? null : countDaysBetween(denialDate, deadline);
};
