import { Platform } from 'react-native';
import type { Permission } from '../../../dev/fakes/createFakeNotifier';

type Notification = { id: string; title: string; body: string; android?: { channelId: string } };
type Trigger = { timestamp: number; alarmManager?: { type: number } };

const isIos = Platform.OS === 'ios';
const EXACT_ALARM_TYPES = [2, 3, 4];

// Android reports a permission that was never requested as denied.
const authorizationStatuses = { undetermined: isIos ? -1 : 0, denied: 0, granted: 1 };

/** The NotifeeApiModule module. */
export const createFakeNotifee = () => {
  const triggersById = new Map<string, { notification: Notification; trigger: Trigger }>();
  const channelIds = new Set<string>();

  const getNotificationSettings = async () => ({
    authorizationStatus: authorizationStatuses[notifee.permission],
  });

  /** Android lists an exact alarm, or one without a channel, but never displays it. */
  const isDeliverable = (notification: Notification, trigger: Trigger) =>
    isIos ||
    (channelIds.has(notification.android?.channelId ?? '') &&
      !EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type ?? -1));

  const notifee = {
    permission: 'undetermined' as Permission,
    isChannelBlocked: false,
    initialNotification: null as Notification | null,
    getDeliverableTriggers: () =>
      [...triggersById.values()].filter(({ notification, trigger }) =>
        isDeliverable(notification, trigger),
      ),
    nativeModule: {
      ANDROID_API_LEVEL: 36,
      addListener: () => undefined,
      removeListeners: () => undefined,
      getNotificationSettings,
      requestPermission() {
        notifee.permission = notifee.permission === 'denied' ? 'denied' : 'granted';
        return getNotificationSettings();
      },
      createChannel: async ({ id }: { id: string }) => void channelIds.add(id),
      isChannelBlocked: async () => notifee.isChannelBlocked,
      /** Ignores the permission, as Android does. */
      createTriggerNotification: async (notification: Notification, trigger: Trigger) =>
        void triggersById.set(notification.id, { notification, trigger }),
      getTriggerNotificationIds: async () => [...triggersById.keys()],
      cancelNotification: async (id: string) => void triggersById.delete(id),
      cancelAllNotificationsWithIds: async (ids: string[]) =>
        ids.forEach(id => triggersById.delete(id)),
      cancelAllNotifications: async () => triggersById.clear(),
      /** Android returns the launch intent's notification on every call. */
      getInitialNotification: async () =>
        notifee.initialNotification && { notification: notifee.initialNotification },
      openNotificationSettings: jest.fn(async () => undefined),
    },
  };
  return notifee;
};
