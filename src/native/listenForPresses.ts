import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifier } from '../shared/services/notifier';

/**
 * Registers Notifee's event handlers and returns the subscribe function. Call it while the bundle
 * loads: Android delivers background events without mounting the app.
 */
export const listenForPresses = (): Notifier['subscribeToPresses'] => {
  const handledKeys = new Set<string>();
  const undeliveredIds: string[] = [];
  let currentListener: ((id: string) => void) | null = null;

  const handlePress = (notification: Notification | undefined) => {
    // Android can report one press both as an event and as the initial notification. The
    // timestamp distinguishes a later notification that reuses the id.
    const key = `${notification?.id}@${notification?.data?.timestamp}`;
    if (!notification?.id || handledKeys.has(key)) {
      return;
    }
    handledKeys.add(key);
    if (currentListener) {
      currentListener(notification.id);
    } else {
      undeliveredIds.push(notification.id);
    }
  };

  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    currentListener = listener;
    undeliveredIds.splice(0).forEach(id => listener(id));
    // iOS reports the press that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(
        initial => handlePress(initial?.notification),
        // Without the initial notification, the app opens on Home.
        () => undefined,
      );
    }
    return () => {
      currentListener = null;
    };
  };
};
