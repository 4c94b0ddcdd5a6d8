import {
  buildAppeal,
  buildDataset,
  buildFollowUp,
  buildLetterVersion,
  buildPayment,
  buildPlan,
  buildPrescription,
  buildStatusChange,
} from '../../dev/scenarios/buildRows';
import { EMPTY_ANSWERS } from '../../src/features/appeals/answers';
import type { Dataset } from '../../src/features/database/tables';
import { createId } from '../../src/shared/createId';

/** One linked row in every table, each of which contains `text`. */
export const buildFullDataset = (text = 'Zoë’s “note” #3 <&> 💊'): Dataset => {
  const plan = buildPlan({ insurer: text, notes: text, deductibleCents: 50_000 });
  const planId = plan.id;
  const prescription = buildPrescription({ planId, drugName: text });
  const prescriptionId = prescription.id;
  const answers = { ...EMPTY_ANSWERS, diagnosis: text, followOnAnswers: { question: text } };
  const appeal = buildAppeal({ planId, prescriptionId, status: 'ready', answers });
  const appealId = appeal.id;
  return buildDataset({
    plans: [plan],
    prescriptions: [prescription],
    payments: [buildPayment({ planId, prescriptionId, note: text, savingsCardUsed: true })],
    appeals: [appeal],
    statusChanges: [buildStatusChange({ appealId, from: 'draft', to: 'ready', note: text })],
    callLogs: [
      {
        id: createId(),
        appealId,
        callDate: '2026-12-10',
        contactName: text,
        referenceNo: '',
        summary: text,
        createdAt: appeal.createdAt,
      },
    ],
    followUps: [buildFollowUp({ appealId, dueDate: '2027-01-20', title: text })],
    letterVersions: [buildLetterVersion({ appealId, body: text })],
    letterDrafts: [
      {
        id: createId(),
        appealId,
        level: 'first_appeal',
        body: text,
        inputHash: '',
        isEdited: true,
      },
    ],
    wizardDrafts: [
      {
        id: createId(),
        appealId: null,
        questionId: 'prescription',
        fieldValues: { drugName: text },
      },
    ],
    settings: { hasRequestedPermission: true },
  });
};
