import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../features/store/hooks';
import { loadRecords } from '../features/store/sessionThunks';
import { AppNavigation } from './navigation/AppNavigation';
import { useEnvironmentRefresh } from './useEnvironmentRefresh';

/** Loads the database, and shows the app once its records are in the store. */
export const LaunchGate = () => {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.session.loadStatus);
  useEnvironmentRefresh();

  useEffect(() => {
    dispatch(loadRecords());
  }, [dispatch]);

  return loadStatus === 'ready' ? <AppNavigation /> : null;
};
