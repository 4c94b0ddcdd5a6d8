import { APPEAL_STATUSES } from '../../src/features/appeals/appeal';
import type { Dataset } from '../../src/features/database/tables';
import { createPlanSnapshot } from '../../src/features/plans/plan';
import { addCalendarDays, type CalendarDate } from '../../src/shared/calendarDate';
import { MAX_AMOUNT_CENTS } from '../../src/shared/money';
import { MAX_LINE_LENGTH } from '../../src/shared/text';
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

const padToLineLimit = (text: string) => text.padEnd(MAX_LINE_LENGTH, ` ${text}`).trim();

/** The longest text, the largest amounts, an overdue backup, and one appeal in every status. */
export const buildExtremeDataset = (today: CalendarDate): Dataset => {
  const plan = buildPlan({
    insurer: padToLineLimit('Consolidated Intermountain Health Cooperative'),
    memberId: 'W'.repeat(60),
    phone: '800-555-0134',
    deductibleCents: MAX_AMOUNT_CENTS,
    oopMaxCents: MAX_AMOUNT_CENTS,
  });
  const prescription = buildPrescription({
    drugName: padToLineLimit('Compounded semaglutide with cyanocobalamin'),
    strength: '100 units/3.6 mg per mL',
    prescriber: padToLineLimit('Dr. Wolfeschlegelsteinhausen'),
    planId: plan.id,
    approvedThrough: addCalendarDays(today, 20),
  });
  const denialDate = addCalendarDays(today, -190);
  const histories = APPEAL_STATUSES.map(status =>
    buildAppealHistory(
      buildAppeal({
        status,
        denialDate,
        prescriptionId: prescription.id,
        drugNameSnapshot: prescription.drugName,
        planId: plan.id,
        planSnapshot: createPlanSnapshot(plan),
        referenceNo: '8'.repeat(60),
        denialReasonText: padToLineLimit('The request does not meet the criteria.').repeat(3),
      }),
      addCalendarDays(today, -30),
    ),
  );
  const appeals = histories.map(({ appeal }) => appeal);

  return buildDataset({
    plans: [plan],
    prescriptions: [prescription],
    payments: [0, 1, 45].map(daysAgo =>
      buildPayment({
        prescriptionId: prescription.id,
        planId: plan.id,
        fillDate: addCalendarDays(today, -daysAgo),
        amountCents: daysAgo === 45 ? 1 : MAX_AMOUNT_CENTS,
        pharmacy: padToLineLimit('Northwestern Specialty Mail Order Pharmacy'),
      }),
    ),
    appeals,
    statusChanges: histories.flatMap(({ statusChanges }) => statusChanges),
    letterVersions: appeals
      .filter(({ status }) => status !== 'draft')
      .map(appeal => buildScenarioLetter(appeal)),
    followUps: [
      buildFollowUp({
        dueDate: addCalendarDays(today, -400),
        title: padToLineLimit('Ask for a new authorization'),
      }),
    ],
    settings: { hasRequestedPermission: true, firstChangeSinceBackupAt: toTimestamp(denialDate) },
  });
};
