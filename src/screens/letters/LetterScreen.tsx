import { selectAppeal } from '../../features/appeals/appealSelectors';
import { selectLetterVersion } from '../../features/letters/letterSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { CurrentLetter } from './CurrentLetter';
import { StoredLetter } from './StoredLetter';

export const LetterScreen = ({ route, navigation }: RootScreenProps<'Letter'>) => {
  const { appealId, letterVersionId, shouldRegenerate = false } = route.params;
  const appeal = useAppSelector(state => selectAppeal(state, appealId));
  const letterVersion = useAppSelector(state =>
    letterVersionId === undefined ? undefined : selectLetterVersion(state, letterVersionId),
  );

  if (!appeal) {
    return (
      <Screen>
        <EmptyState
          illustration="problem"
          title={t('letters.notFound.title')}
          message={t('letters.notFound.message')}
          actions={[{ label: t('letters.notFound.action'), onPress: navigation.goBack }]}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {letterVersion ? (
        <StoredLetter key={letterVersion.id} letterVersion={letterVersion} />
      ) : (
        <CurrentLetter key={appealId} appeal={appeal} shouldRegenerate={shouldRegenerate} />
      )}
    </Screen>
  );
};
