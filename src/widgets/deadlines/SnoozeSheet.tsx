import { StyleSheet } from 'react-native';
import { listSnoozeOptions, type SnoozableItem } from '../../features/deadlines/snooze';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { DateTile } from '../../shared/ui/DateTile';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/overlay/Sheet';

type SnoozeSheetProps = {
  item: SnoozableItem;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
};

export const SnoozeSheet = ({ item, today, onSelect, onClose }: SnoozeSheetProps) => (
  <Sheet title={t(`deadlines.snooze.${item.kind}Title`)} onClose={onClose}>
    {item.kind === 'filing' && (
      <AppText color="neutral" style={styles.note}>
        {t('deadlines.snooze.filingNote', { date: formatDate(item.date, 'long') })}
      </AppText>
    )}
    {listSnoozeOptions(item, today).map(({ date, dayCount }) => (
      <ListRow
        key={date}
        title={
          dayCount === null
            ? t('deadlines.snooze.deadlineDay')
            : t('deadlines.snooze.days', { count: dayCount })
        }
        subtitle={formatDate(date, 'full')}
        leading={<DateTile date={date} />}
        onPress={() => {
          onClose();
          onSelect(date);
        }}
      />
    ))}
  </Sheet>
);

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
