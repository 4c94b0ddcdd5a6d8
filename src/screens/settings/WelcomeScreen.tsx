import { acceptDisclaimer } from '../../features/settings/acceptDisclaimer';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { DisclaimerPage } from '../../widgets/settings/DisclaimerPage';

export const WelcomeScreen = () => {
  const dispatch = useAppDispatch();
  const [submitAcceptance, isAcceptSlow] = useAsyncAction(() => dispatch(acceptDisclaimer()));
  return (
    <DisclaimerPage
      title={t('settings.disclaimer.title')}
      onAccept={submitAcceptance}
      isAcceptSlow={isAcceptSlow}
    />
  );
};
