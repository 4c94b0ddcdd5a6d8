import type { Notifier } from '../../src/shared/services/notifier';
import type { Clock } from '../../src/shared/services/services';

export type ScheduledNotification = { id: string; date: Date; title: string; body: string };

/** `undetermined` becomes `granted` at the first request. */
export type Permission = 'undetermined' | 'granted' | 'denied';

export type FakeNotifier = Notifier & {
  /** Earliest first. */
  getScheduled(): ScheduledNotification[];
  setPermission(permission: Permission): void;
  pressNotification(id: string): void;
};

export const createFakeNotifier = (
  clock: Clock,
  initialPermission: Permission = 'undetermined',
): FakeNotifier => {
  const scheduledById = new Map<string, ScheduledNotification>();
  const undeliveredPressIds: string[] = [];
  let permission = initialPermission;
  let pressListener: ((id: string) => void) | null = null;

  return {
    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission === 'granted';
    },
    hasPermission: async () => permission === 'granted',
    async schedule(id, date, title, body) {
      if (permission !== 'granted' || date <= clock.now()) {
        return false;
      }
      scheduledById.set(id, { id, date, title, body });
      return true;
    },
    cancel: async id => void scheduledById.delete(id),
    cancelAll: async () => scheduledById.clear(),
    getScheduledIds: async () => [...scheduledById.keys()],
    subscribeToPresses(listener) {
      pressListener = listener;
      undeliveredPressIds.splice(0).forEach(id => listener(id));
      return () => (pressListener = null);
    },
    openSystemSettings: async () => undefined,
    getScheduled: () =>
      [...scheduledById.values()].sort((left, right) => left.date.getTime() - right.date.getTime()),
    setPermission: nextPermission => (permission = nextPermission),
    pressNotification: id => (pressListener ? pressListener(id) : undeliveredPressIds.push(id)),
  };
};
