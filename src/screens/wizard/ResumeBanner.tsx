import History from 'lucide-react-native/icons/history';
import { useAppSelector } from '../../features/store/hooks';
import { selectDraftAppeal } from '../../features/wizard/draftThunks';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { useWizardSession } from './wizardSession';

export const ResumeBanner = () => {
  const { openedDraft, rootNavigation, discardDraft } = useWizardSession();
  const showDialog = useDialog();
  const drugName = useAppSelector(state => selectDraftAppeal(state, openedDraft)?.drugNameSnapshot);

  const openNewWizard = () => rootNavigation.replace('Wizard', { isDifferentAppeal: true });

  const [startOver] = useAsyncAction(async () => {
    const result = await showDialog({
      title: t('wizard.resume.confirmTitle'),
      message: t('wizard.resume.confirmMessage'),
      confirmLabel: t('wizard.resume.startOver'),
      isDestructive: true,
    });
    if (result === 'confirm') {
      await discardDraft();
      openNewWizard();
    }
  });

  // An existing appeal has a deadline, so it stays, and can be resumed from its own screen.
  return drugName === undefined ? (
    <Banner
      icon={History}
      message={t('wizard.resume.message')}
      actions={[{ label: t('wizard.resume.startOver'), onPress: startOver }]}
    />
  ) : (
    <Banner
      icon={History}
      message={t('wizard.resume.messageWithDrug', { drugName })}
      actions={[{ label: t('wizard.resume.startAnother'), onPress: openNewWizard }]}
    />
  );
};
