import { createSelector } from '@reduxjs/toolkit';
import {
  selectAppeals,
  selectFollowUps,
  selectPrescriptions,
  selectToday,
} from '../store/selectors';
import { compareByDate, listDeadlineItems, listFollowUpItems } from './deadlineItem';

export const selectDeadlineItems = createSelector(
  [selectAppeals, selectFollowUps, selectPrescriptions, selectToday],
  listDeadlineItems,
);

/** Latest due date first. */
export const selectCompletedItems = createSelector(
  [selectFollowUps, selectAppeals],
  (followUps, appeals) =>
    listFollowUpItems(
      followUps.filter(({ done }) => done),
      appeals,
    )
      .sort(compareByDate)
      .reverse(),
);
