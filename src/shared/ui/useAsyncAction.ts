import { useRef, useState } from 'react';
import { t } from '../i18n/translate';
import { StorageFullError } from '../services/files';
import { PROGRESS_DELAY_MS } from '../theme/metrics';
import { useToast } from './overlay/ToastProvider';

/**
 * Wraps an asynchronous user action. A call is ignored while an earlier one is pending, and a
 * rejection shows `failureMessage` as an error toast. `isSlow` turns true after `PROGRESS_DELAY_MS`,
 * so a quick action causes no render and shows no progress indicator.
 */
export const useAsyncAction = <Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string = t('common.errors.saveFailed'),
): [runAction: (...actionArguments: Arguments) => Promise<void>, isSlow: boolean] => {
  const showToast = useToast();
  const [isSlow, setIsSlow] = useState(false);
  const isPendingRef = useRef(false);

  const runAction = async (...actionArguments: Arguments) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    try {
      await action(...actionArguments);
    } catch (error) {
      const isStorageFull = error instanceof StorageFullError;
      showToast({
        tone: 'error',
        message: isStorageFull ? t('common.errors.storageFull') : failureMessage,
      });
    } finally {
      isPendingRef.current = false;
      clearTimeout(timer);
      setIsSlow(false);
    }
  };

  return [runAction, isSlow];
};
