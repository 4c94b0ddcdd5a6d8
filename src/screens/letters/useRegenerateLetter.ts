import { useNavigation } from '@react-navigation/native';
import type { Appeal } from '../../features/appeals/appeal';
import { regenerateLetter } from '../../features/letters/draftThunks';
import type { LetterText } from '../../features/letters/letterText';
import { findMissingAnswers } from '../../features/letters/missingAnswers';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { describeMissingAnswers } from './describeMissingAnswers';

/** Returns an action that generates the letter again, asking first if that would replace edits. */
export const useRegenerateLetter = (
  appeal: Appeal,
  letter: LetterText,
  onChange: (letter: LetterText) => void,
) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showDialog = useDialog();

  const offerWizard = async () => {
    const result = await showDialog({
      title: t('letters.missing.title'),
      message: describeMissingAnswers(appeal),
      confirmLabel: t('letters.missing.action'),
    });
    if (result === 'confirm') {
      navigation.navigate('Wizard', { appealId: appeal.id });
    }
  };

  const confirmReplacement = async () =>
    (await showDialog({
      title: t('letters.regenerateDialog.title'),
      message: t('letters.regenerateDialog.message'),
      confirmLabel: t('letters.regenerateDialog.confirm'),
      cancelLabel: t('letters.regenerateDialog.cancel'),
      isDestructive: true,
    })) === 'confirm';

  const [startRegeneration] = useAsyncAction(async (onRegenerated?: () => void) => {
    if (findMissingAnswers(appeal).length > 0) {
      await offerWizard();
    } else if (!letter.isEdited || (await confirmReplacement())) {
      onChange(await dispatch(regenerateLetter(appeal.id)));
      onRegenerated?.();
    }
  });
  return startRegeneration;
};
