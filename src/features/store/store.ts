import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Services } from '../../shared/services/services';
import { startReminderListener } from '../reminders/reminderListener';
import { reminderSlice } from '../reminders/reminderSlice';
import { recordsReducer } from './recordsReducer';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineReducers({
  records: recordsReducer,
  reminders: reminderSlice.reducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

type ThunkExtra = Services & {
  /** Runs database writes one at a time, in call order. */
  enqueueWrite: LimitFunction;
};

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

type AppThunkDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type StartAppListening = TypedStartListening<RootState, AppThunkDispatch>;

export const createAppStore = (services: Services) => {
  const extraArgument: ThunkExtra = { ...services, enqueueWrite: pLimit(1) };
  const listenerMiddleware = createListenerMiddleware<RootState, AppThunkDispatch>();
  startReminderListener(listenerMiddleware.startListening);
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse every row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
};

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
