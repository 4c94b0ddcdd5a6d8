import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { isAppealOpen } from '../../features/appeals/appeal';
import type { FollowUpItem } from '../../features/deadlines/deadlineItem';
import { updateFollowUp } from '../../features/deadlines/followUpThunks';
import { useAppDispatch } from '../../features/store/hooks';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { DeadlineRow } from './DeadlineRow';
import { RowActions } from './RowActions';
import { useSnoozeAction } from './useSnoozeAction';

type FollowUpCardProps = { item: FollowUpItem; today: CalendarDate };

export const FollowUpCard = memo(({ item, today }: FollowUpCardProps) => {
  const { followUp, appeal } = item;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { snoozeAction, snoozeSheet } = useSnoozeAction(item, today);

  const [reopenFollowUp] = useAsyncAction(async () => {
    await dispatch(updateFollowUp(followUp.id, { done: false }));
    showToast({ message: t('deadlines.toasts.reopened') });
  });
  const [completeFollowUp] = useAsyncAction(async () => {
    await dispatch(updateFollowUp(followUp.id, { done: true }));
    showToast({
      message: t('deadlines.toasts.completed'),
      action: { label: t('common.actions.undo'), onPress: reopenFollowUp },
    });
  });

  const actions = followUp.done
    ? [{ label: t('deadlines.actions.reopen'), icon: RotateCcw, onPress: reopenFollowUp }]
    : [
        snoozeAction,
        { label: t('deadlines.actions.complete'), icon: Check, onPress: completeFollowUp },
      ];

  return (
    <>
      <DeadlineRow
        item={item}
        today={today}
        onPress={() => navigation.navigate('FollowUpEditor', { followUpId: followUp.id })}
      />
      {(!appeal || isAppealOpen(appeal)) && (
        <RowActions rowTitle={followUp.title} actions={actions} />
      )}
      {snoozeSheet}
    </>
  );
});
