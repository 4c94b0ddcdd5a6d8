import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { DisclaimerPage } from '../../widgets/settings/DisclaimerPage';

export const DisclaimerScreen = ({ navigation }: RootScreenProps<'Disclaimer'>) => (
  <DisclaimerPage
    title={t('settings.about.title')}
    onAccept={navigation.goBack}
    onBack={navigation.goBack}
  />
);
