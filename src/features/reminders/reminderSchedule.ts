import { weakMapMemoize } from '@reduxjs/toolkit';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '../../shared/calendarDate';
import { groupItems } from '../../shared/collections';
import { t } from '../../shared/i18n/translate';
import type { Records } from '../database/tables';
import { type DeadlineItem, type FilingItem, listDeadlineItems } from '../deadlines/deadlineItem';
import { calculateSupply } from '../payments/supply';
import { isPrescriptionActive } from '../prescriptions/prescription';
import { getFilingReminderId, getPrescriptionReminderId } from './reminderId';
import { calculateReminderTimes } from './reminderTimes';

/** Android keeps 50 pending triggers, and iOS 64. */
const MAX_REMINDER_COUNT = 50;
const RENEWAL_LEAD_DAY_COUNT = 30;
const REFILL_LEAD_DAY_COUNT = 5;

type Trigger = {
  id: string;
  kind: DeadlineItem['kind'] | 'refill';
  dueDate: CalendarDate;
  leadDayCount: number;
};

export type Reminder = { id: string; time: Date; title: string; body: string };

/** A snooze is one more lead day, so it cannot duplicate a regular reminder. */
const listFilingLeadDays = ({ appeal, date }: FilingItem, leadDays: number[]): number[] =>
  appeal.snoozedUntil !== null && appeal.snoozedUntil <= date
    ? [...new Set([...leadDays, countDaysBetween(appeal.snoozedUntil, date)])]
    : leadDays;

const listDeadlineTriggers = (item: DeadlineItem, leadDays: number[]): Trigger[] => {
  const { kind, date: dueDate } = item;
  switch (kind) {
    case 'filing':
      return listFilingLeadDays(item, leadDays).map(leadDayCount => {
        const id = getFilingReminderId(item.appeal.id, leadDayCount);
        return { id, kind, dueDate, leadDayCount };
      });
    case 'followUp':
      return [{ id: item.followUp.notificationId, kind, dueDate, leadDayCount: 0 }];
    case 'renewal': {
      const id = getPrescriptionReminderId(kind, item.prescription.id);
      return [{ id, kind, dueDate, leadDayCount: RENEWAL_LEAD_DAY_COUNT }];
    }
  }
};

const listRefillTriggers = (records: Records, today: CalendarDate): Trigger[] => {
  const paymentsById = groupItems(records.payments, payment => payment.prescriptionId);
  return records.prescriptions
    .filter(prescription => isPrescriptionActive(prescription, today))
    .flatMap(prescription => {
      const dueDate = calculateSupply(paymentsById.get(prescription.id) ?? [], today)?.runOutDate;
      const id = getPrescriptionReminderId('refill', prescription.id);
      return dueDate && isPrescriptionActive(prescription, dueDate)
        ? [{ id, kind: 'refill', dueDate, leadDayCount: REFILL_LEAD_DAY_COUNT }]
        : [];
    });
};

/** Takes no record, so that no drug, insurer or follow-up title can reach the lock screen. */
const getReminderText = weakMapMemoize((kind: Trigger['kind'], leadDayCount: number) => ({
  title: t(`reminders.notifications.${kind}Title`),
  body:
    kind === 'filing' && leadDayCount === 0
      ? t('reminders.notifications.filingToday')
      : t(`reminders.notifications.${kind}Body`, { count: leadDayCount }),
}));

/** Derives every reminder that should be pending at `now`, earliest first. */
export const buildReminderSchedule = (records: Records, now: Date): Reminder[] => {
  const { appeals, followUps, prescriptions, settings } = records;
  if (!settings.notificationsOn) {
    return [];
  }
  const today = toCalendarDate(now);
  const triggers = [
    ...listDeadlineItems(appeals, followUps, prescriptions, today).flatMap(item =>
      listDeadlineTriggers(item, settings.reminderLeadDays),
    ),
    ...(settings.refillRemindersOn ? listRefillTriggers(records, today) : []),
  ];
  return triggers
    .filter(({ dueDate }) => dueDate >= today)
    .flatMap(trigger =>
      calculateReminderTimes(trigger.dueDate, [trigger.leadDayCount], now).map(time => ({
        ...trigger,
        time,
      })),
    )
    .sort((left, right) => left.time.getTime() - right.time.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, time, kind, leadDayCount }) => ({
      id,
      time,
      ...getReminderText(kind, leadDayCount),
    }));
};
