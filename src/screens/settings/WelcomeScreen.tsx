import { acceptDisclaimer } from '../../features/settings/acceptDisclaimer';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/screen/Screen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';

export const WelcomeScreen = () => {
  const dispatch = useAppDispatch();
  const [accept, isAccepting] = useAsyncAction(() => dispatch(acceptDisclaimer()));
  return (
    <Screen>
      <Button label={t('settings.disclaimer.accept')} onPress={accept} isBusy={isAccepting} />
    </Screen>
  );
};
