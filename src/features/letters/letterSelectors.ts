import { selectAppeal, selectAppealLetters } from '../appeals/appealSelectors';
import { selectLetterVersions } from '../store/selectors';
import type { RootState } from '../store/store';

/** The newest version written for the level that the appeal has reached. */
export const selectCurrentLetterVersion = (state: RootState, appealId: string) => {
  const level = selectAppeal(state, appealId)?.level;
  return selectAppealLetters(state, appealId).find(version => version.level === level);
};

export const selectLetterVersion = (state: RootState, letterVersionId: string) =>
  selectLetterVersions(state).find(({ id }) => id === letterVersionId);

export const selectLetterDraft = (state: RootState, appealId: string) =>
  state.records.letterDrafts.find(draft => draft.appealId === appealId);

/** The current version, unless a draft has superseded it. */
export const selectUnchangedLetterVersion = (state: RootState, appealId: string) =>
  selectLetterDraft(state, appealId) ? undefined : selectCurrentLetterVersion(state, appealId);
