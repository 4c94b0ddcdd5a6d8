import { useIsFocused, useNavigation } from '@react-navigation/native';
import { t } from '../../shared/i18n/translate';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';

/** Replaces a route whose appeal does not exist, such as the target of an old reminder. */
export const MissingAppealScreen = () => {
  const navigation = useNavigation();
  // A route loses focus when it starts to close, so a deliberate deletion shows no message.
  const isFocused = useIsFocused();
  return (
    <Screen>
      <ScreenHeader title={t('appeals.detail.title')} />
      {isFocused && (
        <ScrollBody>
          <EmptyState
            illustration="appeals"
            title={t('appeals.missing.title')}
            message={t('appeals.missing.message')}
            actions={[{ label: t('appeals.missing.action'), onPress: navigation.goBack }]}
          />
        </ScrollBody>
      )}
    </Screen>
  );
};
