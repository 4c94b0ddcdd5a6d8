import { readDataset, readRecords } from '../../src/features/database/readDatabase';
import type { Database } from '../../src/shared/services/database';
import type { QuestionId } from '../../src/features/wizard/questions';
import { confirmQuestion } from '../../src/features/wizard/questionThunks';
import type { WizardValues } from '../../src/features/wizard/wizardValues';
import { countStatements, prepareWrite } from './prepareWrite';
import { wizardDraft } from './writeScenario';

const answers: [QuestionId, Partial<WizardValues>][] = [
  ['prescription', { prescriptionId: wizardDraft.id, drugName: 'Wegovy' }],
  ['plan', { planId: wizardDraft.id, insurer: 'Summit', planType: 'employer' }],
  ['member', { memberId: 'S-1' }],
  ['notice', { denialDate: '01/04/2027' }],
  ['reason', { denialReason: 'step_therapy' }],
  ['deadline', { windowDays: '90' }],
  ['diagnosis', { diagnosis: 'Sleep apnea' }],
];

const cases = answers.map(([questionId], index) => ({
  questionId,
  writes: answers
    .slice(0, index + 1)
    .map(([id, values]) => confirmQuestion(wizardDraft, id, values)),
}));

/** Masks UUIDs, because each run generates a different id for the new appeal. */
const readMaskedDataset = async (database: Database) =>
  JSON.stringify(await readDataset(database), null, 1).replace(/[\da-f-]{36}/g, 'id');

describe.each(cases)('confirmQuestion($questionId)', ({ writes }) => {
  it('changes neither SQLite nor the store, whichever statement fails', async () => {
    const statementCount = await countStatements(writes);
    expect(statementCount).toBeGreaterThan(0);
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      const { store, database, runWrite } = await prepareWrite(writes, failingIndex);
      const expectedRecords = store.getState().records;

      await expect(runWrite()).rejects.toThrow('injectedFailure');

      expect(store.getState().records).toBe(expectedRecords);
      expect(await readRecords(database)).toEqual(expectedRecords);
    }
  });

  it('gives the rows of an uninterrupted write on retry, whichever statement failed', async () => {
    const reference = await prepareWrite(writes);
    await reference.runWrite();
    const expectedDataset = await readMaskedDataset(reference.database);
    for (let failingIndex = 0; failingIndex < reference.getStatementCount(); failingIndex++) {
      const { database, runWrite } = await prepareWrite(writes, failingIndex);
      await expect(runWrite()).rejects.toThrow('injectedFailure');

      await runWrite();

      expect(await readMaskedDataset(database)).toBe(expectedDataset);
    }
  });
});
