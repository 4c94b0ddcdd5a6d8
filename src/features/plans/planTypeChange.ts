import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { compareStrings } from '../../shared/collections';
import { t } from '../../shared/i18n/translate';
import type { DialogOptions } from '../../shared/ui/overlay/Dialog';
import { type Appeal, isAppealUnsent } from '../appeals/appeal';
import { buildDenialWindowUpdate } from '../appeals/appealChanges';
import { calculateDeadline, getSuggestedWindowDays } from '../appeals/deadline';
import type { Change } from '../database/change';
import { selectToday } from '../store/selectors';
import type { RootState } from '../store/store';
import { selectAppealsToRefresh } from './linkedAppeals';
import type { Plan, PlanType } from './plan';

type WindowChange = { appeal: Appeal; windowDays: number; deadline: CalendarDate };

const getWindowDays = ({ level, denialDate }: Appeal, planType: PlanType): number | null =>
  getSuggestedWindowDays(planType, level, denialDate);

/** Returns the unsent appeals whose type changes to `planType` and that lack its suggested window. */
const findAffectedAppeals = (appeals: Appeal[], planType: PlanType): Appeal[] =>
  appeals.filter(
    appeal =>
      isAppealUnsent(appeal) &&
      appeal.planSnapshot.planType !== planType &&
      appeal.appealWindowDays !== getWindowDays(appeal, planType),
  );

/** Omits the appeals whose level has no suggested window under `planType`. */
const listWindowChanges = (appeals: Appeal[], planType: PlanType): WindowChange[] =>
  findAffectedAppeals(appeals, planType).flatMap(appeal => {
    const windowDays = getWindowDays(appeal, planType);
    return windowDays === null
      ? []
      : { appeal, windowDays, deadline: calculateDeadline(appeal.denialDate, windowDays) };
  });

export const buildWindowUpdates = (appeals: Appeal[], planType: PlanType): Change[] =>
  listWindowChanges(appeals, planType).flatMap(({ appeal, windowDays }) =>
    buildDenialWindowUpdate(appeal, { appealWindowDays: windowDays }),
  );

const buildNoDefaultDialog = (count: number): DialogOptions => ({
  title: t('plans.windows.noDefaultTitle', { count }),
  message: t('plans.windows.noDefault', { count }),
  confirmLabel: t('plans.windows.savePlan'),
});

/**
 * The question to ask before saving `plan`, or null if no appeal is affected. Confirming applies
 * the suggested windows, where they exist; the alternative keeps the current windows.
 */
export const buildTypeChangeDialog = (
  state: RootState,
  plan: Plan,
  shouldUpdateAppeals = false,
): DialogOptions | null => {
  const appeals = selectAppealsToRefresh(state, plan, shouldUpdateAppeals);
  const windowChanges = listWindowChanges(appeals, plan.planType);
  const [earliestChange] = windowChanges.sort((left, right) =>
    compareStrings(left.deadline, right.deadline),
  );
  if (!earliestChange) {
    const affectedCount = findAffectedAppeals(appeals, plan.planType).length;
    return affectedCount > 0 ? buildNoDefaultDialog(affectedCount) : null;
  }
  const count = windowChanges.length;
  const { appeal, windowDays, deadline: newDeadline } = earliestChange;
  return {
    title: t('plans.windows.title', { count }),
    message: t('plans.windows.message', {
      count,
      windowDays,
      oldDeadline: formatDate(appeal.deadline),
      newDeadline:
        newDeadline < selectToday(state)
          ? t('plans.windows.passedDate', { date: formatDate(newDeadline) })
          : formatDate(newDeadline),
    }),
    confirmLabel: t('plans.windows.update'),
    alternativeLabel: t('plans.windows.keep', { count }),
  };
};
