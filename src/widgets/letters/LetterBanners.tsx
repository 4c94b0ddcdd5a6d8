import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import type { Appeal } from '../../features/appeals/appeal';
import { getFilingDeadline } from '../../features/appeals/deadline';
import { isOutsideReview } from '../../features/letters/letterLevel';
import { isLetterOutdated, type LetterText } from '../../features/letters/letterText';
import { getRecipient } from '../../features/letters/recipient';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { OutdatedLetterBanner } from './OutdatedLetterBanner';

type LetterBannersProps = {
  appeal: Appeal;
  letter: LetterText;
  isExported: boolean;
  onRegenerate: () => void;
  onReviewAnswers: () => void;
  onMarkSubmitted: () => void;
};

const isOfficeUnknown = (appeal: Appeal): boolean => {
  const { address, fax } = getRecipient(appeal);
  return isOutsideReview(appeal.level) && getFilingDeadline(appeal) !== null && !address && !fax;
};

export const LetterBanners = ({
  appeal,
  letter,
  isExported,
  onRegenerate,
  onReviewAnswers,
  onMarkSubmitted,
}: LetterBannersProps) => {
  const isOutdated = isLetterOutdated(letter, appeal);
  const isReadyToSend = isExported && !isOutdated && getFilingDeadline(appeal) !== null;
  return (
    <>
      {isOutdated && <OutdatedLetterBanner onRegenerate={onRegenerate} />}
      {isReadyToSend && (
        <Banner
          icon={Send}
          title={t('letters.exported.title')}
          message={t('letters.exported.message')}
          actions={[{ label: t('letters.exported.action'), onPress: onMarkSubmitted }]}
        />
      )}
      {isOfficeUnknown(appeal) && (
        <Banner
          icon={MapPin}
          title={t('letters.outsideReview.title')}
          message={t('letters.outsideReview.message')}
          actions={[{ label: t('letters.outsideReview.action'), onPress: onReviewAnswers }]}
        />
      )}
    </>
  );
};
