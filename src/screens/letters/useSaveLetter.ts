import { useState } from 'react';
import { getLetterError } from '../../features/letters/letterText';
import { saveLetterVersion } from '../../features/letters/versionThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import type { useLetterEditing } from './useLetterEditing';
import { useShareLetterVersion } from './useShareLetterVersion';

type Intent = 'save' | 'export';

/** Save and Export are one action, so that tapping both cannot record the same text twice. */
export const useSaveLetter = (appealId: string, editing: ReturnType<typeof useLetterEditing>) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [shareVersion] = useShareLetterVersion();
  const [lastIntent, setLastIntent] = useState<Intent>('save');

  const [submitLetter, isSlow] = useAsyncAction(async (intent: Intent) => {
    setLastIntent(intent);
    const letter = editing.getLatestLetter();
    if (getLetterError(letter.body)) {
      // The editor shows the error beside the text.
      editing.startEditing();
      return;
    }
    editing.finishEditing();
    const { letterVersionId, isReused } = await dispatch(saveLetterVersion(appealId, letter));
    editing.clearPendingLetter();
    if (intent === 'export') {
      await shareVersion(letterVersionId);
    } else {
      showToast({ message: isReused ? t('letters.alreadySaved') : t('letters.saved') });
    }
  });

  return {
    onSave: () => submitLetter('save'),
    onExport: () => submitLetter('export'),
    isSaveSlow: isSlow && lastIntent === 'save',
    isExportSlow: isSlow && lastIntent === 'export',
  };
};
