import { createId } from '../../shared/createId';
import { isAppealUnsent } from '../appeals/appeal';
import { selectAppeal } from '../appeals/appealSelectors';
import { getSuggestedWindowDays } from '../appeals/deadline';
import type { Change } from '../database/change';
import { type EnclosureId, toggleEnclosureId } from '../letters/enclosures';
import { commitChanges } from '../store/commitChanges';
import { changesCommitted, recordsReducer } from '../store/recordsReducer';
import { selectAppeals } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { buildDraftChanges, deleteDraft, selectWizardContext } from './draftThunks';
import { buildCreationChanges, buildQuestionChanges } from './questionChanges';
import {
  getAskedQuestionIds,
  getQuestionFields,
  getQuestionStep,
  hasPendingValues,
  QUESTION_IDS,
  type QuestionId,
} from './questions';
import { isQuestionValid } from './questionSchemas';
import { buildSubjectChanges } from './subjectChanges';
import type { WizardContext } from './wizardContext';
import { isReviewOnlyDraft, type WizardDraft } from './wizardDraft';
import { omitValues, readPendingValues, type WizardValues } from './wizardValues';

/** A window that the app suggested follows the plan type and level. One that the user set stays. */
const getWindowCorrection = (
  questionId: QuestionId,
  { appeal, values, suggestedWindowDays }: WizardContext,
): Partial<WizardValues> => {
  if (!appeal || !isAppealUnsent(appeal) || !['plan', 'notice', 'level'].includes(questionId)) {
    return {};
  }
  const { planSnapshot, level, denialDate } = appeal;
  const oldWindowDays = String(
    getSuggestedWindowDays(planSnapshot.planType, level, denialDate) ?? '',
  );
  const windowDays = String(suggestedWindowDays ?? '');
  return values.windowDays === oldWindowDays && windowDays !== oldWindowDays ? { windowDays } : {};
};

/** Until the appeal exists, only the draft holds the selected ids and the answers of step 2. */
const getFieldsStoredWithoutAppeal = (questionId: QuestionId) =>
  getQuestionStep(questionId) === 1
    ? getQuestionFields(questionId).filter(name => name !== 'prescriptionId' && name !== 'planId')
    : [];

const FIELDS_STORED_BY_CREATION = QUESTION_IDS.filter(id => getQuestionStep(id) <= 3).flatMap(
  getQuestionFields,
);

const buildDraftUpdate = ({ id }: WizardDraft, fields: Partial<WizardDraft>): Change => ({
  type: 'update',
  table: 'wizardDrafts',
  ids: [id],
  fields,
});

const buildConfirmation = (
  state: RootState,
  context: WizardContext,
  questionId: QuestionId,
  windowCorrection: Partial<WizardValues>,
  now: Date,
): Change[] => {
  const { draft, appeal } = context;
  const pendingValues = readPendingValues(draft);
  if (appeal) {
    const remainingValues = omitValues(pendingValues, getQuestionFields(questionId));
    return [
      ...buildQuestionChanges(questionId, appeal, context),
      buildDraftUpdate(draft, { fieldValues: { ...remainingValues, ...windowCorrection } }),
    ];
  }
  if (questionId !== 'deadline') {
    const fieldValues = omitValues(pendingValues, getFieldsStoredWithoutAppeal(questionId));
    return [buildDraftUpdate(draft, { fieldValues })];
  }
  const appealId = createId();
  const fieldValues = omitValues(pendingValues, FIELDS_STORED_BY_CREATION);
  return [
    ...buildCreationChanges(appealId, context, selectAppeals(state), now),
    buildDraftUpdate(draft, { appealId, fieldValues }),
  ];
};

const applyChanges = (state: RootState, changes: Change[]): RootState => ({
  ...state,
  records: recordsReducer(state.records, changesCommitted(changes)),
});

/**
 * Saves `edits` to the draft, then moves the valid values of one question from the draft into the
 * records, all in one batch. The first confirmation of the deadline creates the appeal.
 */
export const confirmQuestion = (
  openedDraft: WizardDraft,
  questionId: QuestionId,
  edits: Partial<WizardValues> = {},
): AppThunk =>
  commitChanges((storedState, now) => {
    const draftChanges = buildDraftChanges(storedState, openedDraft, edits);
    const state = applyChanges(storedState, draftChanges);
    const context = selectWizardContext(state, openedDraft);
    const subjectChanges = buildSubjectChanges(state, questionId, context, now);
    // The appeal's snapshots are copied from the rows as `subjectChanges` leaves them.
    const nextContext = selectWizardContext(applyChanges(state, subjectChanges), openedDraft);
    const windowCorrection = getWindowCorrection(questionId, context);
    return [
      ...draftChanges,
      ...subjectChanges,
      ...buildConfirmation(state, nextContext, questionId, windowCorrection, now),
    ];
  });

/**
 * Writes valid answers that were typed but not confirmed into the appeal, if it exists. Resolves
 * to the first question whose pending values are invalid.
 */
export const confirmPendingQuestions =
  (openedDraft: WizardDraft): AppThunk<Promise<QuestionId | undefined>> =>
  async (dispatch, getState) => {
    let context = selectWizardContext(getState(), openedDraft);
    const invalidQuestionIds: QuestionId[] = [];
    for (const questionId of context.appeal ? getAskedQuestionIds(context) : []) {
      if (!hasPendingValues(questionId, context)) {
        continue;
      }
      if (isQuestionValid(questionId, context)) {
        await dispatch(confirmQuestion(openedDraft, questionId));
        context = selectWizardContext(getState(), openedDraft);
      } else {
        invalidQuestionIds.push(questionId);
      }
    }
    return invalidQuestionIds[0];
  };

/** Stores what it can, and removes a review's draft once nothing is pending in it. */
export const closeDraft =
  (openedDraft: WizardDraft): AppThunk =>
  async dispatch => {
    const invalidQuestionId = await dispatch(confirmPendingQuestions(openedDraft));
    if (isReviewOnlyDraft(openedDraft) && invalidQuestionId === undefined) {
      await dispatch(deleteDraft(openedDraft.id));
    }
  };

export const toggleEnclosureAnswer = (appealId: string, id: EnclosureId): AppThunk =>
  commitChanges((state): Change[] => {
    const answers = selectAppeal(state, appealId)?.answers;
    if (!answers) {
      return [];
    }
    const fields = { answers: toggleEnclosureId(answers, id) };
    return [{ type: 'update', table: 'appeals', ids: [appealId], fields }];
  });
