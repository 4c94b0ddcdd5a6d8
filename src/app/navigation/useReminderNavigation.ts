import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReminderTarget } from '../../features/reminders/reminderId';
import { subscribeToReminderPresses } from '../../features/reminders/reminderThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import type { RootRoutes } from '../../shared/navigation/routes';
import { useOverlayRegistry } from '../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';

type RootNavigation = NavigationContainerRef<RootRoutes>;

const openTarget = (navigation: RootNavigation, target: ReminderTarget): void => {
  switch (target.type) {
    case 'appeal':
      return navigation.navigate('AppealDetail', { appealId: target.appealId });
    case 'deadlines':
      return navigation.navigate('Deadlines');
    case 'prescriptions':
      return navigation.navigate('Tabs', { screen: 'Prescriptions' }, { pop: true });
  }
};

/** Opens tapped reminders. The notifier holds a cold-start tap until `isReady` allows subscribing. */
export const useReminderNavigation = (navigation: RootNavigation, isReady: boolean): void => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { closeOverlays } = useOverlayRegistry();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return dispatch(
      subscribeToReminderPresses(target => {
        if (!target) {
          showToast({ tone: 'error', message: t('reminders.recordGone') });
          return;
        }
        // An open dialog would appear to ask about the reminder's record, but act on its own.
        closeOverlays();
        openTarget(navigation, target);
      }),
    );
  }, [closeOverlays, dispatch, isReady, navigation, showToast]);
};
