import { toCalendarDate } from '../../shared/calendarDate';
import { createId } from '../../shared/createId';
import { getCatalogFrequency } from '../drugSearch/catalogLookup';
import type { Prescription } from './prescription';

/** A new prescription that starts on the day of `now`. The frequency defaults to the drug's own. */
export const createPrescription = (
  fields: Pick<Prescription, 'drugName'> & Partial<Prescription>,
  now: Date,
): Prescription => ({
  id: createId(),
  rxcui: null,
  strength: '',
  frequency: getCatalogFrequency(fields.drugName, fields.strength ?? '') ?? 'weekly',
  prescriber: '',
  planId: null,
  startDate: toCalendarDate(now),
  endDate: null,
  approvedThrough: null,
  authorizationNumber: null,
  createdAt: now.toISOString(),
  ...fields,
});
