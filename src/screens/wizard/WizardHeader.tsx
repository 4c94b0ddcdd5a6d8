import { isDraftStarted } from '../../features/wizard/wizardDraft';
import { t } from '../../shared/i18n/translate';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { TextButton } from '../../shared/ui/TextButton';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { useWizardSession } from './wizardSession';

export const WizardHeader = () => {
  const { isReviewOnly, rootNavigation, saveAnswers, readContext } = useWizardSession();
  const showToast = useToast();

  const [saveAndClose] = useAsyncAction(async () => {
    await saveAnswers();
    if (!rootNavigation.isFocused()) {
      return;
    }
    const { draft } = readContext();
    if (!isReviewOnly && isDraftStarted(draft)) {
      showToast({ message: t('wizard.saved') });
    }
    rootNavigation.pop();
  });

  return (
    <ScreenHeader
      title={t(isReviewOnly ? 'wizard.reviewTitle' : 'wizard.newTitle')}
      trailing={<TextButton label={t('wizard.saveAndClose')} onPress={saveAndClose} />}
    />
  );
};
