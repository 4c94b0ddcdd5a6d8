import { t } from '../../shared/i18n/translate';
import { Screen } from '../../shared/ui/screen/Screen';
import { TabHeader } from '../../shared/ui/screen/TabHeader';

export const PrescriptionsScreen = () => (
  <Screen>
    <TabHeader title={t('common.tabs.prescriptions')} />
  </Screen>
);
