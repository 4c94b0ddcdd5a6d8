import { createSelector } from '@reduxjs/toolkit';
import {
  selectCurrentLetterVersion,
  selectIsCurrentVersionOutdated,
} from '../letters/letterSelectors';
import { findMissingAnswers } from '../letters/missingAnswers';
import type { RootState } from '../store/store';
import { selectHasUnseenQuestions } from '../wizard/draftSelectors';
import type { Appeal } from './appeal';
import { selectAppealPrescription } from './appealSelectors';
import type { AppealProgress } from './nextStep';

export const selectAppealProgress = createSelector(
  [
    (_state: RootState, appeal: Appeal) => appeal,
    (state: RootState, { id }: Appeal) => selectHasUnseenQuestions(state, id),
    (state: RootState, { id }: Appeal) => selectCurrentLetterVersion(state, id),
    (state: RootState, { id }: Appeal) => selectIsCurrentVersionOutdated(state, id),
    selectAppealPrescription,
  ],
  (appeal, hasUnseenQuestions, letterVersion, hasOutdatedLetter, prescription): AppealProgress => ({
    hasMissingAnswers: findMissingAnswers(appeal).length > 0,
    hasUnseenQuestions,
    hasLetter: letterVersion !== undefined,
    hasOutdatedLetter,
    hasPrescription: prescription !== undefined,
    hasApprovalDate: !!prescription?.approvedThrough,
  }),
);
