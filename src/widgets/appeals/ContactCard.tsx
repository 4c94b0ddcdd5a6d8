import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { t } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { PlanPhoneRow } from '../plans/PlanPhoneRow';

type ContactCardProps = { phone: string; onLogCall: () => void; onMessagePrescriber?: () => void };

export const ContactCard = ({ phone, onLogCall, onMessagePrescriber }: ContactCardProps) => (
  <Card hasRows>
    {phone !== '' && <PlanPhoneRow phone={phone} />}
    <ListRow
      title={t('appeals.actions.logCall')}
      subtitle={t('appeals.actions.logCallDescription')}
      leading={<IconTile icon={NotebookPen} />}
      hasChevron
      onPress={onLogCall}
    />
    {onMessagePrescriber && (
      <ListRow
        title={t('appeals.actions.messagePrescriber')}
        subtitle={t('appeals.actions.messagePrescriberDescription')}
        leading={<IconTile icon={MessageSquare} />}
        hasChevron
        onPress={onMessagePrescriber}
      />
    )}
  </Card>
);
