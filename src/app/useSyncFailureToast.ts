import { useEffect } from 'react';
import { selectHasSyncFailed } from '../features/reminders/reminderSelectors';
import { useAppSelector } from '../features/store/hooks';
import { t } from '../shared/i18n/translate';
import { useToast } from '../shared/ui/overlay/ToastProvider';

/** Reports a failed reminder sync on any screen, since the sync outlives the tap that caused it. */
export const useSyncFailureToast = (): void => {
  const showToast = useToast();
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  useEffect(() => {
    if (hasSyncFailed) {
      showToast({ tone: 'error', message: t('reminders.failed.toast') });
    }
  }, [hasSyncFailed, showToast]);
};
