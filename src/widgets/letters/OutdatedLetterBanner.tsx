import History from 'lucide-react-native/icons/history';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';

type OutdatedLetterBannerProps = { onRegenerate: () => void };

export const OutdatedLetterBanner = ({ onRegenerate }: OutdatedLetterBannerProps) => (
  <Banner
    icon={History}
    tone="warning"
    title={t('letters.outdated.title')}
    message={t('letters.outdated.message')}
    actions={[{ label: t('letters.outdated.action'), onPress: onRegenerate }]}
  />
);
