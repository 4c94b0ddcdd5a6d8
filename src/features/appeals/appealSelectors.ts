import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../../shared/collections';
import { selectAppeals, selectAppealsById } from '../store/selectors';
import type { RootState } from '../store/store';
import { type Appeal, isAppealOpen } from './appeal';
import { getFilingDeadline } from './deadline';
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

const createChildRowSelector = <Row extends { appealId: string | null }>(
  selectRows: (state: RootState) => Row[],
) =>
  createSelector([selectRows, (_state: RootState, appealId: string) => appealId], (rows, id) =>
    rows.filter(row => row.appealId === id),
  );

export const selectStatusHistory = createChildRowSelector(state => state.records.statusChanges);
const selectAppealCalls = createChildRowSelector(state => state.records.callLogs);

/** Oldest first. Empty if the appeal does not exist. */
export const selectTimeline = createSelector(
  [selectAppeal, selectStatusHistory, selectAppealCalls],
  (appeal, history, calls) => (appeal ? buildTimeline(appeal, history, calls) : []),
);
