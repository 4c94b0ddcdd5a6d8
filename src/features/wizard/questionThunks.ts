import { createId } from '../../shared/createId';
import { isAppealOpen, isAppealUnsent } from '../appeals/appeal';
import { selectAppeal } from '../appeals/appealSelectors';
import type { Change } from '../database/change';
import type { EnclosureId } from '../letters/enclosures';
import { createPlan } from '../plans/createPlan';
import { savePlan } from '../plans/planThunks';
import { createPrescription } from '../prescriptions/createPrescription';
import { savePrescription } from '../prescriptions/prescriptionThunks';
import { commitChanges } from '../store/commitChanges';
import { selectAppeals } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { deleteDraft, selectWizardContext } from './draftThunks';
import { getSuggestedWindowDays } from './filingRules';
import { buildCreationChanges, buildQuestionChanges, parseMemberFields } from './questionChanges';
import {
  getAskedQuestionIds,
  getQuestionFields,
  getQuestionStep,
  hasPendingValues,
  QUESTION_IDS,
  type QuestionId,
} from './questions';
import { isQuestionValid, parseField } from './questionSchemas';
import type { WizardContext } from './wizardContext';
import { NO_POSITION, type WizardDraft } from './wizardDraft';
import { omitValues, readPendingValues, type WizardValues } from './wizardValues';

/** Writes an answer of step 1 to the prescription or the plan. Repeating it adds no row. */
const saveSubjectRecord =
  (questionId: QuestionId, context: WizardContext): AppThunk =>
  async (dispatch, _getState, { clock }) => {
    const { draft, values, prescription, plan, appeal } = context;
    const { id } = draft;
    if (questionId === 'prescription' && values.prescriptionId === id) {
      const drugName = parseField('drugName', context);
      const fields = {
        id,
        drugName,
        strength: parseField('strength', context),
        rxcui: values.rxcui,
      };
      const newPrescription = createPrescription(fields, clock.now());
      const { frequency } = newPrescription;
      await dispatch(
        savePrescription({ ...(prescription ?? newPrescription), ...fields, frequency }),
      );
    }
    if (questionId === 'plan' && values.planId === id) {
      const insurer = parseField('insurer', context);
      const fields = { id, insurer, planType: parseField('planType', context) };
      await dispatch(savePlan(plan ? { ...plan, ...fields } : createPlan(fields, clock.now())));
    }
    if (questionId === 'plan' && prescription?.id === id) {
      await dispatch(savePrescription({ ...prescription, planId: values.planId }));
    }
    // A closed appeal shows its own snapshot, which may be older than the plan.
    if (questionId === 'member' && plan && (!appeal || isAppealOpen(appeal))) {
      await dispatch(savePlan({ ...plan, ...parseMemberFields(context) }));
    }
  };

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

/**
 * Moves the valid, saved values of one question from the draft into the records. The first
 * confirmation of the deadline creates the appeal.
 */
export const confirmQuestion =
  (openedDraft: WizardDraft, questionId: QuestionId): AppThunk =>
  async (dispatch, getState) => {
    const initialContext = selectWizardContext(getState(), openedDraft);
    const windowCorrection = getWindowCorrection(questionId, initialContext);
    await dispatch(saveSubjectRecord(questionId, initialContext));
    await dispatch(
      commitChanges((state, now) => {
        const context = selectWizardContext(state, openedDraft);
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
      }),
    );
  };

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
    if (openedDraft.questionId === NO_POSITION && invalidQuestionId === undefined) {
      await dispatch(deleteDraft(openedDraft.id));
    }
  };

export const toggleEnclosureAnswer = (appealId: string, id: EnclosureId): AppThunk =>
  commitChanges((state): Change[] => {
    const answers = selectAppeal(state, appealId)?.answers;
    if (!answers) {
      return [];
    }
    const otherIds = answers.enclosureIds.filter(checkedId => checkedId !== id);
    const enclosureIds = answers.enclosureIds.includes(id) ? otherIds : [...otherIds, id];
    const fields = { answers: { ...answers, enclosureIds } };
    return [{ type: 'update', table: 'appeals', ids: [appealId], fields }];
  });
