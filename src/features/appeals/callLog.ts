import * as v from 'valibot';
import {
  dateColumn,
  idColumn,
  lineColumn,
  paragraphColumn,
  timestampColumn,
} from '../../shared/validation/columnSchemas';

export const callLogSchema = v.object({
  id: idColumn,
  appealId: idColumn,
  callDate: dateColumn,
  contactName: lineColumn,
  referenceNo: lineColumn,
  summary: paragraphColumn,
  createdAt: timestampColumn,
});
export type CallLog = v.InferOutput<typeof callLogSchema>;
