import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../shared/calendarDate';
import { recordsLoaded } from './recordsReducer';

export type Environment = { today: CalendarDate; locale: string };
type Session = Environment & { loadStatus: 'loading' | 'ready' | 'failed' };

const initialState: Session = { today: '', locale: '', loadStatus: 'loading' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStarted: session => {
      session.loadStatus = 'loading';
    },
    loadFailed: session => {
      session.loadStatus = 'failed';
    },
    /** Dispatched at launch, on resume and at midnight. */
    environmentRefreshed: (session, { payload }: PayloadAction<Environment>) => {
      session.today = payload.today;
      session.locale = payload.locale;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsLoaded, session => {
      session.loadStatus = 'ready';
    });
  },
});

export const { loadStarted, loadFailed, environmentRefreshed } = sessionSlice.actions;
