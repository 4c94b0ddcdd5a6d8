import {
  buildAppeal,
  buildPayment,
  buildPlan,
  buildPrescription,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { createTestStore } from '../../../test/support/createTestStore';
import { readRecords } from '../database/readDatabase';
import type { AppThunk } from '../store/store';
import { deletePrescription, savePrescription } from './prescriptionThunks';

const prescription = buildPrescription();
const prescriptionId = prescription.id;
const plan = buildPlan({ planYearStart: '2026-01-01' });

const readRecordsAfter = async (thunk: AppThunk, dataset: DatasetOverrides) => {
  const { store, services } = await createTestStore({
    dataset: { plans: [plan], prescriptions: [prescription], ...dataset },
  });
  await store.dispatch(thunk);
  return readRecords(services.database);
};

describe('savePrescription', () => {
  it.each([
    ['draft', 'Mounjaro', '7.5 mg'],
    ['ready', 'Mounjaro', '7.5 mg'],
    ['submitted', 'Zepbound', '5 mg'],
  ] as const)(
    'leaves a %s appeal with the snapshot %s %s',
    async (status, drugNameSnapshot, strengthSnapshot) => {
      const { appeals } = await readRecordsAfter(
        savePrescription(
          { ...prescription, drugName: 'Mounjaro', strength: '7.5 mg' },
          { shouldUpdateAppeals: true },
        ),
        { appeals: [buildAppeal({ prescriptionId, status })] },
      );
      expect(appeals).toMatchObject([{ drugNameSnapshot, strengthSnapshot }]);
    },
  );

  it.each([
    ['2026-01-01', plan.id],
    ['2025-12-31', null],
  ])(
    'links a payment of %s to the first plan only from planYearStart on',
    async (fillDate, planId) => {
      const { payments } = await readRecordsAfter(
        savePrescription({ ...prescription, planId: plan.id }),
        {
          payments: [buildPayment({ prescriptionId, fillDate })],
        },
      );
      expect(payments).toMatchObject([{ planId }]);
    },
  );

  it('keeps the snapshot when strength changes without shouldUpdateAppeals', async () => {
    const { appeals } = await readRecordsAfter(
      savePrescription({ ...prescription, strength: '7.5 mg' }),
      { appeals: [buildAppeal({ prescriptionId })] },
    );
    expect(appeals).toMatchObject([{ strengthSnapshot: '5 mg' }]);
  });

  it('fills a blank strengthSnapshot without shouldUpdateAppeals', async () => {
    const { appeals } = await readRecordsAfter(savePrescription(prescription), {
      appeals: [buildAppeal({ prescriptionId, strengthSnapshot: '' })],
    });
    expect(appeals).toMatchObject([{ strengthSnapshot: '5 mg' }]);
  });

  it('links no payment when shouldLinkPayments is false', async () => {
    const { payments } = await readRecordsAfter(
      savePrescription({ ...prescription, planId: plan.id }, { shouldLinkPayments: false }),
      { payments: [buildPayment({ prescriptionId, fillDate: '2026-06-01' })] },
    );
    expect(payments).toMatchObject([{ planId: null }]);
  });

  it('leaves every payment unchanged when one plan replaces another', async () => {
    const newPlan = buildPlan();
    const storedPayments = [plan.id, null].map(planId =>
      buildPayment({ prescriptionId, planId, fillDate: '2026-06-01' }),
    );
    const { payments } = await readRecordsAfter(
      savePrescription({ ...prescription, planId: newPlan.id }),
      {
        plans: [plan, newPlan],
        prescriptions: [{ ...prescription, planId: plan.id }],
        payments: storedPayments,
      },
    );
    expect(payments).toEqual(storedPayments);
  });
});

describe('deletePrescription', () => {
  const otherPrescription = buildPrescription();
  const otherPayment = buildPayment({ prescriptionId: otherPrescription.id });
  const dataset = {
    prescriptions: [prescription, otherPrescription],
    payments: [otherPayment, ...Array.from({ length: 3 }, () => buildPayment({ prescriptionId }))],
    appeals: [buildAppeal({ prescriptionId })],
  };

  it.each(['ON', 'OFF'])(
    'deletes only its own payments with foreign_keys %s',
    async pragmaValue => {
      const { store, services } = await createTestStore({ dataset });
      await services.database.query(`PRAGMA foreign_keys = ${pragmaValue}`, []);

      await store.dispatch(deletePrescription(prescriptionId));

      expect(await readRecords(services.database)).toMatchObject({
        prescriptions: [otherPrescription],
        payments: [otherPayment],
      });
    },
  );

  it('unlinks its appeal and keeps drugNameSnapshot', async () => {
    const { appeals } = await readRecordsAfter(deletePrescription(prescriptionId), dataset);
    expect(appeals).toMatchObject([{ prescriptionId: null, drugNameSnapshot: 'Zepbound' }]);
  });

  it('keeps the payments when the last statement fails', async () => {
    const { store, services } = await createTestStore({ dataset });
    const recordsBefore = await readRecords(services.database);
    await services.database.query(
      "CREATE TRIGGER failDelete BEFORE DELETE ON prescriptions BEGIN SELECT RAISE(ABORT, 'injected'); END",
      [],
    );

    await expect(store.dispatch(deletePrescription(prescriptionId))).rejects.toThrow('injected');

    expect(await readRecords(services.database)).toEqual(recordsBefore);
  });
});
