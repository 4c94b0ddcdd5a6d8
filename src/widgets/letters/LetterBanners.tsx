import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Appeal } from '../../features/appeals/appeal';
import { getFilingDeadline } from '../../features/appeals/deadline';
import { getLetterLevel, isOutsideReview } from '../../features/letters/letterLevel';
import { isLetterOutdated, type LetterText } from '../../features/letters/letterText';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';

type LetterBannersProps = { appeal: Appeal; letter: LetterText; onRegenerate: () => void };

export const LetterBanners = ({ appeal, letter, onRegenerate }: LetterBannersProps) => (
  <>
    {isLetterOutdated(letter, appeal) && (
      <Banner
        icon={History}
        tone="warning"
        title={t('letters.outdated.title')}
        message={t('letters.outdated.message')}
        actions={[{ label: t('letters.outdated.action'), onPress: onRegenerate }]}
      />
    )}
    {isOutsideReview(getLetterLevel(appeal)) && getFilingDeadline(appeal) !== null && (
      <Banner
        icon={MapPin}
        title={t('letters.outsideReview.title')}
        message={t('letters.outsideReview.message')}
      />
    )}
  </>
);
