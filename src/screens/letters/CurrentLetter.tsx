import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Appeal } from '../../features/appeals/appeal';
import { loadCurrentLetter } from '../../features/letters/draftThunks';
import { findMissingAnswers } from '../../features/letters/missingAnswers';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { LetterPlaceholder } from '../../widgets/letters/LetterPlaceholder';
import { describeMissingAnswers } from './describeMissingAnswers';
import { LetterWorkspace } from './LetterWorkspace';
import { useDraftAutosave } from './useDraftAutosave';
import { useLoadOnFocus } from './useLoadOnFocus';

type CurrentLetterProps = { appeal: Appeal; shouldRegenerate: boolean };

export const CurrentLetter = ({ appeal, shouldRegenerate }: CurrentLetterProps) => {
  const appealId = appeal.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const autosave = useDraftAutosave(appealId);
  const { getPendingLetter } = autosave;
  // Text whose write failed is newer than the stored draft.
  const { loadState, setValue, reloadValue } = useLoadOnFocus(
    useCallback(
      async () => getPendingLetter() ?? dispatch(loadCurrentLetter(appealId)),
      [appealId, dispatch, getPendingLetter],
    ),
  );

  if (loadState.status === 'loaded' && loadState.value) {
    return (
      <LetterWorkspace
        appeal={appeal}
        letter={loadState.value}
        autosave={autosave}
        onChange={setValue}
        shouldRegenerate={shouldRegenerate}
      />
    );
  }
  return (
    <>
      <ScreenHeader title={t('letters.title')} />
      {loadState.status === 'loaded' ? (
        <ScrollBody>
          <EmptyState
            illustration="appeals"
            title={t('letters.missing.title')}
            message={
              findMissingAnswers(appeal).length > 0
                ? describeMissingAnswers(appeal)
                : t('letters.missing.unseenMessage')
            }
            actions={[
              {
                label: t('letters.missing.action'),
                onPress: () => navigation.navigate('Wizard', { appealId }),
              },
            ]}
          />
        </ScrollBody>
      ) : (
        <LetterPlaceholder hasFailed={loadState.status === 'failed'} onRetry={reloadValue} />
      )}
    </>
  );
};
