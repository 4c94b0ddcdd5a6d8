import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../features/store/hooks';
import { getMillisecondsUntilMidnight, refreshEnvironment } from '../features/store/sessionThunks';

/** Keeps the store's `today` and `locale` current: on resume and at each local midnight. */
export const useEnvironmentRefresh = (): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    const scheduleRefresh = () => {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshAndReschedule, dispatch(getMillisecondsUntilMidnight()));
    };
    const refreshAndReschedule = () => {
      dispatch(refreshEnvironment());
      scheduleRefresh();
    };

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshAndReschedule();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [dispatch]);
};
