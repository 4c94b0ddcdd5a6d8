import { StyleSheet, View } from 'react-native';
import {
  getSnoozeLabel,
  listSnoozeOptions,
  type SnoozableItem,
} from '../../features/deadlines/snooze';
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
    <AppText color="neutral" numberOfLines={3} style={styles.note}>
      {item.kind === 'filing'
        ? t('deadlines.snooze.filingNote', { date: formatDate(item.date, 'long') })
        : item.followUp.title}
    </AppText>
    <View style={styles.options}>
      {listSnoozeOptions(item, today).map(option => (
        <ListRow
          key={option.date}
          title={getSnoozeLabel(item, option, today)}
          subtitle={formatDate(option.date, 'full')}
          leading={<DateTile date={option.date} />}
          onPress={() => {
            onClose();
            onSelect(option.date);
          }}
        />
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  // Aligns the date tiles with the sheet's title.
  options: { marginHorizontal: -spacing.xs },
});
