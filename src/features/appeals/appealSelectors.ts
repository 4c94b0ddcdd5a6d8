import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../../shared/collections';
import {
  selectAppeals,
  selectAppealsById,
  selectFollowUps,
  selectLetterVersions,
  selectPrescriptionsById,
} from '../store/selectors';
import type { RootState } from '../store/store';
import { type Appeal, isAppealOpen } from './appeal';
import { getFilingDeadline } from './deadline';
import { getEffectiveMoves, isSubmissionMove } from './statusChange';
import { buildTimeline } from './timeline';

// Sorts after every calendar date.
const NO_DEADLINE = '9999';

const compareByUrgency = (left: Appeal, right: Appeal): number =>
  compareStrings(getFilingDeadline(left) ?? NO_DEADLINE, getFilingDeadline(right) ?? NO_DEADLINE) ||
  compareStrings(right.createdAt, left.createdAt);

/** Appeals that await filing come first, by deadline. The rest follow, newest first. */
export const selectSortedAppeals = createSelector([selectAppeals], appeals =>
  [...appeals].sort(compareByUrgency),
);

export const selectOpenAppeals = createSelector([selectSortedAppeals], appeals =>
  appeals.filter(isAppealOpen),
);

export const selectAppeal = (state: RootState, appealId: string): Appeal | undefined =>
  selectAppealsById(state).get(appealId);

/** For change builders. Throws if the appeal was deleted before the write ran. */
export const selectRequiredAppeal = (state: RootState, appealId: string): Appeal => {
  const appeal = selectAppeal(state, appealId);
  if (!appeal) {
    throw new Error(`appealId ${appealId} does not exist`);
  }
  return appeal;
};

export const selectAppealPrescription = (state: RootState, { prescriptionId }: Appeal) =>
  prescriptionId === null ? undefined : selectPrescriptionsById(state).get(prescriptionId);

export const selectHasWizardWithoutAppeal = (state: RootState): boolean =>
  state.records.wizardDrafts.some(({ appealId }) => appealId === null);

const createChildRowSelector = <Row extends { appealId: string | null }>(
  selectRows: (state: RootState) => Row[],
) =>
  createSelector([selectRows, (_state: RootState, appealId: string) => appealId], (rows, id) =>
    rows.filter(row => row.appealId === id),
  );

const selectStatusHistory = createChildRowSelector(state => state.records.statusChanges);
export const selectAppealFollowUps = createChildRowSelector(selectFollowUps);
export const selectAppealCalls = createChildRowSelector(state => state.records.callLogs);

/** Oldest first. Empty if the appeal does not exist. */
export const selectTimeline = createSelector(
  [selectAppeal, selectStatusHistory, selectAppealCalls],
  (appeal, history, calls) => (appeal ? buildTimeline(appeal, history, calls) : []),
);

export const selectEffectiveMoves = createSelector([selectStatusHistory], getEffectiveMoves);

export const selectAppealLetters = createSelector(
  [createChildRowSelector(selectLetterVersions)],
  letters => [...letters].sort((left, right) => right.version - left.version),
);

/** The pending follow-up that the latest submission created for the plan's answer. */
export const selectAnswerFollowUp = (state: RootState, appealId: string) => {
  const submissionMove = selectEffectiveMoves(state, appealId).filter(isSubmissionMove).pop();
  const followUpId = submissionMove?.undoState?.createdFollowUpId;
  return state.records.followUps.find(({ id, done }) => id === followUpId && !done);
};
