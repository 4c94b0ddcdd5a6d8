import { buildAppealHistory } from '../../dev/scenarios/buildAppealHistory';
import {
  buildAppeal,
  buildLetterVersion,
  buildPlan,
  buildPrescription,
  type DatasetOverrides,
} from '../../dev/scenarios/buildRows';
import { buildScenarioLetter } from '../../dev/scenarios/buildScenarioLetter';
import type { Appeal } from '../../src/features/appeals/appeal';
import { selectRequiredAppeal } from '../../src/features/appeals/appealSelectors';
import { createPlanSnapshot, type PlanType } from '../../src/features/plans/plan';
import type { Prescription } from '../../src/features/prescriptions/prescription';
import { createTestStore } from './createTestStore';

export const APPEAL_ID = 'appeal-1';

export type AppealFixture = Partial<Appeal> & {
  planType?: PlanType;
  /** Null stands for a deleted prescription. */
  prescription?: Partial<Prescription> | null;
};

/**
 * One appeal, denied on 2026-12-01 and created on 2026-12-02, with the history that leads to its
 * status: ready on 12-05, submitted on 12-08, denied on 12-11 and escalated on 12-14.
 */
export const buildAppealDataset = ({
  planType = 'employer',
  prescription: prescriptionOverrides = {},
  ...overrides
}: AppealFixture) => {
  const prescription = prescriptionOverrides && buildPrescription(prescriptionOverrides);
  const { appeal, statusChanges } = buildAppealHistory(
    buildAppeal({
      id: APPEAL_ID,
      prescriptionId: prescription?.id ?? null,
      planSnapshot: createPlanSnapshot(buildPlan({ planType, phone: '800-555-0134' })),
      ...overrides,
    }),
    '2026-12-02',
  );
  const { inputHash } = buildScenarioLetter(appeal);
  return {
    prescriptions: prescription ? [prescription] : [],
    appeals: [appeal],
    statusChanges,
    letterVersions:
      appeal.status === 'draft' ? [] : [buildLetterVersion({ appealId: APPEAL_ID, inputHash })],
  };
};

export const createAppealStore = async (fixture: AppealFixture, tables: DatasetOverrides = {}) => {
  const { store, services } = await createTestStore({
    dataset: { ...buildAppealDataset(fixture), ...tables },
  });
  return {
    store,
    services,
    getAppeal: () => selectRequiredAppeal(store.getState(), APPEAL_ID),
    getRecords: () => store.getState().records,
  };
};
