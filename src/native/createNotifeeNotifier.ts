import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '../shared/i18n/translate';
import type { Notifier } from '../shared/services/notifier';
import { listenForPresses } from './listenForPresses';

const CHANNEL_ID = 'reminders';

/** Does nothing on iOS. On Android it keeps the user's settings for an existing channel. */
const createChannel = () =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.channelName'),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });

const hasPermission = async (): Promise<boolean> => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
};

const scheduleNotification: Notifier['schedule'] = async (id, date, title, body) => {
  // Android accepts a trigger without permission, and then displays nothing.
  if (!(await hasPermission())) {
    return false;
  }
  await createChannel();
  const timestamp = date.getTime();
  if (timestamp <= Date.now()) {
    return false;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { timestamp: String(timestamp) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm needs a permission that Android 14 denies by default, and is dropped
      // without it. An inexact alarm needs none.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
  return true;
};

export const createNotifeeNotifier = (): Notifier => ({
  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
    return hasPermission();
  },
  hasPermission,
  schedule: scheduleNotification,
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  subscribeToPresses: listenForPresses(),
  // `openNotificationSettings` does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
});
