import { addCalendarDays, toCalendarDate, toLocalInstant } from '../../shared/calendarDate';
import { migrateDatabase } from '../database/migrateDatabase';
import { readRecords } from '../database/readDatabase';
import { recordsLoaded } from './recordsReducer';
import { environmentRefreshed, loadFailed, loadStarted } from './sessionSlice';
import type { AppThunk } from './store';

export const refreshEnvironment =
  (): AppThunk<void> =>
  (dispatch, _getState, { clock, locale }) => {
    dispatch(
      environmentRefreshed({ today: toCalendarDate(clock.now()), locale: locale.getLanguageTag() }),
    );
  };

/** Migrates the database and loads it into the store. A failure leaves the file untouched. */
export const loadRecords =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    dispatch(loadStarted());
    try {
      await migrateDatabase(database);
      dispatch(recordsLoaded(await readRecords(database)));
    } catch {
      dispatch(loadFailed());
    }
  };

export const getMillisecondsUntilMidnight =
  (): AppThunk<number> =>
  (_dispatch, _getState, { clock }) => {
    const now = clock.now();
    const tomorrow = addCalendarDays(toCalendarDate(now), 1);
    return toLocalInstant(tomorrow, 0).getTime() - now.getTime();
  };
