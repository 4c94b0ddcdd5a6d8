import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../shared/calendarDate';
import { compareStrings, indexById } from '../../shared/collections';
import { type Appeal, isAppealOpen } from '../appeals/appeal';
import { getFilingDeadline } from '../appeals/deadline';
import { isPrescriptionActive, type Prescription } from '../prescriptions/prescription';
import type { FollowUp } from './followUp';

type DatedItem = { key: string; date: CalendarDate };

export type FilingItem = DatedItem & { kind: 'filing'; appeal: Appeal };
export type FollowUpItem = DatedItem & {
  kind: 'followUp';
  followUp: FollowUp;
  appeal: Appeal | undefined;
};
export type RenewalItem = DatedItem & { kind: 'renewal'; prescription: Prescription };

export type DeadlineItem = FilingItem | FollowUpItem | RenewalItem;

export const compareByDate = (left: DatedItem, right: DatedItem): number =>
  compareStrings(left.date, right.date);

// An item keeps its identity while its rows do, so that memoized cards skip unrelated writes.
export const createFollowUpItem = weakMapMemoize(
  (followUp: FollowUp, appeal?: Appeal): FollowUpItem => ({
    kind: 'followUp',
    key: `followUp-${followUp.id}`,
    date: followUp.dueDate,
    followUp,
    appeal,
  }),
);

export const listFollowUpItems = (followUps: FollowUp[], appeals: Appeal[]): FollowUpItem[] => {
  const appealsById = indexById(appeals);
  return followUps.map(followUp =>
    createFollowUpItem(followUp, appealsById.get(followUp.appealId ?? '')),
  );
};

/** Closing an appeal suspends its follow-ups, and undoing the move brings them back. */
export const isFollowUpPending = ({ followUp, appeal }: FollowUpItem): boolean =>
  !followUp.done && (!appeal || isAppealOpen(appeal));

const listFilingItems = weakMapMemoize((appeal: Appeal): FilingItem[] => {
  const date = getFilingDeadline(appeal);
  return date ? [{ kind: 'filing', key: `filing-${appeal.id}`, date, appeal }] : [];
});

/** A prescription needs a renewal only if it is active and outlasts its authorization. */
const listRenewalItems = (prescriptions: Prescription[], today: CalendarDate): RenewalItem[] =>
  prescriptions.flatMap(prescription => {
    const date = prescription.approvedThrough;
    return date &&
      isPrescriptionActive(prescription, today) &&
      isPrescriptionActive(prescription, date)
      ? [{ kind: 'renewal', key: `renewal-${prescription.id}`, date, prescription }]
      : [];
  });

/** Everything that is due, earliest first. On one date, filing deadlines come first. */
export const listDeadlineItems = (
  appeals: Appeal[],
  followUps: FollowUp[],
  prescriptions: Prescription[],
  today: CalendarDate,
): DeadlineItem[] =>
  [
    ...appeals.flatMap(appeal => listFilingItems(appeal)),
    ...listFollowUpItems(followUps, appeals).filter(isFollowUpPending),
    ...listRenewalItems(prescriptions, today),
  ].sort(compareByDate);
