import type { CalendarDate } from '../../shared/calendarDate';
import { formatDateInput, parseDateInput } from '../../shared/dateInput';
import { EMPTY_ANSWERS } from '../appeals/answers';
import { type Appeal, isAppealUnsent } from '../appeals/appeal';
import { selectAppeal } from '../appeals/appealSelectors';
import { calculateBenefitsDate, selectBenefitsFollowUp } from '../appeals/continuedBenefits';
import { getSuggestedWindowDays } from '../appeals/deadline';
import type { FollowUp } from '../deadlines/followUp';
import { FOLLOW_ON_QUESTION_IDS } from '../letters/followOnQuestions';
import { isHearingFirst } from '../letters/letterLevel';
import { getOutsideOffice } from '../letters/recipient';
import type { Plan, PlanSnapshot, PlanType } from '../plans/plan';
import { isPrescriptionActive, type Prescription } from '../prescriptions/prescription';
import { selectPlansById, selectPrescriptionsById } from '../store/selectors';
import type { RootState } from '../store/store';
import { isNewPlanSelected, type WizardDraft } from './wizardDraft';
import { readPendingValues, type WizardValues } from './wizardValues';

/** A draft resolved against the records: everything that a question reads. */
export type WizardContext = {
  draft: WizardDraft;
  /** The draft's pending values over the values that the records hold. */
  values: WizardValues;
  appeal: Appeal | undefined;
  /** The selected records. Undefined until a new one is confirmed, and after a deletion. */
  prescription: Prescription | undefined;
  plan: Plan | undefined;
  /** The records to choose from. They exclude the ones that this draft created. */
  prescriptions: Prescription[];
  plans: Plan[];
  planType: PlanType | null;
  /** Null while `values.denialDate` is not a date. */
  denialDate: CalendarDate | null;
  suggestedWindowDays: number | null;
  benefitsFollowUp: FollowUp | undefined;
  today: CalendarDate;
  locale: string;
};

/** Selects the new record when there is none to choose from, or the only likely candidate. */
const getDefaultId = (draftId: string, records: unknown[], candidates: { id: string }[]) => {
  if (records.length === 0) {
    return draftId;
  }
  return candidates.length === 1 ? (candidates[0]?.id ?? null) : null;
};

const getMemberValues = (snapshot: PlanSnapshot | undefined) => ({
  memberId: snapshot?.memberId ?? '',
  groupNumber: snapshot?.groupNumber ?? '',
  appealsAddress: snapshot?.appealsAddress ?? '',
  appealsFax: snapshot?.appealsFax ?? '',
});

const getAnswerValues = (appeal: Appeal | undefined, locale: string) => {
  const {
    followOnAnswers,
    birthDate,
    representative,
    outsideOffice,
    enclosureIds,
    ...plainAnswers
  } = appeal?.answers ?? EMPTY_ANSWERS;
  const [firstFollowOn = '', secondFollowOn = ''] = appeal
    ? FOLLOW_ON_QUESTION_IDS[appeal.denialReason].map(id => followOnAnswers[id])
    : [];
  return {
    ...plainAnswers,
    firstFollowOn,
    secondFollowOn,
    birthDate: formatDateInput(birthDate, locale),
    hasRepresentative: representative !== null,
    representativeName: representative?.name ?? '',
    relationship: representative?.relationship ?? '',
  };
};

const resolveSubject = (state: RootState, draft: WizardDraft, appeal: Appeal | undefined) => {
  const prescriptionsById = selectPrescriptionsById(state);
  const plansById = selectPlansById(state);
  const prescriptions = state.records.prescriptions.filter(({ id }) => id !== draft.id);
  const plans = state.records.plans.filter(({ id }) => id !== draft.id);
  const activePrescriptions = prescriptions.filter(candidate =>
    isPrescriptionActive(candidate, state.session.today),
  );

  const pendingValues = readPendingValues(draft);
  const {
    prescriptionId = appeal
      ? appeal.prescriptionId
      : getDefaultId(draft.id, prescriptions, activePrescriptions),
  } = pendingValues;
  const prescription = prescriptionsById.get(prescriptionId ?? '');
  const {
    planId = appeal
      ? appeal.planId
      : (prescription?.planId ?? getDefaultId(draft.id, plans, plans)),
  } = pendingValues;
  const plan = plansById.get(planId ?? '');

  const planSnapshot = appeal?.planId === planId ? appeal.planSnapshot : plan;
  const createdPrescription = prescriptionsById.get(draft.id);
  const createdPlan = plansById.get(draft.id);
  const { planType: newPlanType = createdPlan?.planType ?? null } = pendingValues;
  return {
    prescription,
    plan,
    prescriptions,
    plans,
    planType: isNewPlanSelected(draft, planId) ? newPlanType : (planSnapshot?.planType ?? null),
    subjectValues: {
      prescriptionId,
      drugName: createdPrescription?.drugName ?? '',
      rxcui: createdPrescription?.rxcui ?? null,
      strength: createdPrescription?.strength ?? '',
      planId,
      insurer: createdPlan?.insurer ?? '',
      planType: newPlanType,
      ...getMemberValues(planSnapshot),
    },
  };
};

export const createWizardContext = (state: RootState, draft: WizardDraft): WizardContext => {
  const { today, locale } = state.session;
  const appeal = selectAppeal(state, draft.appealId ?? '');
  const pendingValues = readPendingValues(draft);
  const { subjectValues, ...subject } = resolveSubject(state, draft, appeal);

  const denialDateText =
    pendingValues.denialDate ?? formatDateInput(appeal?.denialDate ?? null, locale);
  const parsedDenialDate = parseDateInput(denialDateText, locale);
  const denialDate = 'date' in parsedDenialDate ? parsedDenialDate.date : null;

  const chosenLevel = pendingValues.level ?? appeal?.level ?? 'first_appeal';
  const isUnsent = !appeal || isAppealUnsent(appeal);
  const level = isUnsent && isHearingFirst(subject.planType) ? 'first_appeal' : chosenLevel;
  const office = getOutsideOffice(appeal);

  const suggestedWindowDays =
    subject.planType && denialDate
      ? getSuggestedWindowDays(subject.planType, level, denialDate)
      : null;
  const benefitsFollowUp = appeal && selectBenefitsFollowUp(state, appeal);
  const benefitsDate = benefitsFollowUp?.dueDate ?? calculateBenefitsDate(denialDate ?? today);

  return {
    ...subject,
    draft,
    appeal,
    denialDate,
    suggestedWindowDays,
    benefitsFollowUp,
    today,
    locale,
    values: {
      ...subjectValues,
      denialDate: denialDateText,
      referenceNo: appeal?.referenceNo ?? '',
      denialReason: appeal?.denialReason ?? null,
      denialReasonText: appeal?.denialReasonText ?? '',
      officeAddress: office.address,
      officeFax: office.fax,
      deadlineSource: 'window',
      windowDays: String(appeal?.appealWindowDays ?? suggestedWindowDays ?? ''),
      printedDeadline: formatDateInput(appeal?.deadline ?? null, locale),
      hasBenefitsFollowUp: benefitsFollowUp !== undefined,
      benefitsDate: formatDateInput(benefitsDate, locale),
      ...getAnswerValues(appeal, locale),
      ...pendingValues,
      level,
    },
  };
};
