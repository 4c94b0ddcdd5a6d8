import { addCalendarDays, type CalendarDate, countDaysBetween } from '../../shared/calendarDate';
import type { Payment } from './payment';
import { sortOldestFirst } from './paymentTotals';

export type Supply = {
  /** The first day that the logged fills do not cover. */
  runOutDate: CalendarDate;
  /** 0 on and after `runOutDate`. */
  daysLeft: number;
  /** `daysLeft` as a share, from 0 to 1, of the supply on hand after the latest fill. */
  fraction: number;
};

/**
 * Derives the supply from one prescription's `payments`, or null if there are none. An early
 * refill adds to the remaining days; a late refill starts from its own `fillDate`.
 */
export const calculateSupply = (
  payments: readonly Payment[],
  today: CalendarDate,
): Supply | null => {
  let latestFillDate: CalendarDate | null = null;
  let daysOnHand = 0;
  for (const { fillDate, daysSupply } of sortOldestFirst(payments)) {
    const daysUsed = countDaysBetween(latestFillDate ?? fillDate, fillDate);
    daysOnHand = Math.max(daysOnHand - daysUsed, 0) + daysSupply;
    latestFillDate = fillDate;
  }
  if (latestFillDate === null) {
    return null;
  }
  const runOutDate = addCalendarDays(latestFillDate, daysOnHand);
  const daysLeft = Math.max(countDaysBetween(today, runOutDate), 0);
  return { runOutDate, daysLeft, fraction: Math.min(daysLeft / daysOnHand, 1) };
};
