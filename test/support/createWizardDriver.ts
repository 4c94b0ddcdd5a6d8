import { getLevelLabel, getReasonLabel } from '../../src/features/appeals/appealLabels';
import type { AppealLevel, DenialReason } from '../../src/features/appeals/appeal';
import { getFollowOnQuestions } from '../../src/features/letters/followOnQuestions';
import { isOutsideReview } from '../../src/features/letters/letterLevel';
import type { PlanType } from '../../src/features/plans/plan';
import { PLAN_TYPE_OPTIONS } from '../../src/features/plans/planTypeOptions';
import { QUESTION_IDS, type QuestionId } from '../../src/features/wizard/questions';

/** What to enter, as typed. An empty string or null leaves its control as it is. */
const DEFAULT_WIZARD_INPUT = {
  /** The label of a stored prescription to select instead of typing `drugName`. */
  storedPrescription: '',
  drugName: 'Wegovy',
  strength: '',
  /** The insurer of a stored plan to select instead of typing `insurer`. */
  storedPlan: '',
  insurer: 'Harbor Health',
  planType: 'employer' as PlanType,
  memberId: 'HH 5521 0934',
  denialDate: '2026-12-01',
  referenceNo: '',
  level: null as AppealLevel | null,
  denialReason: 'not_medically_necessary' as DenialReason,
  denialReasonText: '',
  windowDays: '',
  diagnosis: 'Obesity and sleep apnea.',
  priorTreatments: 'Saxenda for six months.',
  prescriberSupport: true as boolean | null,
  numbers: '',
  firstFollowOn: '',
  secondFollowOn: '',
  patientName: 'Maya Torres',
  phone: '202-555-0143',
};

export type WizardInput = Partial<typeof DEFAULT_WIZARD_INPUT>;

type Controls = {
  pressControl(name: string | RegExp, role?: 'button' | 'radio'): Promise<unknown>;
  fillField(label: string, text: string): Promise<unknown>;
  /** Presses Continue, and resolves once the next screen is shown. */
  pressContinue(): Promise<unknown>;
};

const matchPrefix = (text: string) => new RegExp(`^${text.replace(/[.*+?^$()|[\]\\]/g, '\\$&')}`);

/** One script of the wizard, for the controls of either Jest or Playwright. */
export const createWizardDriver = ({ pressControl, fillField, pressContinue }: Controls) => {
  const fillGivenField = async (label: string, text: string) => text && fillField(label, text);
  const selectOption = (label: string) => pressControl(matchPrefix(label), 'radio');

  const createScript = (input: typeof DEFAULT_WIZARD_INPUT) => {
    const [firstFollowOn, secondFollowOn] = getFollowOnQuestions(input.denialReason);
    const planTypeOption = PLAN_TYPE_OPTIONS.find(({ value }) => value === input.planType)!;
    const hasLevelQuestion = input.planType !== 'medicaid_fee_for_service';
    // A falsy entry is a question that the wizard skips for this input.
    return {
      prescription: async () => {
        if (input.storedPrescription) {
          return selectOption(input.storedPrescription);
        }
        await fillField('Drug name', input.drugName);
        return fillGivenField('Strength', input.strength);
      },
      plan: async () => {
        if (input.storedPlan) {
          return selectOption(input.storedPlan);
        }
        await fillField('Insurer', input.insurer);
        await pressControl(/^How you get this plan/);
        return selectOption(planTypeOption.label);
      },
      member: () => fillGivenField('Member ID', input.memberId),
      notice: async () => {
        await fillField('Denial date', input.denialDate);
        await fillGivenField('Reference number', input.referenceNo);
      },
      level:
        hasLevelQuestion && (async () => input.level && selectOption(getLevelLabel(input.level))),
      reason: () => selectOption(getReasonLabel(input.denialReason)),
      reasonText: () => fillGivenField('The reason on your notice', input.denialReasonText),
      outsideOffice: isOutsideReview(input.level ?? 'first_appeal') && (async () => undefined),
      deadline: () => fillGivenField('Days to appeal', input.windowDays),
      diagnosis: () => fillGivenField('Diagnosis', input.diagnosis),
      priorTreatments: () => fillGivenField('Prior treatments', input.priorTreatments),
      prescriber: async () =>
        input.prescriberSupport !== null && selectOption(input.prescriberSupport ? 'Yes' : 'No'),
      firstFollowOn: () => fillGivenField(firstFollowOn.label, input.firstFollowOn),
      secondFollowOn:
        secondFollowOn && (() => fillGivenField(secondFollowOn.label, input.secondFollowOn)),
      numbers: () => fillGivenField('Numbers', input.numbers),
      urgency: async () => undefined,
      patient: () => fillGivenField('Patient’s name', input.patientName),
      contact: () => fillGivenField('Phone', input.phone),
    } satisfies Record<QuestionId, unknown>;
  };

  /**
   * Answers the questions from `from`, which must be shown, and stops on arriving at `until`. The
   * draft appeal exists from `diagnosis` on. By default it runs from the first question to the review.
   */
  return async (
    input: WizardInput = {},
    { from = 'prescription', until }: { from?: QuestionId; until?: QuestionId } = {},
  ) => {
    const script = createScript({ ...DEFAULT_WIZARD_INPUT, ...input });
    const endIndex = until ? QUESTION_IDS.indexOf(until) : undefined;
    for (const questionId of QUESTION_IDS.slice(QUESTION_IDS.indexOf(from), endIndex)) {
      const answerQuestion = script[questionId];
      if (answerQuestion) {
        await answerQuestion();
        await pressContinue();
      }
    }
  };
};
