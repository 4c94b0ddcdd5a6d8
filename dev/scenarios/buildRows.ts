import { EMPTY_ANSWERS } from '../../src/features/appeals/answers';
import type { Appeal } from '../../src/features/appeals/appeal';
import { calculateDeadline } from '../../src/features/appeals/deadline';
import type { StatusChange } from '../../src/features/appeals/statusChange';
import type { Dataset } from '../../src/features/database/tables';
import { createFollowUp, type FollowUp } from '../../src/features/deadlines/followUp';
import { createLetterText } from '../../src/features/letters/letterText';
import type { LetterVersion } from '../../src/features/letters/letterVersion';
import type { Payment } from '../../src/features/payments/payment';
import { createPlan } from '../../src/features/plans/createPlan';
import { createPlanSnapshot, type Plan } from '../../src/features/plans/plan';
import type { Prescription } from '../../src/features/prescriptions/prescription';
import type { Settings } from '../../src/features/settings/settings';
import { EMPTY_RECORDS } from '../../src/features/store/recordsReducer';
import { createId } from '../../src/shared/createId';

// Valid rows with defaults, for scenarios and tests. Ids are unique unless overridden.

type Overrides<Row, RequiredKey extends keyof Row = never> = Partial<Row> & Pick<Row, RequiredKey>;

const CREATED_AT = '2025-01-01T15:00:00.000Z';

export const buildPlan = (overrides: Overrides<Plan> = {}): Plan => ({
  ...createPlan({ insurer: 'Harbor Health', planType: 'employer' }, new Date(CREATED_AT)),
  memberId: 'HH 5521 0934',
  ...overrides,
});

export const buildPrescription = (overrides: Overrides<Prescription> = {}): Prescription => ({
  id: createId(),
  drugName: 'Zepbound',
  rxcui: null,
  strength: '5 mg',
  frequency: 'weekly',
  prescriber: 'Dr. Okafor',
  planId: null,
  startDate: '2025-01-01',
  endDate: null,
  approvedThrough: null,
  authorizationNumber: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildPayment = (overrides: Overrides<Payment, 'prescriptionId'>): Payment => ({
  id: createId(),
  planId: null,
  strength: '5 mg',
  fillDate: '2025-01-01',
  amountCents: 2500,
  daysSupply: 28,
  pharmacy: null,
  savingsCardUsed: false,
  note: null,
  createdAt: CREATED_AT,
  ...overrides,
});

/** The default answers are complete, so a letter can be generated from them. */
export const buildAppeal = ({
  denialDate = '2026-12-01',
  appealWindowDays = 180,
  ...overrides
}: Overrides<Appeal> = {}): Appeal => ({
  id: createId(),
  prescriptionId: null,
  drugNameSnapshot: 'Zepbound',
  strengthSnapshot: '5 mg',
  planId: null,
  planSnapshot: createPlanSnapshot(buildPlan()),
  denialDate,
  referenceNo: 'PA-40417',
  denialReason: 'step_therapy',
  denialReasonText: '',
  appealWindowDays,
  deadline: calculateDeadline(denialDate, appealWindowDays),
  snoozedUntil: null,
  benefitsFollowUpId: null,
  status: 'draft',
  level: 'first_appeal',
  submittedAt: null,
  submitMethod: null,
  confirmationNumber: null,
  decisionDate: null,
  escalation: null,
  answers: {
    ...EMPTY_ANSWERS,
    diagnosis: 'Obesity and sleep apnea.',
    priorTreatments: 'Saxenda for six months. I stopped because of nausea.',
    prescriberSupport: true,
    prescriberName: 'Dr. Okafor',
    patientName: 'Maya Torres',
    phone: '202-555-0143',
  },
  createdAt: CREATED_AT,
  ...overrides,
});

const DEFAULT_INPUT_HASH = createLetterText(buildAppeal(), '2025-01-01').inputHash;

export const buildStatusChange = (
  overrides: Overrides<StatusChange, 'appealId' | 'from' | 'to'>,
): StatusChange => ({
  id: createId(),
  at: CREATED_AT,
  note: null,
  isUndo: false,
  undoState: null,
  ...overrides,
});

/** By default, an edited letter that is up to date with the default appeal. */
export const buildLetterVersion = (
  overrides: Overrides<LetterVersion, 'appealId'>,
): LetterVersion => ({
  id: createId(),
  version: 1,
  level: 'first_appeal',
  body: 'Please reconsider your decision.\n\nSincerely,\n\nMaya Torres',
  inputHash: DEFAULT_INPUT_HASH,
  pdfPath: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildFollowUp = (overrides: Overrides<FollowUp, 'dueDate'>): FollowUp => ({
  ...createFollowUp({ appealId: null, dueDate: overrides.dueDate, title: 'Call the plan' }),
  ...overrides,
});

export type DatasetOverrides = Partial<Omit<Dataset, 'settings'>> & {
  settings?: Partial<Settings>;
};

/** The disclaimer is accepted unless `settings` overrides it. */
export const buildDataset = ({ settings, ...tables }: DatasetOverrides = {}): Dataset => ({
  ...EMPTY_RECORDS,
  ...tables,
  settings: { ...EMPTY_RECORDS.settings, disclaimerAcceptedAt: CREATED_AT, ...settings },
});
