import * as v from 'valibot';
import { createId } from '../../shared/createId';
import { dateColumn, idColumn, requiredLineColumn } from '../../shared/validation/columnSchemas';

export const followUpSchema = v.object({
  id: idColumn,
  /** Null for a task without a written denial, such as an expired authorization. */
  appealId: v.nullable(idColumn),
  dueDate: dateColumn,
  title: requiredLineColumn,
  done: v.boolean(),
  /** Stable for the life of the follow-up, so that rescheduling replaces its reminder. */
  notificationId: idColumn,
});
export type FollowUp = v.InferOutput<typeof followUpSchema>;

export const createFollowUp = (
  fields: Pick<FollowUp, 'appealId' | 'dueDate' | 'title'>,
): FollowUp => {
  const id = createId();
  return { ...fields, id, done: false, notificationId: `followUp-${id}` };
};
