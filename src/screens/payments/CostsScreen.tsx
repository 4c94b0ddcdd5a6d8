import { t } from '../../shared/i18n/translate';
import { Screen } from '../../shared/ui/screen/Screen';
import { TabHeader } from '../../shared/ui/screen/TabHeader';

export const CostsScreen = () => (
  <Screen>
    <TabHeader title={t('common.tabs.costs')} />
  </Screen>
);
