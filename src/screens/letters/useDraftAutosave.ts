import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { saveLetterDraft } from '../../features/letters/draftThunks';
import type { LetterText } from '../../features/letters/letterText';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';

export const AUTOSAVE_DELAY_MS = 500;

/**
 * Writes typed text after a pause, on leaving the route, and when the app leaves the foreground.
 * The text stays pending until a write succeeds, so each of those events retries a failed one.
 */
export const useDraftAutosave = (appealId: string) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const pendingLetterRef = useRef<LetterText | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const getPendingLetter = useCallback(() => pendingLetterRef.current, []);

  const clearPendingLetter = useCallback(() => {
    pendingLetterRef.current = null;
    setHasWriteFailed(false);
  }, []);

  const flushDraft = useCallback(async () => {
    clearTimeout(timerRef.current);
    const letter = pendingLetterRef.current;
    if (!letter) {
      return;
    }
    try {
      await dispatch(saveLetterDraft(appealId, letter));
      if (pendingLetterRef.current === letter) {
        clearPendingLetter();
      }
    } catch {
      setHasWriteFailed(true);
      showToast({ tone: 'error', message: t('letters.errors.draftFailed') });
    }
  }, [appealId, clearPendingLetter, dispatch, showToast]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', flushDraft);
      return () => {
        subscription.remove();
        flushDraft();
      };
    }, [flushDraft]),
  );

  usePreventRemove(hasWriteFailed, async ({ data }) => {
    const result = await showDialog({
      title: t('letters.leaveDialog.title'),
      message: t('letters.leaveDialog.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (result === 'confirm') {
      pendingLetterRef.current = null;
      navigation.dispatch(data.action);
    }
  });

  const scheduleDraft = (letter: LetterText) => {
    pendingLetterRef.current = letter;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(flushDraft, AUTOSAVE_DELAY_MS);
  };

  return { scheduleDraft, flushDraft, getPendingLetter, clearPendingLetter };
};

export type DraftAutosave = ReturnType<typeof useDraftAutosave>;
