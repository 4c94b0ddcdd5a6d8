import {
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildPrescription,
} from '../../dev/scenarios/buildRows';
import { deleteAppeal, updateDenial } from '../../src/features/appeals/appealThunks';
import { addCallLog, deleteCallLog, updateCallLog } from '../../src/features/appeals/callLogThunks';
import {
  approveAppeal,
  denyAppeal,
  escalateAppeal,
  moveAppeal,
  undoLastMove,
} from '../../src/features/appeals/statusThunks';
import { correctSubmission, submitAppeal } from '../../src/features/appeals/submissionThunks';
import { restoreBackup } from '../../src/features/backup/backupThunks';
import { parseBackup } from '../../src/features/backup/parseBackup';
import { readDataset, readRecords } from '../../src/features/database/readDatabase';
import {
  deleteFollowUp,
  saveFollowUp,
  updateFollowUp,
} from '../../src/features/deadlines/followUpThunks';
import {
  regenerateLetter,
  saveLetterDraft,
  toggleEnclosure,
} from '../../src/features/letters/draftThunks';
import { shareLetterVersion } from '../../src/features/letters/shareThunks';
import { saveLetterVersion } from '../../src/features/letters/versionThunks';
import {
  addPayment,
  deletePayment,
  restorePayment,
  updatePayment,
} from '../../src/features/payments/paymentThunks';
import { deletePlan, savePlan } from '../../src/features/plans/planThunks';
import {
  deletePrescription,
  savePrescription,
} from '../../src/features/prescriptions/prescriptionThunks';
import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { updateSettings } from '../../src/features/settings/updateSettings';
import { deleteDraft, saveDraft } from '../../src/features/wizard/draftThunks';
import { toggleEnclosureAnswer } from '../../src/features/wizard/questionThunks';
import { BACKUP_CREATED_AT, buildBackupText } from '../support/backupFiles';
import { buildFullDataset } from '../support/buildFullDataset';
import { countStatements, prepareWrite, type Write } from './prepareWrite';
import {
  callLog,
  deniedAppeal,
  draftAppeal,
  escalatedAppeal,
  followUp,
  letterVersion,
  payment,
  plan,
  prescription,
  readyAppeal,
  wizardDraft,
} from './writeScenario';

const submission = {
  submittedAt: '2027-01-05',
  submitMethod: 'fax',
  confirmationNumber: null,
} as const;
const submitWithFollowUp = submitAppeal(readyAppeal.id, submission, true);
const deny = denyAppeal(readyAppeal.id, { decisionDate: '2027-01-08', note: null });
const approve = approveAppeal(
  readyAppeal.id,
  { approvedThrough: '2027-12-31', authorizationNumber: 'A1' },
  null,
);
const letter = { body: 'Edited letter', inputHash: '', isEdited: true };
const newPayment = buildPayment({ prescriptionId: prescription.id });

/** The last write of each entry is under test; any earlier ones set it up. */
const writesByName: Record<string, Write[]> = {
  'savePlan (insert)': [savePlan(buildPlan())],
  'savePlan (type change)': [
    savePlan({ ...plan, planType: 'tricare' }, { shouldUpdateWindows: true }),
  ],
  deletePlan: [deletePlan(plan.id)],
  'savePrescription (insert)': [savePrescription(buildPrescription())],
  'savePrescription (first plan)': [
    savePrescription({ ...prescription, planId: null }),
    savePrescription({ ...prescription, drugName: 'Wegovy' }),
  ],
  deletePrescription: [deletePrescription(prescription.id)],
  addPayment: [addPayment(newPayment)],
  updatePayment: [updatePayment(payment.id, { ...payment, amountCents: 1 })],
  deletePayment: [deletePayment(payment.id)],
  restorePayment: [restorePayment(newPayment)],
  updateDenial: [
    updateDenial(readyAppeal.id, {
      denialDate: '2026-11-01',
      appealWindowDays: 90,
      referenceNo: null,
    }),
  ],
  deleteAppeal: [deleteAppeal(readyAppeal.id)],
  moveAppeal: [moveAppeal(readyAppeal.id, 'withdrawn')],
  'submitAppeal (ready)': [submitWithFollowUp],
  'submitAppeal (draft)': [submitAppeal(draftAppeal.id, submission, true)],
  'submitAppeal (escalated)': [submitAppeal(escalatedAppeal.id, submission, true)],
  correctSubmission: [
    submitWithFollowUp,
    correctSubmission(readyAppeal.id, { ...submission, submittedAt: '2027-01-02' }),
  ],
  denyAppeal: [submitWithFollowUp, deny],
  approveAppeal: [submitWithFollowUp, approve],
  escalateAppeal: [escalateAppeal(deniedAppeal.id, { level: 'hearing', deadline: '2027-04-01' })],
  'undoLastMove (submission)': [submitWithFollowUp, undoLastMove(readyAppeal.id)],
  'undoLastMove (denial)': [submitWithFollowUp, deny, undoLastMove(readyAppeal.id)],
  'undoLastMove (approval)': [submitWithFollowUp, approve, undoLastMove(readyAppeal.id)],
  addCallLog: [addCallLog(readyAppeal.id, callLog)],
  updateCallLog: [updateCallLog(callLog.id, { ...callLog, summary: 'Changed' })],
  deleteCallLog: [deleteCallLog(callLog.id)],
  saveFollowUp: [saveFollowUp(buildFollowUp({ dueDate: '2027-03-01' }))],
  updateFollowUp: [updateFollowUp(followUp.id, { done: true })],
  deleteFollowUp: [deleteFollowUp(followUp.id)],
  saveLetterDraft: [saveLetterDraft(draftAppeal.id, letter)],
  regenerateLetter: [regenerateLetter(draftAppeal.id)],
  toggleEnclosure: [toggleEnclosure(draftAppeal.id, 'denialNotice', letter)],
  saveLetterVersion: [
    saveLetterDraft(draftAppeal.id, letter),
    saveLetterVersion(draftAppeal.id, letter),
  ],
  shareLetterVersion: [shareLetterVersion(letterVersion.id)],
  saveDraft: [saveDraft(wizardDraft, { drugName: 'Wegovy' })],
  deleteDraft: [deleteDraft(wizardDraft.id)],
  toggleEnclosureAnswer: [toggleEnclosureAnswer(draftAppeal.id, 'denialNotice')],
  updateSettings: [updateSettings({ currency: 'EUR', reminderLeadDays: [3] })],
  restoreBackup: [restoreBackup({ createdAt: BACKUP_CREATED_AT, data: buildFullDataset() })],
  deleteAllData: [deleteAllData()],
};

describe.each(Object.entries(writesByName))('%s', (_name, writes) => {
  it('rejects and changes neither SQLite nor the store, whichever statement fails', async () => {
    const statementCount = await countStatements(writes);
    expect(statementCount).toBeGreaterThan(0);
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      const { store, database, initialDataset, runWrite } = await prepareWrite(
        writes,
        failingIndex,
      );

      await expect(runWrite()).rejects.toThrow('injectedFailure');

      expect(await readDataset(database)).toEqual(initialDataset);
      expect(store.getState().records).toEqual(await readRecords(database));
    }
  });

  it('leaves SQLite and the store equal on success', async () => {
    const { store, database, runWrite } = await prepareWrite(writes);
    await runWrite();
    expect(store.getState().records).toEqual(await readRecords(database));
  });

  it('leaves a dataset whose backup can be restored', async () => {
    const { database, runWrite } = await prepareWrite(writes);
    await runWrite();
    expect(parseBackup(buildBackupText(await readDataset(database)))).toHaveProperty('backup');
  });
});
