import { useEffect } from 'react';
import { clearExportCache } from '../features/backup/backupThunks';
import { useAppDispatch, useAppSelector } from '../features/store/hooks';
import { loadRecords } from '../features/store/sessionThunks';
import { LaunchSkeleton } from './LaunchSkeleton';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryNavigation } from './navigation/RecoveryNavigation';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { useEnvironmentRefresh } from './useEnvironmentRefresh';

/** Loads the database, and shows the app once its records are in the store. */
export const LaunchGate = () => {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.session.loadStatus);
  useEnvironmentRefresh();

  useEffect(() => {
    dispatch(loadRecords());
    dispatch(clearExportCache());
  }, [dispatch]);

  switch (loadStatus) {
    case 'loading':
      return <LaunchSkeleton />;
    case 'failed':
      return <RecoveryNavigation cause="database" onRetry={() => dispatch(loadRecords())} />;
    case 'ready':
      return (
        <RenderErrorBoundary>
          <AppNavigation />
        </RenderErrorBoundary>
      );
  }
};
