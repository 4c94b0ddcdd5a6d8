import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';
import type { LoadedRow } from '../../features/database/tables';
import { describeLetterVersion } from '../../features/letters/describeLetterVersion';
import {
  selectCurrentLetterVersion,
  selectIsCurrentVersionOutdated,
} from '../../features/letters/letterSelectors';
import { loadLetterVersionBody } from '../../features/letters/versionThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { LetterCaption } from '../../widgets/letters/LetterCaption';
import { LetterFooter } from '../../widgets/letters/LetterFooter';
import { LetterPaper } from '../../widgets/letters/LetterPaper';
import { LetterPlaceholder } from '../../widgets/letters/LetterPlaceholder';
import { LetterScrollView } from '../../widgets/letters/LetterScrollView';
import { OutdatedLetterBanner } from '../../widgets/letters/OutdatedLetterBanner';
import { useLoadOnFocus } from './useLoadOnFocus';
import { useShareLetterVersion } from './useShareLetterVersion';

type StoredLetterProps = { letterVersion: LoadedRow<'letterVersions'> };

/** One stored version, which can be read and exported but never changed. */
export const StoredLetter = ({ letterVersion }: StoredLetterProps) => {
  const { id, appealId, version } = letterVersion;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<'Letter'>['navigation']>();
  const isCurrent = useAppSelector(state => selectCurrentLetterVersion(state, appealId)?.id === id);
  const isOutdated = useAppSelector(
    state => isCurrent && selectIsCurrentVersionOutdated(state, appealId),
  );
  const [shareVersion, isExportSlow] = useShareLetterVersion();
  const { loadState, reloadValue } = useLoadOnFocus(
    useCallback(() => dispatch(loadLetterVersionBody(id)), [id, dispatch]),
  );

  const openCurrentLetter = (shouldRegenerate: boolean) => {
    if (navigation.getState().routes.at(-2)?.name === 'Letter') {
      navigation.goBack();
      navigation.navigate('Letter', { appealId, shouldRegenerate });
    } else {
      navigation.replace('Letter', { appealId, shouldRegenerate });
    }
  };

  return (
    <>
      <ScreenHeader title={t('letters.version', { version })} />
      {loadState.status === 'loaded' ? (
        <>
          <LetterScrollView>
            {isOutdated ? (
              <OutdatedLetterBanner onRegenerate={() => openCurrentLetter(true)} />
            ) : (
              <Banner
                icon={History}
                message={
                  isCurrent ? t('letters.storedVersion.latest') : t('letters.storedVersion.earlier')
                }
                actions={[
                  {
                    label: isCurrent
                      ? t('letters.storedVersion.editAction')
                      : t('letters.storedVersion.openAction'),
                    onPress: () => openCurrentLetter(false),
                  },
                ]}
              />
            )}
            <LetterCaption text={describeLetterVersion(letterVersion)} />
            <LetterPaper body={loadState.value} />
          </LetterScrollView>
          <LetterFooter onExport={() => shareVersion(id)} isExportSlow={isExportSlow} />
        </>
      ) : (
        <LetterPlaceholder hasFailed={loadState.status === 'failed'} onRetry={reloadValue} />
      )}
    </>
  );
};
