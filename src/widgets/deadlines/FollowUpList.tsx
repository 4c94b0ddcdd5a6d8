import { useMemo } from 'react';
import type { Appeal } from '../../features/appeals/appeal';
import { compareByDate, createFollowUpItem } from '../../features/deadlines/deadlineItem';
import type { FollowUp } from '../../features/deadlines/followUp';
import type { CalendarDate } from '../../shared/calendarDate';
import { Card } from '../../shared/ui/Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FollowUpCard } from './FollowUpCard';

type FollowUpListProps = { appeal: Appeal; followUps: FollowUp[]; today: CalendarDate };

/** The follow-ups of one appeal, unfinished ones first, each with complete, snooze and edit. */
export const FollowUpList = ({ appeal, followUps, today }: FollowUpListProps) => {
  const items = useMemo(
    () =>
      followUps
        .map(followUp => createFollowUpItem(followUp, appeal))
        .sort(
          (left, right) =>
            Number(left.followUp.done) - Number(right.followUp.done) || compareByDate(left, right),
        ),
    [appeal, followUps],
  );
  return (
    <DoubleTapGuard rowCount={followUps.filter(({ done }) => !done).length}>
      <Card hasRows>
        {items.map(item => (
          <FollowUpCard key={item.key} item={item} today={today} />
        ))}
      </Card>
    </DoubleTapGuard>
  );
};
