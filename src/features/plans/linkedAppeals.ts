import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import type { DialogOptions } from '../../shared/ui/overlay/Dialog';
import { type Appeal, isAppealOpen } from '../appeals/appeal';
import { buildSnapshotDialog } from '../appeals/snapshotDialog';
import { selectAppeals, selectPlansById } from '../store/selectors';
import type { RootState } from '../store/store';
import { isSnapshotOfPlan, type Plan } from './plan';

const selectOpenPlanAppeals = (state: RootState, planId: string): Appeal[] =>
  selectAppeals(state).filter(appeal => appeal.planId === planId && isAppealOpen(appeal));

/** The open appeals that match the stored plan, but not the insurer or memberId of `editedPlan`. */
const selectDivergingAppeals = (state: RootState, editedPlan: Plan): Appeal[] => {
  const storedPlan = selectPlansById(state).get(editedPlan.id) ?? editedPlan;
  return selectOpenPlanAppeals(state, editedPlan.id).filter(
    ({ planSnapshot }) =>
      isSnapshotOfPlan(planSnapshot, storedPlan) && !isSnapshotOfPlan(planSnapshot, editedPlan),
  );
};

/** The appeals whose snapshot a save of `editedPlan` replaces. */
export const selectAppealsToRefresh = (
  state: RootState,
  editedPlan: Plan,
  shouldUpdateAppeals: boolean,
): Appeal[] => [
  ...selectOpenPlanAppeals(state, editedPlan.id).filter(({ planSnapshot }) =>
    isSnapshotOfPlan(planSnapshot, editedPlan),
  ),
  ...(shouldUpdateAppeals ? selectDivergingAppeals(state, editedPlan) : []),
];

/** The question to ask before saving `editedPlan`, or null if no appeal would diverge from it. */
export const buildPlanSnapshotDialog = (state: RootState, editedPlan: Plan): DialogOptions | null =>
  buildSnapshotDialog(selectDivergingAppeals(state, editedPlan), ({ planSnapshot }, count) =>
    t('plans.snapshotMessage', {
      count,
      plan: joinDetails(planSnapshot.insurer, planSnapshot.memberId),
    }),
  );
