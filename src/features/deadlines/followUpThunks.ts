import { commitChanges } from '../store/commitChanges';
import { selectFollowUps } from '../store/selectors';
import type { FollowUp } from './followUp';

/** Inserts `followUp`, or replaces the stored one with the same id. */
export const saveFollowUp = (followUp: FollowUp) =>
  commitChanges(state => {
    const { id, ...fields } = followUp;
    return selectFollowUps(state).some(stored => stored.id === id)
      ? [{ type: 'update', table: 'followUps', ids: [id], fields }]
      : [{ type: 'insert', table: 'followUps', row: followUp }];
  });

export const updateFollowUp = (
  followUpId: string,
  fields: Partial<Pick<FollowUp, 'done' | 'dueDate'>>,
) => commitChanges(() => [{ type: 'update', table: 'followUps', ids: [followUpId], fields }]);

export const deleteFollowUp = (followUpId: string) =>
  commitChanges(() => [{ type: 'delete', table: 'followUps', ids: [followUpId] }]);
