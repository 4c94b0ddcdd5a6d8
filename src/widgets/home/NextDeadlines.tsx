import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo } from 'react';
import type { DeadlineItem } from '../../features/deadlines/deadlineItem';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { DeadlineRow } from '../deadlines/DeadlineRow';

const MAX_ROW_COUNT = 3;

type NextDeadlinesProps = { items: DeadlineItem[]; today: CalendarDate };

export const NextDeadlines = memo(({ items, today }: NextDeadlinesProps) => {
  const navigation = useNavigation();
  const openDeadlines = () => navigation.navigate('Deadlines');
  const openItem = (item: DeadlineItem) =>
    item.kind !== 'renewal' && item.appeal
      ? navigation.navigate('AppealDetail', { appealId: item.appeal.id })
      : openDeadlines();

  return (
    <>
      <SectionHeader
        title={t('home.deadlines.title')}
        action={{ label: t('home.seeAll'), onPress: openDeadlines }}
      />
      <Card hasRows>
        {items.slice(0, MAX_ROW_COUNT).map(item => (
          <DeadlineRow key={item.key} item={item} today={today} onPress={() => openItem(item)} />
        ))}
        {items.length === 0 && (
          <ListRow
            title={t('home.deadlines.emptyTitle')}
            subtitle={t('home.deadlines.emptyMessage')}
            leading={<IconTile icon={CalendarCheck} tone="success" />}
            hasChevron
            onPress={() => navigation.navigate('FollowUpEditor')}
          />
        )}
      </Card>
    </>
  );
});
