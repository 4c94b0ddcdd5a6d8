import { t } from '../../shared/i18n/translate';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { useWizardSession } from './wizardSession';

export const DeletedAppealNotice = () => {
  const { rootNavigation } = useWizardSession();
  return (
    <Screen background="card">
      <ScrollBody>
        <EmptyState
          illustration="appeals"
          title={t('wizard.deleted.title')}
          message={t('wizard.deleted.message')}
          actions={[{ label: t('common.actions.close'), onPress: () => rootNavigation.pop() }]}
        />
      </ScrollBody>
    </Screen>
  );
};
