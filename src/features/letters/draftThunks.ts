import { createId } from '../../shared/createId';
import { selectAppeal, selectRequiredAppeal } from '../appeals/appealSelectors';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectToday } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { selectHasUnseenQuestions } from '../wizard/draftSelectors';
import { type EnclosureId, toggleEnclosureId } from './enclosures';
import {
  selectCurrentLetterVersion,
  selectLetterDraft,
  selectStoredLetterDraft,
} from './letterSelectors';
import {
  applyEnclosureChange,
  createLetterText,
  hasManualEdits,
  type LetterText,
} from './letterText';
import { findMissingAnswers } from './missingAnswers';
import { readLetterBody } from './readLetterBody';

const buildDraftWrite = (state: RootState, appealId: string, letter: LetterText): Change => {
  const draft = selectStoredLetterDraft(state, appealId);
  const fields = { ...letter, level: selectRequiredAppeal(state, appealId).level };
  return draft
    ? { type: 'update', table: 'letterDrafts', ids: [draft.id], fields }
    : { type: 'insert', table: 'letterDrafts', row: { id: createId(), appealId, ...fields } };
};

/**
 * Resolves to the edited draft, or else the current version, or else newly generated text. An
 * unedited draft is generated again, to get today's date. Null means that answers are missing,
 * or that the wizard has not shown the prefilled ones yet.
 */
export const loadCurrentLetter =
  (appealId: string): AppThunk<Promise<LetterText | null>> =>
  (_dispatch, getState, { database, enqueueWrite }) =>
    // Queued, so that it sees a draft that a closing screen is still writing.
    enqueueWrite(async () => {
      const state = getState();
      const appeal = selectRequiredAppeal(state, appealId);
      const draft = selectLetterDraft(state, appealId);
      const version = selectCurrentLetterVersion(state, appealId);
      const canGenerate =
        findMissingAnswers(appeal).length === 0 && !selectHasUnseenQuestions(state, appealId);
      if (draft && (draft.isEdited || !canGenerate)) {
        const body = await readLetterBody(database, 'letterDrafts', draft.id);
        return { body, inputHash: draft.inputHash, isEdited: draft.isEdited };
      }
      if (version && !draft) {
        const { id, inputHash } = version;
        const body = await readLetterBody(database, 'letterVersions', id);
        return { body, inputHash, isEdited: hasManualEdits(body, inputHash) };
      }
      return canGenerate ? createLetterText(appeal, selectToday(state)) : null;
    });

/** Has no effect if the appeal was deleted while the write was pending. */
export const saveLetterDraft = (appealId: string, letter: LetterText): AppThunk =>
  commitChanges(state =>
    selectAppeal(state, appealId) ? [buildDraftWrite(state, appealId, letter)] : [],
  );

/** Replaces the draft with newly generated text. Stored versions are not affected. */
export const regenerateLetter =
  (appealId: string): AppThunk<Promise<LetterText>> =>
  async (dispatch, getState) => {
    const letter = createLetterText(
      selectRequiredAppeal(getState(), appealId),
      selectToday(getState()),
    );
    await dispatch(saveLetterDraft(appealId, letter));
    return letter;
  };

/** Stores the checklist change and the matching draft in one batch. Resolves to the new text. */
export const toggleEnclosure =
  (appealId: string, enclosureId: EnclosureId, letter: LetterText): AppThunk<Promise<LetterText>> =>
  async dispatch => {
    let updatedLetter = letter;
    await dispatch(
      commitChanges(state => {
        const appeal = selectRequiredAppeal(state, appealId);
        const answers = toggleEnclosureId(appeal.answers, enclosureId);
        updatedLetter = applyEnclosureChange(letter, appeal, { ...appeal, answers });
        return [
          { type: 'update', table: 'appeals', ids: [appealId], fields: { answers } },
          buildDraftWrite(state, appealId, updatedLetter),
        ];
      }),
    );
    return updatedLetter;
  };
