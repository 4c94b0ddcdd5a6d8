import Bell from 'lucide-react-native/icons/bell';
import { type Appeal, isAppealOpen } from '../../features/appeals/appeal';
import type { FollowUp } from '../../features/deadlines/followUp';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { FollowUpList } from '../deadlines/FollowUpList';

type FollowUpSectionProps = {
  appeal: Appeal;
  followUps: FollowUp[];
  today: CalendarDate;
  onAdd: () => void;
};

/** A closed appeal sends no reminders, so it lists its follow-ups but accepts no new one. */
export const FollowUpSection = ({ appeal, followUps, today, onAdd }: FollowUpSectionProps) => {
  const isOpen = isAppealOpen(appeal);
  if (!isOpen && followUps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('appeals.detail.followUps')}
        action={isOpen ? { label: t('appeals.actions.addFollowUp'), onPress: onAdd } : undefined}
      />
      {followUps.length > 0 ? (
        <FollowUpList appeal={appeal} followUps={followUps} today={today} />
      ) : (
        <Card hasRows>
          <ListRow
            title={t('appeals.detail.noFollowUps')}
            subtitle={t('appeals.detail.noFollowUpsMessage')}
            leading={<IconTile icon={Bell} tone="neutral" />}
          />
        </Card>
      )}
    </>
  );
};
