import { createSelector } from '@reduxjs/toolkit';
import { selectAppeal, selectAppealLetters } from '../appeals/appealSelectors';
import { getFilingDeadline } from '../appeals/deadline';
import { selectLetterVersions } from '../store/selectors';
import type { RootState } from '../store/store';
import { isLetterOutdated } from './letterText';

/** The newest version written for the level that the appeal has reached. */
export const selectCurrentLetterVersion = (state: RootState, appealId: string) => {
  const level = selectAppeal(state, appealId)?.level;
  return selectAppealLetters(state, appealId).find(version => version.level === level);
};

export const selectLetterVersion = (state: RootState, letterVersionId: string) =>
  selectLetterVersions(state).find(({ id }) => id === letterVersionId);

/** True if the current version awaits filing and no longer matches the appeal. */
export const selectIsCurrentVersionOutdated = createSelector(
  [selectAppeal, selectCurrentLetterVersion],
  (appeal, version) =>
    !!appeal &&
    !!version &&
    getFilingDeadline(appeal) !== null &&
    isLetterOutdated(version, appeal),
);

/** The appeal's only draft row, which may belong to another level. */
export const selectStoredLetterDraft = (state: RootState, appealId: string) =>
  state.records.letterDrafts.find(draft => draft.appealId === appealId);

/** The draft written for the level that the appeal has reached. */
export const selectLetterDraft = (state: RootState, appealId: string) => {
  const draft = selectStoredLetterDraft(state, appealId);
  return draft?.level === selectAppeal(state, appealId)?.level ? draft : undefined;
};

/** The current version, unless a draft has superseded it. */
export const selectUnchangedLetterVersion = (state: RootState, appealId: string) =>
  selectLetterDraft(state, appealId) ? undefined : selectCurrentLetterVersion(state, appealId);
