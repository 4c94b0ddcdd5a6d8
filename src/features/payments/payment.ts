import * as v from 'valibot';
import {
  centsColumn,
  createIntegerColumn,
  dateColumn,
  idColumn,
  lineColumn,
  paragraphColumn,
  timestampColumn,
} from '../../shared/validation/columnSchemas';

export const MAX_DAYS_SUPPLY = 365;

export const paymentSchema = v.object({
  id: idColumn,
  prescriptionId: idColumn,
  /** `planId` and `strength` are those of this fill; later prescription edits leave them alone. */
  planId: v.nullable(idColumn),
  strength: lineColumn,
  fillDate: dateColumn,
  amountCents: centsColumn,
  daysSupply: createIntegerColumn(1, MAX_DAYS_SUPPLY),
  pharmacy: v.nullable(lineColumn),
  savingsCardUsed: v.boolean(),
  note: v.nullable(paragraphColumn),
  createdAt: timestampColumn,
});
export type Payment = v.InferOutput<typeof paymentSchema>;
