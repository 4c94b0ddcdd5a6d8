import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { memo } from 'react';
import type { FilingItem } from '../../features/deadlines/deadlineItem';
import { selectIsReadyToSubmit } from '../../features/deadlines/deadlineSelectors';
import { getDeadlineTitle } from '../../features/deadlines/describeDeadline';
import { selectCanRemind } from '../../features/reminders/reminderSelectors';
import { useAppSelector } from '../../features/store/hooks';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { DeadlineRow } from './DeadlineRow';
import { type RowAction, RowActions } from './RowActions';
import { useSnoozeAction } from './useSnoozeAction';

type FilingCardProps = { item: FilingItem; today: CalendarDate };

export const FilingCard = memo(({ item, today }: FilingCardProps) => {
  const appealId = item.appeal.id;
  const navigation = useNavigation();
  const isReadyToSubmit = useAppSelector(state => selectIsReadyToSubmit(state, item.appeal));
  const canRemind = useAppSelector(selectCanRemind);
  const { snoozeAction, snoozeSheet } = useSnoozeAction(item, today);

  const completeAction: RowAction = isReadyToSubmit
    ? {
        label: t('deadlines.actions.markSubmitted'),
        icon: Check,
        onPress: () => navigation.navigate('MarkSubmitted', { appealId }),
      }
    : {
        label: t('deadlines.actions.writeLetter'),
        icon: FilePenLine,
        onPress: () => navigation.navigate('Letter', { appealId }),
      };
  const canSnooze = canRemind && item.date > today;

  return (
    <>
      <DeadlineRow
        item={item}
        today={today}
        onPress={() => navigation.navigate('AppealDetail', { appealId })}
      />
      <RowActions
        rowTitle={`${getDeadlineTitle(item)}, ${item.appeal.drugNameSnapshot}`}
        actions={canSnooze ? [snoozeAction, completeAction] : [completeAction]}
      />
      {snoozeSheet}
    </>
  );
});
