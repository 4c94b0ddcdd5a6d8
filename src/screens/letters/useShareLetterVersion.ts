import { shareLetterVersion } from '../../features/letters/shareThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';

export const useShareLetterVersion = () => {
  const dispatch = useAppDispatch();
  return useAsyncAction(
    (letterVersionId: string) => dispatch(shareLetterVersion(letterVersionId)),
    t('letters.errors.exportFailed'),
  );
};
