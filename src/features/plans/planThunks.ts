import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectPlansById } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { createPlan } from './createPlan';
import { selectAppealsToRefresh } from './linkedAppeals';
import { createPlanSnapshot, type Plan } from './plan';
import type { PlanFields } from './planForm';
import { buildWindowUpdates } from './planTypeChange';

const LINKED_TABLES = ['prescriptions', 'payments', 'appeals'] as const;

type SavePlanOptions = {
  /** Also copies a changed insurer or memberId to the plan's open appeals. */
  shouldUpdateAppeals?: boolean;
  /** Gives the refreshed, unsent appeals the suggested window of a changed `planType`. */
  shouldUpdateWindows?: boolean;
};

/** Inserts or updates `plan`, and refreshes the snapshot of the open appeals that match it. */
export const buildPlanSave = (
  state: RootState,
  plan: Plan,
  { shouldUpdateAppeals = false, shouldUpdateWindows = false }: SavePlanOptions = {},
): Change[] => {
  const { id, ...fields } = plan;
  if (!selectPlansById(state).has(id)) {
    return [{ type: 'insert', table: 'plans', row: plan }];
  }
  const appeals = selectAppealsToRefresh(state, plan, shouldUpdateAppeals);
  return [
    { type: 'update', table: 'plans', ids: [id], fields },
    {
      type: 'update',
      table: 'appeals',
      ids: appeals.map(appeal => appeal.id),
      fields: { planSnapshot: createPlanSnapshot(plan) },
    },
    ...(shouldUpdateWindows ? buildWindowUpdates(appeals, plan.planType) : []),
  ];
};

export const savePlan = (plan: Plan, options?: SavePlanOptions): AppThunk =>
  commitChanges(state => buildPlanSave(state, plan, options));

/** Resolves to the id of the new plan. */
export const addPlan =
  (fields: PlanFields): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { clock }) => {
    const plan = createPlan(fields, clock.now());
    await dispatch(savePlan(plan));
    return plan.id;
  };

/** Deletes the plan and clears every link to it. Its appeals keep their snapshot. */
export const deletePlan = (planId: string): AppThunk =>
  commitChanges(({ records }) => [
    ...LINKED_TABLES.map((table): Change => ({
      type: 'update',
      table,
      ids: records[table].filter(row => row.planId === planId).map(row => row.id),
      fields: { planId: null },
    })),
    { type: 'delete', table: 'plans', ids: [planId] },
  ]);
