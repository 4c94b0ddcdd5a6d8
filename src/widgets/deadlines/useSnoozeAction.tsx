import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { type SnoozableItem, snoozeItem } from '../../features/deadlines/snooze';
import { useAppDispatch } from '../../features/store/hooks';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import type { RowAction } from './RowActions';
import { SnoozeSheet } from './SnoozeSheet';

/** Returns the Snooze button of `item`, and the sheet that the caller renders. */
export const useSnoozeAction = (item: SnoozableItem, today: CalendarDate) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [snoozeUntil] = useAsyncAction(async (date: CalendarDate) => {
    await dispatch(snoozeItem(item, date));
    const messageKey = item.kind === 'filing' ? 'reminderAdded' : 'moved';
    showToast({
      message: t(`deadlines.toasts.${messageKey}`, { date: formatDate(date, 'monthDay') }),
    });
  });

  const snoozeAction: RowAction = {
    label: t('deadlines.actions.snooze'),
    icon: AlarmClock,
    onPress: () => setIsSheetOpen(true),
  };
  const snoozeSheet = isSheetOpen && (
    <SnoozeSheet
      item={item}
      today={today}
      onSelect={snoozeUntil}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { snoozeAction, snoozeSheet };
};
