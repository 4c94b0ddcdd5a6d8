import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { buildPhoneUrl } from '../../shared/phoneNumber';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';

type PlanPhoneRowProps = { phone: string };

/** Opens the dialer when pressed. A `phone` note without a number is shown as text only. */
export const PlanPhoneRow = ({ phone }: PlanPhoneRowProps) => {
  const url = buildPhoneUrl(phone);
  const [openDialer] = useAsyncAction(
    (phoneUrl: string) => Linking.openURL(phoneUrl),
    t('plans.phone.failed'),
  );
  return url === null ? (
    <ListRow
      leading={<IconTile icon={Phone} tone="neutral" />}
      title={t('plans.phone.note')}
      subtitle={phone}
    />
  ) : (
    <ListRow
      leading={<IconTile icon={Phone} />}
      title={t('plans.phone.call')}
      titleColor="accent"
      subtitle={phone}
      onPress={() => openDialer(url)}
    />
  );
};
