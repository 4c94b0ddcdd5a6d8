import { readRecords } from '../../src/features/database/readDatabase';
import { openDraft, selectWizardContext } from '../../src/features/wizard/draftThunks';
import { getQuestionFields, type QuestionId } from '../../src/features/wizard/questions';
import { confirmQuestion } from '../../src/features/wizard/questionThunks';
import { pickValues, type WizardValues } from '../../src/features/wizard/wizardValues';
import type { TestOptions } from './createTestServices';
import { createTestStore } from './createTestStore';

const DEFAULT_VALUES: Partial<WizardValues> = {
  drugName: 'Wegovy',
  insurer: 'Harbor Health',
  planType: 'employer',
  denialDate: '12/1/2026',
  denialReason: 'step_therapy',
};

/** An opened wizard without screens. With `appealId`, it is the review of that appeal. */
export const createWizardStore = async ({
  appealId,
  ...options
}: TestOptions & { appealId?: string } = {}) => {
  const { store, services } = await createTestStore({ dataset: {}, ...options });
  const draft = store.dispatch(openDraft({ appealId }));
  const getContext = () => selectWizardContext(store.getState(), draft);

  /** Does what Continue does: confirms every value of the question. */
  const answerQuestion = async (questionId: QuestionId, edits: Partial<WizardValues> = {}) => {
    const values = { ...getContext().values, ...edits };
    const questionValues = pickValues(values, getQuestionFields(questionId));
    await store.dispatch(confirmQuestion(draft, questionId, questionValues));
  };

  /** Answers steps 1 and 2, so that the deadline question is next. */
  const answerDenial = async (values: Partial<WizardValues> = {}) => {
    for (const questionId of [
      'prescription',
      'plan',
      'member',
      'notice',
      'level',
      'reason',
    ] as const) {
      await answerQuestion(questionId, { ...DEFAULT_VALUES, ...values });
    }
  };

  const createAppeal = async (values: Partial<WizardValues> = {}) => {
    await answerDenial(values);
    await answerQuestion('deadline', values);
  };

  const readStoredRecords = () => readRecords(services.database);
  const readAppeal = async () => (await readStoredRecords()).appeals.at(-1)!;

  return {
    store,
    draft,
    getContext,
    answerQuestion,
    answerDenial,
    createAppeal,
    readStoredRecords,
    readAppeal,
  };
};
