import { StyleSheet } from 'react-native';
import type { DeadlineItem } from '../../features/deadlines/deadlineItem';
import {
  getDeadlineStatus,
  getDeadlineSubtitle,
  getDeadlineTitle,
} from '../../features/deadlines/describeDeadline';
import type { CalendarDate } from '../../shared/calendarDate';
import { AppText } from '../../shared/ui/AppText';
import { DateTile } from '../../shared/ui/DateTile';
import { ListRow } from '../../shared/ui/ListRow';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';

type DeadlineRowProps = { item: DeadlineItem; today: CalendarDate; onPress: () => void };

export const DeadlineRow = ({ item, today, onPress }: DeadlineRowProps) => {
  const { label, tone } = getDeadlineStatus(item, today);
  const isCramped = useIsRowCramped();
  return (
    <ListRow
      title={getDeadlineTitle(item)}
      subtitle={getDeadlineSubtitle(item, today)}
      leading={<DateTile date={item.date} tone={tone} />}
      trailing={
        <AppText
          variant="chip"
          color={tone === 'accent' ? 'neutral' : tone}
          style={isCramped && styles.crampedStatus}
        >
          {label}
        </AppText>
      }
      onPress={onPress}
    />
  );
};

// A long status wraps, which leaves the width to the title.
const styles = StyleSheet.create({ crampedStatus: { maxWidth: 84, textAlign: 'right' } });
