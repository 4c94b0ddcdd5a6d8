import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';

type NoDenialBannerProps = { onAddFollowUp: () => void };

export const NoDenialBanner = ({ onAddFollowUp }: NoDenialBannerProps) => (
  <Banner
    icon={FileQuestionMark}
    title={t('wizard.noNotice.title')}
    message={t('wizard.noNotice.message')}
    actions={[{ label: t('wizard.noNotice.action'), onPress: onAddFollowUp }]}
  />
);
