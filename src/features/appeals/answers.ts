import * as v from 'valibot';
import { dateColumn, lineColumn, paragraphColumn } from '../../shared/validation/columnSchemas';

/** What the user told the wizard. An empty string or null means unanswered. */
export const answersSchema = v.object({
  diagnosis: paragraphColumn,
  priorTreatments: paragraphColumn,
  hasNoPriorTreatments: v.boolean(),
  prescriberSupport: v.nullable(v.boolean()),
  prescriberName: lineColumn,
  prescriberContact: lineColumn,
  numbers: paragraphColumn,
  /** Answers to the denial reason's follow-on questions, keyed by question id. */
  followOnAnswers: v.record(lineColumn, paragraphColumn),
  isUrgent: v.boolean(),
  patientName: lineColumn,
  birthDate: v.nullable(dateColumn),
  phone: lineColumn,
  email: lineColumn,
  address: paragraphColumn,
  /** Non-null when a caregiver writes for the patient. */
  representative: v.nullable(v.object({ name: lineColumn, relationship: lineColumn })),
  /** The recipient of an external review or a hearing request. It applies only to its `level`. */
  outsideOffice: v.nullable(
    v.object({ level: lineColumn, address: paragraphColumn, fax: lineColumn }),
  ),
  enclosureIds: v.array(lineColumn),
});
export type Answers = v.InferOutput<typeof answersSchema>;

export const EMPTY_ANSWERS: Answers = {
  diagnosis: '',
  priorTreatments: '',
  hasNoPriorTreatments: false,
  prescriberSupport: null,
  prescriberName: '',
  prescriberContact: '',
  numbers: '',
  followOnAnswers: {},
  isUrgent: false,
  patientName: '',
  birthDate: null,
  phone: '',
  email: '',
  address: '',
  representative: null,
  outsideOffice: null,
  enclosureIds: [],
};
