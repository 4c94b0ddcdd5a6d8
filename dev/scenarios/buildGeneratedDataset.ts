import { APPEAL_STATUSES, DENIAL_REASONS } from '../../src/features/appeals/appeal';
import type { Dataset } from '../../src/features/database/tables';
import { createPlanSnapshot } from '../../src/features/plans/plan';
import { addCalendarDays, type CalendarDate } from '../../src/shared/calendarDate';
import { buildAppealHistory } from './buildAppealHistory';
import {
  buildAppeal,
  buildDataset,
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildPrescription,
} from './buildRows';
import { buildScenarioLetter } from './buildScenarioLetter';

const DRUG_NAMES = [
  'Zepbound',
  'Wegovy',
  'Ozempic',
  'Mounjaro',
  'Saxenda',
  'Trulicity',
  'Rybelsus',
];
const STRENGTHS = ['0.5 mg', '1 mg', '2.5 mg', '5 mg', '10 mg'];
const PHARMACIES = ['Corner Drug', 'Alder Street Pharmacy', 'Farmacia San José', null];
const HISTORY_DAYS = 5 * 365;

const createList = <Item>(length: number, createItem: (index: number) => Item): Item[] =>
  Array.from({ length }, (_, index) => createItem(index));

/** At `scale` 1: 20 prescriptions, 600 payments, 50 appeals and 150 letters over five years. */
export const buildGeneratedDataset = (
  today: CalendarDate,
  scale: number,
  seed: number,
): Dataset => {
  // A Park-Miller generator, so that one `seed` always yields the same values.
  let randomState = seed;
  const getRandomInteger = (limit: number) =>
    (randomState = (randomState * 48_271) % 2_147_483_647) % limit;
  const pickItem = <Item>(items: readonly Item[]) => items[getRandomInteger(items.length)] as Item;
  const pickDate = (minDaysAgo: number, maxDaysAgo: number) =>
    addCalendarDays(today, -minDaysAgo - getRandomInteger(maxDaysAgo - minDaysAgo));

  const plans = [
    buildPlan({ deductibleCents: 150_000, oopMaxCents: 600_000 }),
    buildPlan({ insurer: 'Summit Rx', planType: 'marketplace' }),
  ];
  const prescriptions = createList(20 * scale, index =>
    buildPrescription({
      drugName: pickItem(DRUG_NAMES),
      strength: pickItem(STRENGTHS),
      planId: pickItem(plans).id,
      startDate: addCalendarDays(today, -HISTORY_DAYS),
      endDate: index % 4 === 0 ? null : pickDate(1, 60),
    }),
  );
  const payments = createList(600 * scale, () => {
    const { id, planId, strength } = pickItem(prescriptions);
    return buildPayment({
      prescriptionId: id,
      planId,
      strength,
      fillDate: pickDate(0, HISTORY_DAYS),
      amountCents: getRandomInteger(120_000),
      pharmacy: pickItem(PHARMACIES),
      savingsCardUsed: pickItem([true, false]),
    });
  });
  const histories = createList(50 * scale, () => {
    const prescription = pickItem(prescriptions);
    const plan = pickItem(plans);
    const denialDate = pickDate(15, 200);
    const appeal = buildAppeal({
      prescriptionId: prescription.id,
      drugNameSnapshot: prescription.drugName,
      strengthSnapshot: prescription.strength,
      planId: plan.id,
      planSnapshot: createPlanSnapshot(plan),
      denialDate,
      denialReason: pickItem(DENIAL_REASONS),
      denialReasonText: 'The request does not meet the terms of the plan.',
      referenceNo: `PA-${10_000 + getRandomInteger(90_000)}`,
      status: pickItem(APPEAL_STATUSES.filter(status => status !== 'draft')),
    });
    return buildAppealHistory(appeal, denialDate);
  });
  const appeals = histories.map(({ appeal }) => appeal);

  return buildDataset({
    plans,
    prescriptions,
    payments,
    appeals,
    statusChanges: histories.flatMap(({ statusChanges }) => statusChanges),
    letterVersions: appeals.flatMap(appeal =>
      createList(3, index => buildScenarioLetter(appeal, index + 1)),
    ),
    followUps: appeals.map(({ id }) => buildFollowUp({ appealId: id, dueDate: pickDate(-90, 5) })),
    settings: { hasRequestedPermission: true },
  });
};
