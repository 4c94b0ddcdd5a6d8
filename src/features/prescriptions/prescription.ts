import * as v from 'valibot';
import type { CalendarDate } from '../../shared/calendarDate';
import {
  dateColumn,
  idColumn,
  lineColumn,
  requiredLineColumn,
  timestampColumn,
} from '../../shared/validation/columnSchemas';

export const FREQUENCIES = ['weekly', 'daily', 'other'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const prescriptionSchema = v.object({
  id: idColumn,
  drugName: requiredLineColumn,
  rxcui: v.nullable(lineColumn),
  strength: lineColumn,
  frequency: v.picklist(FREQUENCIES),
  prescriber: lineColumn,
  planId: v.nullable(idColumn),
  startDate: dateColumn,
  endDate: v.nullable(dateColumn),
  /** The last day of the plan's prior authorization. */
  approvedThrough: v.nullable(dateColumn),
  authorizationNumber: v.nullable(lineColumn),
  createdAt: timestampColumn,
});
export type Prescription = v.InferOutput<typeof prescriptionSchema>;

/** A prescription counts as ended from its `endDate`, so ending it today takes effect at once. */
export const isPrescriptionActive = ({ endDate }: Prescription, today: CalendarDate): boolean =>
  endDate === null || endDate > today;
