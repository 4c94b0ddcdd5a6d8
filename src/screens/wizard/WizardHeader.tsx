import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { isDraftStarted } from '../../features/wizard/wizardDraft';
import { t } from '../../shared/i18n/translate';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { IconButton } from '../../shared/ui/IconButton';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { TextButton } from '../../shared/ui/TextButton';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { useWizardSession } from './wizardSession';

export const WizardHeader = memo(() => {
  const { isReviewOnly, rootNavigation, saveAnswers, readContext } = useWizardSession();
  const showToast = useToast();
  const isLargeText = useIsLargeText();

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

  const closeAction = { label: t('wizard.saveAndClose'), onPress: saveAndClose };
  return (
    <ScreenHeader
      title={t(isReviewOnly ? 'wizard.reviewTitle' : 'wizard.newTitle')}
      trailing={
        isLargeText ? (
          <IconButton icon={X} color="accent" {...closeAction} />
        ) : (
          <TextButton {...closeAction} />
        )
      }
    />
  );
});
