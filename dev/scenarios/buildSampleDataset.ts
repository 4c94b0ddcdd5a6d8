import type { Appeal } from '../../src/features/appeals/appeal';
import type { Dataset } from '../../src/features/database/tables';
import { createPlanSnapshot } from '../../src/features/plans/plan';
import type { Prescription } from '../../src/features/prescriptions/prescription';
import { addCalendarDays, type CalendarDate, getCalendarYear } from '../../src/shared/calendarDate';
import { createId } from '../../src/shared/createId';
import { buildAppealHistory, toTimestamp } from './buildAppealHistory';
import {
  buildAppeal,
  buildDataset,
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildPrescription,
} from './buildRows';
import { buildScenarioLetter } from './buildScenarioLetter';

/** One invented patient over 14 months, dated relative to `today`. */
export const buildSampleDataset = (today: CalendarDate): Dataset => {
  const getPastDate = (dayCount: number) => addCalendarDays(today, -dayCount);

  const plan = buildPlan({
    planName: 'Choice PPO',
    groupNumber: '77120',
    phone: '800-555-0134',
    appealsAddress: 'PO Box 4410\nPortland, OR 97208',
    appealsFax: '800-555-0178',
    formularyTier: 'Tier 3',
    deductibleCents: 150_000,
    oopMaxCents: 600_000,
    planYearStart: `${getCalendarYear(today) - 1}-01-01`,
  });
  const planId = plan.id;

  const saxenda = buildPrescription({
    planId,
    drugName: 'Saxenda',
    rxcui: '1598264',
    strength: '3 mg',
    frequency: 'daily',
    startDate: getPastDate(425),
    endDate: getPastDate(290),
  });
  const wegovy = buildPrescription({
    planId,
    drugName: 'Wegovy',
    rxcui: '2553502',
    strength: '1 mg',
    startDate: getPastDate(285),
    endDate: getPastDate(120),
  });
  const zepbound = buildPrescription({ planId, rxcui: '2669702', startDate: getPastDate(175) });

  const buildFills = (
    prescription: Prescription,
    fills: [daysAgo: number, amountCents: number, savingsCardUsed?: boolean][],
  ) =>
    fills.map(([daysAgo, amountCents, savingsCardUsed = false]) =>
      buildPayment({
        prescriptionId: prescription.id,
        planId,
        strength: prescription.strength,
        fillDate: getPastDate(daysAgo),
        amountCents,
        savingsCardUsed,
        daysSupply: prescription.frequency === 'daily' ? 30 : 28,
        pharmacy: prescription === zepbound ? 'Alder Street Pharmacy' : 'Corner Drug',
        createdAt: toTimestamp(getPastDate(daysAgo)),
      }),
    );

  const buildHistory = (
    prescription: Prescription,
    startDaysAgo: number,
    overrides: Partial<Appeal>,
  ) =>
    buildAppealHistory(
      buildAppeal({
        prescriptionId: prescription.id,
        drugNameSnapshot: prescription.drugName,
        strengthSnapshot: prescription.strength,
        planId,
        planSnapshot: createPlanSnapshot(plan),
        ...overrides,
      }),
      getPastDate(startDaysAgo),
    );

  const approvedHistory = buildHistory(wegovy, 300, {
    status: 'approved',
    denialDate: getPastDate(305),
    referenceNo: 'PA-31208',
    denialReason: 'not_medically_necessary',
    denialReasonText: 'The records sent do not show that this drug is medically necessary.',
  });
  const underReviewHistory = buildHistory(wegovy, 20, {
    status: 'under_review',
    denialDate: getPastDate(135),
    referenceNo: 'PA-41952',
    denialReason: 'quantity_limit',
    denialReasonText: 'This strength is limited to one fill in 180 days.',
  });
  const readyHistory = buildHistory(zepbound, 5, {
    status: 'ready',
    denialDate: getPastDate(172),
    denialReasonText: 'You must try two preferred drugs first.',
  });
  const histories = [approvedHistory, underReviewHistory, readyHistory];
  const underReviewAppealId = underReviewHistory.appeal.id;

  return buildDataset({
    plans: [plan],
    prescriptions: [saxenda, wegovy, zepbound],
    payments: [
      ...buildFills(saxenda, [
        [420, 18_500],
        [390, 18_500],
        [360, 31_000],
        [330, 31_000],
      ]),
      ...buildFills(wegovy, [
        [283, 22_500],
        [255, 22_500],
        [227, 9000, true],
        [199, 9000, true],
        [171, 9000, true],
        [143, 22_500],
      ]),
      ...buildFills(zepbound, [
        [115, 34_900, true],
        [87, 34_900, true],
        [59, 49_900],
        [32, 44_900, true],
        [6, 49_900],
      ]),
    ],
    appeals: histories.map(({ appeal }) => appeal),
    statusChanges: histories.flatMap(({ statusChanges }) => statusChanges),
    letterVersions: histories.map(({ appeal }) => buildScenarioLetter(appeal)),
    callLogs: [
      {
        id: createId(),
        appealId: underReviewAppealId,
        callDate: getPastDate(9),
        contactName: 'Denise, member services',
        referenceNo: 'C-88213',
        summary: 'The fax arrived and is with a pharmacist for review.',
        createdAt: toTimestamp(getPastDate(9)),
      },
    ],
    followUps: [
      buildFollowUp({
        appealId: underReviewAppealId,
        dueDate: getPastDate(2),
        title: 'Call the plan for a status',
      }),
      buildFollowUp({
        appealId: underReviewAppealId,
        dueDate: addCalendarDays(today, 16),
        title: 'Plan’s answer expected',
      }),
    ],
    settings: { hasRequestedPermission: true, lastBackupAt: toTimestamp(getPastDate(12)) },
  });
};
