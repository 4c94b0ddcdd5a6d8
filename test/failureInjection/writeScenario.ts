import { buildAppeal, buildLetterVersion, buildPayment } from '../../dev/scenarios/buildRows';
import { buildAppealHistory } from '../../dev/scenarios/buildAppealHistory';
import type { AppealStatus } from '../../src/features/appeals/appeal';
import type { Dataset } from '../../src/features/database/tables';
import { buildFullDataset } from '../support/buildFullDataset';

const baseDataset = buildFullDataset('Linked row');

export const plan = baseDataset.plans[0]!;
export const prescription = baseDataset.prescriptions[0]!;
export const payment = baseDataset.payments[0]!;
export const callLog = baseDataset.callLogs[0]!;
export const followUp = baseDataset.followUps[0]!;
export const wizardDraft = baseDataset.wizardDrafts[0]!;
/** Has a status change, a call, a follow-up, a letter version and a letter draft. */
export const readyAppeal = baseDataset.appeals[0]!;
export const letterVersion = baseDataset.letterVersions[0]!;

const buildHistory = (status: AppealStatus) =>
  buildAppealHistory(
    buildAppeal({ status, planId: plan.id, prescriptionId: prescription.id }),
    '2026-12-02',
  );

const histories = [buildHistory('draft'), buildHistory('denied'), buildHistory('escalated')];
export const [draftAppeal, deniedAppeal, escalatedAppeal] = histories.map(({ appeal }) => appeal);

export const writeScenario: Dataset = {
  ...baseDataset,
  payments: [payment, buildPayment({ prescriptionId: prescription.id })],
  appeals: [readyAppeal, ...histories.map(({ appeal }) => appeal)],
  statusChanges: [
    ...baseDataset.statusChanges,
    ...histories.flatMap(({ statusChanges }) => statusChanges),
  ],
  letterVersions: [letterVersion, buildLetterVersion({ appealId: draftAppeal.id })],
};
