import { createSelector } from '@reduxjs/toolkit';
import type { Appeal } from '../appeals/appeal';
import { selectCurrentLetterVersion } from '../letters/letterSelectors';
import {
  selectAppeals,
  selectFollowUps,
  selectPrescriptions,
  selectToday,
} from '../store/selectors';
import type { RootState } from '../store/store';
import { compareByDate, listDeadlineItems, listFollowUpItems } from './deadlineItem';
import { buildMonthSections, buildUpcomingSections } from './deadlineSections';

export const selectDeadlineItems = createSelector(
  [selectAppeals, selectFollowUps, selectPrescriptions, selectToday],
  listDeadlineItems,
);

/** Latest due date first. */
const selectCompletedItems = createSelector(
  [selectFollowUps, selectAppeals],
  (followUps, appeals) =>
    listFollowUpItems(
      followUps.filter(({ done }) => done),
      appeals,
    )
      .sort(compareByDate)
      .reverse(),
);

export const selectUpcomingSections = createSelector(
  [selectDeadlineItems, selectToday],
  buildUpcomingSections,
);

export const selectCompletedSections = createSelector([selectCompletedItems], buildMonthSections);

/** True if the level that awaits filing has its letter. */
export const selectIsReadyToSubmit = (state: RootState, { id }: Appeal): boolean =>
  selectCurrentLetterVersion(state, id) !== undefined;
