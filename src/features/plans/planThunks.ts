import { isAppealOpen } from '../appeals/appeal';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectAppeals, selectPlansById } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { createPlanSnapshot, type Plan } from './plan';

/** Inserts or updates `plan`, and refreshes the snapshot that its open appeals read. */
export const savePlan = (plan: Plan): AppThunk =>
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
    ];
  });
