import { startTransition, useRef, useState } from 'react';
import { t } from '../i18n/translate';
import { StorageFullError } from '../services/files';
import { useToast } from './overlay/ToastProvider';

/**
 * Wraps an asynchronous user action. A call is ignored while an earlier one is pending, and a
 * rejection shows `failureMessage` as an error toast.
 */
export const useAsyncAction = <Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string = t('common.errors.saveFailed'),
): [runAction: (...actionArguments: Arguments) => Promise<void>, isPending: boolean] => {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // State updates are deferred, so only a ref stops a second tap within the same frame.
  const isPendingRef = useRef(false);

  const runAction = async (...actionArguments: Arguments) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    // Most actions finish within a frame, so the pending state must not delay them with a render.
    startTransition(() => setIsPending(true));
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
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};
