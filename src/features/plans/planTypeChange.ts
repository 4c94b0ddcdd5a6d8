import { formatDate } from '../../shared/calendarDate';
import { compareStrings } from '../../shared/collections';
import { t } from '../../shared/i18n/translate';
import type { DialogOptions } from '../../shared/ui/overlay/Dialog';
import { type Appeal, isAppealUnsent } from '../appeals/appeal';
import { buildDenialWindowUpdate } from '../appeals/appealChanges';
import { calculateDeadline, getDefaultWindowDays } from '../appeals/deadline';
import type { Change } from '../database/change';
import { selectAppeals, selectPlansById, selectToday } from '../store/selectors';
import type { RootState } from '../store/store';
import type { Plan } from './plan';

/** If `plan` changes the stored type, returns its unsent appeals that lack the new default window. */
const selectAffectedAppeals = (state: RootState, { id, planType }: Plan): Appeal[] => {
  if (selectPlansById(state).get(id)?.planType === planType) {
    return [];
  }
  const windowDays = getDefaultWindowDays(planType);
  return selectAppeals(state).filter(
    appeal =>
      appeal.planId === id && isAppealUnsent(appeal) && appeal.appealWindowDays !== windowDays,
  );
};

export const buildWindowUpdates = (state: RootState, plan: Plan): Change[] => {
  const appealWindowDays = getDefaultWindowDays(plan.planType);
  if (appealWindowDays === null) {
    return [];
  }
  return selectAffectedAppeals(state, plan).flatMap(appeal =>
    buildDenialWindowUpdate(appeal, { appealWindowDays }),
  );
};

/**
 * The question to ask before saving `plan`, or null if no appeal is affected. Confirming applies
 * the default window, if the type has one; the alternative keeps the current windows.
 */
export const buildTypeChangeDialog = (state: RootState, plan: Plan): DialogOptions | null => {
  const appeals = selectAffectedAppeals(state, plan);
  const [earliestAppeal] = appeals.sort((left, right) =>
    compareStrings(left.denialDate, right.denialDate),
  );
  if (!earliestAppeal) {
    return null;
  }
  const count = appeals.length;
  const windowDays = getDefaultWindowDays(plan.planType);
  if (windowDays === null) {
    return {
      title: t('plans.windows.noDefaultTitle', { count }),
      message: t('plans.windows.noDefault', { count }),
      confirmLabel: t('plans.windows.savePlan'),
    };
  }
  const newDeadline = calculateDeadline(earliestAppeal.denialDate, windowDays);
  return {
    title: t('plans.windows.title', { count }),
    message: t('plans.windows.message', {
      count,
      windowDays,
      oldDeadline: formatDate(earliestAppeal.deadline),
      newDeadline:
        newDeadline < selectToday(state)
          ? t('plans.windows.passedDate', { date: formatDate(newDeadline) })
          : formatDate(newDeadline),
    }),
    confirmLabel: t('plans.windows.update'),
    alternativeLabel: t('plans.windows.keep', { count }),
  };
};
