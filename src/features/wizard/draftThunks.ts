import { createId } from '../../shared/createId';
import { selectAppeal } from '../appeals/appealSelectors';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectAppealsById } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { getQuestionFields } from './questions';
import { createWizardContext, type WizardContext } from './wizardContext';
import { isResumable, NO_POSITION, type WizardDraft } from './wizardDraft';
import { omitValues, readPendingValues, type WizardValues } from './wizardValues';

// A draft has no row until its first edit, so these functions take the draft as it was opened.

const selectStoredDraft = (state: RootState, draftId: string) =>
  state.records.wizardDrafts.find(({ id }) => id === draftId);

const selectCurrentDraft = (state: RootState, openedDraft: WizardDraft): WizardDraft =>
  selectStoredDraft(state, openedDraft.id) ?? { ...openedDraft, fieldValues: {} };

export const selectWizardContext = (state: RootState, openedDraft: WizardDraft): WizardContext =>
  createWizardContext(state, selectCurrentDraft(state, openedDraft));

/** Undefined before the deadline step, and after the appeal is deleted. */
export const selectDraftAppeal = (state: RootState, openedDraft: WizardDraft) =>
  selectAppeal(state, selectCurrentDraft(state, openedDraft).appealId ?? '');

/** Merges `edits`, and drops the pending text that belonged to a replaced plan, level or reason. */
export const applyEdits = (
  { draft, values }: WizardContext,
  edits: Partial<WizardValues>,
): WizardDraft => {
  const {
    planId = values.planId,
    level = values.level,
    denialReason = values.denialReason,
  } = edits;
  const obsoleteFields = [
    ...(planId === values.planId ? [] : getQuestionFields('member')),
    ...(level === values.level ? [] : getQuestionFields('outsideOffice')),
    ...(denialReason === values.denialReason ? [] : ['firstFollowOn', 'secondFollowOn']),
  ];
  return {
    ...draft,
    fieldValues: { ...omitValues(readPendingValues(draft), obsoleteFields), ...edits },
  };
};

type DraftRequest = { appealId?: string; isDifferentAppeal?: boolean };

/**
 * Returns the stored draft to resume, or a draft that has no row yet. A draft without an appeal is
 * always resumed first, so at most one exists.
 */
export const openDraft =
  ({ appealId, isDifferentAppeal }: DraftRequest): AppThunk<WizardDraft> =>
  (_dispatch, getState) => {
    const state = getState();
    const { wizardDrafts } = state.records;
    const appealsById = selectAppealsById(state);
    if (appealId === undefined) {
      const resumableDrafts = wizardDrafts.filter(draft => isResumable(draft, appealsById));
      return (
        resumableDrafts.find(draft => draft.appealId === null) ??
        (isDifferentAppeal ? undefined : resumableDrafts.at(-1)) ?? {
          id: createId(),
          appealId: null,
          questionId: 'prescription',
          fieldValues: {},
        }
      );
    }
    const storedDraft = wizardDrafts.find(draft => draft.appealId === appealId);
    if (!storedDraft) {
      return { id: createId(), appealId, questionId: NO_POSITION, fieldValues: {} };
    }
    return isResumable(storedDraft, appealsById)
      ? storedDraft
      : { ...storedDraft, questionId: NO_POSITION };
  };

/** Returns no change for a draft that has neither a row nor edits, so opening stores nothing. */
export const buildDraftChanges = (
  state: RootState,
  openedDraft: WizardDraft,
  edits: Partial<WizardValues>,
  questionId?: string,
): Change[] => {
  const context = selectWizardContext(state, openedDraft);
  const row = {
    ...applyEdits(context, edits),
    questionId: questionId ?? context.draft.questionId,
  };
  const hasEdits = Object.keys(edits).length > 0;
  if (selectStoredDraft(state, row.id)) {
    const isChanged = hasEdits || row.questionId !== context.draft.questionId;
    return isChanged ? [{ type: 'update', table: 'wizardDrafts', ids: [row.id], fields: row }] : [];
  }
  const isAppealDeleted = row.appealId !== null && !context.appeal;
  return hasEdits && !isAppealDeleted ? [{ type: 'insert', table: 'wizardDrafts', row }] : [];
};

/** Stores typed values and the current question. */
export const saveDraft = (
  openedDraft: WizardDraft,
  edits: Partial<WizardValues>,
  questionId?: string,
): AppThunk => commitChanges(state => buildDraftChanges(state, openedDraft, edits, questionId));

/** Keeps the prescription, plan and appeal that the draft created. */
export const deleteDraft = (draftId: string): AppThunk =>
  commitChanges((state): Change[] =>
    selectStoredDraft(state, draftId)
      ? [{ type: 'delete', table: 'wizardDrafts', ids: [draftId] }]
      : [],
  );
