import { isAppealOpen } from '../appeals/appeal';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectAppeals, selectPlansById } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { createPlan } from './createPlan';
import { createPlanSnapshot, type Plan } from './plan';
import type { PlanFields } from './planForm';
import { buildWindowUpdates } from './planTypeChange';

const LINKED_TABLES = ['prescriptions', 'payments', 'appeals'] as const;

/**
 * Inserts or updates `plan`, and refreshes the snapshot that its open appeals read.
 * `shouldUpdateWindows` gives its unsent appeals the default window of a changed `planType`.
 */
export const savePlan = (plan: Plan, { shouldUpdateWindows = false } = {}): AppThunk =>
  commitChanges((state): Change[] => {
    const { id, ...fields } = plan;
    if (!selectPlansById(state).has(id)) {
      return [{ type: 'insert', table: 'plans', row: plan }];
    }
    const openAppeals = selectAppeals(state).filter(
      appeal => appeal.planId === id && isAppealOpen(appeal),
    );
    return [
      { type: 'update', table: 'plans', ids: [id], fields },
      {
        type: 'update',
        table: 'appeals',
        ids: openAppeals.map(appeal => appeal.id),
        fields: { planSnapshot: createPlanSnapshot(plan) },
      },
      ...(shouldUpdateWindows ? buildWindowUpdates(state, plan) : []),
    ];
  });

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
