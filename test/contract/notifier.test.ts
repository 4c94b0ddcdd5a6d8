import { Platform } from 'react-native';
import { createFakeNotifier, type Permission } from '../../dev/fakes/createFakeNotifier';
import { loadNativeServices, setUpPhone } from './fakeDevice/createFakeDevice';

const NOW = new Date('2026-05-04T15:00');
const TOMORROW = new Date('2026-05-05T09:00');
const NEXT_WEEK = new Date('2026-05-11T09:00');
const PRESS_EVENT_TYPE = 1;
const DELIVERED_EVENT_TYPE = 3;

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const emitForegroundEvent = (type: number, notification: object) =>
  require('react-native').DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification },
  });

const setUpPhoneNotifier = async (permission: Permission) => {
  const { notifier, device } = await setUpPhone();
  device.notifee.permission = permission;
  const getNotification = (id: string) =>
    device.notifee.getDeliverableTriggers().find(({ notification }) => notification.id === id)!
      .notification;
  return {
    notifier,
    device,
    getNotification,
    pressNotification: (id: string) => emitForegroundEvent(PRESS_EVENT_TYPE, getNotification(id)),
    getScheduled: () =>
      device.notifee
        .getDeliverableTriggers()
        .map(({ notification: { id, title, body }, trigger }) => ({
          id,
          title,
          body,
          date: new Date(trigger.timestamp),
        })),
  };
};

const setUps = {
  async fake(permission: Permission) {
    const notifier = createFakeNotifier({ now: () => NOW }, permission);
    return { notifier, ...notifier };
  },
  phone: setUpPhoneNotifier,
};

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['setImmediate', 'nextTick'] }));

describe.each(Object.entries(setUps))('Notifier contract: %s', (_name, setUp) => {
  it('has no permission before the first request', async () => {
    const { notifier } = await setUp('undetermined');
    expect(await notifier.hasPermission()).toBe(false);
  });

  it.each([
    ['undetermined', true],
    ['denied', false],
  ] as const)('resolves requestPermission from %s to %s', async (permission, expected) => {
    const { notifier } = await setUp(permission);
    expect(await notifier.requestPermission()).toBe(expected);
  });

  it('schedules a notification that the system will display', async () => {
    const { notifier, getScheduled } = await setUp('granted');
    expect(await notifier.schedule('a', TOMORROW, 'Title', 'Body')).toBe(true);
    expect(getScheduled()).toEqual([{ id: 'a', date: TOMORROW, title: 'Title', body: 'Body' }]);
  });

  it('replaces a pending notification with the same id', async () => {
    const { notifier, getScheduled } = await setUp('granted');
    await notifier.schedule('a', TOMORROW, 'Title', 'Body');
    await notifier.schedule('a', NEXT_WEEK, 'Title', 'Body');
    expect(getScheduled()).toMatchObject([{ date: NEXT_WEEK }]);
  });

  it.each([
    ['without permission', 'denied', TOMORROW],
    ['for the current instant', 'granted', NOW],
    ['for a past date', 'granted', new Date('2025-07-09T09:00')],
  ] as const)('schedules nothing %s', async (_case, permission, date) => {
    const { notifier } = await setUp(permission);
    expect(await notifier.schedule('a', date, 'Title', 'Body')).toBe(false);
    expect(await notifier.getScheduledIds()).toEqual([]);
  });

  it('cancels only the given id', async () => {
    const { notifier } = await setUp('granted');
    await notifier.schedule('a', TOMORROW, 'Title', 'Body');
    await notifier.schedule('b', TOMORROW, 'Title', 'Body');
    await notifier.cancel('a');
    expect(await notifier.getScheduledIds()).toEqual(['b']);
  });

  it('leaves no id after cancelAll', async () => {
    const { notifier } = await setUp('granted');
    await notifier.schedule('a', TOMORROW, 'Title', 'Body');
    await notifier.cancelAll();
    expect(await notifier.getScheduledIds()).toEqual([]);
  });

  it('delivers a press that preceded the subscription', async () => {
    const { notifier, pressNotification } = await setUp('granted');
    const listener = jest.fn();
    await notifier.schedule('a', TOMORROW, 'Title', 'Body');
    pressNotification('a');
    notifier.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('delivers a press of a later notification that reuses the id', async () => {
    const { notifier, pressNotification } = await setUp('granted');
    const listener = jest.fn();
    notifier.subscribeToPresses(listener);
    for (const date of [TOMORROW, NEXT_WEEK]) {
      await notifier.schedule('a', date, 'Title', 'Body');
      pressNotification('a');
    }
    expect(listener.mock.calls).toEqual([['a'], ['a']]);
  });

  it('does not call a listener that has unsubscribed', async () => {
    const { notifier, pressNotification } = await setUp('granted');
    const listener = jest.fn();
    await notifier.schedule('a', TOMORROW, 'Title', 'Body');
    notifier.subscribeToPresses(listener)();
    pressNotification('a');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('phone notifier', () => {
  const setUpScheduledNotification = async () => {
    const phone = await setUpPhoneNotifier('granted');
    await phone.notifier.schedule('a', TOMORROW, 'Title', 'Body');
    return { ...phone, notification: phone.getNotification('a'), listener: jest.fn() };
  };

  it('ignores an event other than a press', async () => {
    const { notifier, notification, listener } = await setUpScheduledNotification();
    notifier.subscribeToPresses(listener);
    emitForegroundEvent(DELIVERED_EVENT_TYPE, notification);
    expect(listener).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    it('delivers a press from a background event', async () => {
      const { notifier, notification, listener } = await setUpScheduledNotification();
      notifier.subscribeToPresses(listener);
      require('react-native').DeviceEventEmitter.emit('app.notifee.notification-event-background', {
        type: PRESS_EVENT_TYPE,
        detail: { notification },
      });
      expect(listener.mock.calls).toEqual([['a']]);
    });

    it("opens the app's page in Settings", async () => {
      const { notifier } = await setUpPhone();
      await notifier.openSystemSettings();
      expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
    });
  }

  if (Platform.OS === 'android') {
    it('sets the monochrome icon and a press action that launches the app', async () => {
      const { notification } = await setUpScheduledNotification();
      expect(notification.android).toMatchObject({
        smallIcon: 'ic_notification',
        pressAction: { launchActivity: 'default' },
      });
    });

    it('has no permission while the channel is blocked', async () => {
      const { notifier, device } = await setUpPhoneNotifier('granted');
      device.notifee.isChannelBlocked = true;
      expect(await notifier.hasPermission()).toBe(false);
    });

    it('delivers the initial notification after a cold start', async () => {
      const { device, notification, listener } = await setUpScheduledNotification();
      device.notifee.initialNotification = notification;
      loadNativeServices(device).notifier.subscribeToPresses(listener);
      await flushPromises();
      expect(listener.mock.calls).toEqual([['a']]);
    });

    it('delivers once a press that is both an event and the initial notification', async () => {
      const { notifier, device, notification, listener } = await setUpScheduledNotification();
      device.notifee.initialNotification = notification;
      emitForegroundEvent(PRESS_EVENT_TYPE, notification);
      notifier.subscribeToPresses(listener);
      await flushPromises();
      expect(listener.mock.calls).toEqual([['a']]);
    });

    it('delivers a press from the headless task', async () => {
      const { notifier, notification, listener } = await setUpScheduledNotification();
      notifier.subscribeToPresses(listener);
      require('react-native').AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', {
        type: PRESS_EVENT_TYPE,
        detail: { notification },
      });
      await flushPromises();
      expect(listener.mock.calls).toEqual([['a']]);
    });

    it("opens the app's notification settings", async () => {
      const { notifier, device } = await setUpPhone();
      await notifier.openSystemSettings();
      expect(device.notifee.nativeModule.openNotificationSettings).toHaveBeenCalled();
    });
  }
});
