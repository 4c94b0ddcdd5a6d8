import { t } from '../../shared/i18n/translate';
import type { Answers } from '../appeals/answers';
import type { Appeal, DenialReason } from '../appeals/appeal';
import { hasEarlierAppeal } from './letterLevel';

// Ids are stored in `answers.enclosureIds`, so renaming one needs a migration.
const reasonEnclosureIds = {
  not_medically_necessary: ['visitNotes', 'labResults'],
  step_therapy: ['pharmacyHistory', 'sideEffectNotes'],
  not_on_formulary: ['alternativesStatement', 'pharmacyHistory'],
  plan_exclusion: ['planPage', 'diagnosisRecord'],
  diagnosis_not_covered: ['diagnosisRecord', 'labResults'],
  renewal_criteria: ['progressRecord', 'earlierApproval'],
  lifestyle_program: ['enrollmentProof', 'visitNotes'],
  quantity_limit: ['prescription', 'doseHistory'],
  missing_info: ['requestedInformation', 'proofOfSending'],
  other: ['visitNotes'],
} as const satisfies Record<DenialReason, readonly string[]>;

export type EnclosureId =
  | (typeof reasonEnclosureIds)[DenialReason][number]
  | 'denialNotice'
  | 'earlierAppeal'
  | 'prescriberLetter'
  | 'sleepStudy'
  | 'heartRecords'
  | 'representativeForm';

export type Enclosure = {
  id: EnclosureId;
  /** The wording of both the checklist and the letter. */
  label: string;
  isChecked: boolean;
  /** Non-null when the plan demands the item, which then cannot be unchecked. */
  requirement: string | null;
};

const SLEEP_APNEA_PATTERN = /apno?ea|\bOSA\b/i;
const HEART_CONDITION_PATTERN = /\bheart\b|cardi|coronary|\bstroke/i;

const getSuggestedIds = (appeal: Appeal): EnclosureId[] => {
  const { denialReason, answers } = appeal;
  const conditions = [answers.diagnosis, ...Object.values(answers.followOnAnswers)].join('\n');
  const suggestions: (EnclosureId | false)[] = [
    'denialNotice',
    hasEarlierAppeal(appeal) && 'earlierAppeal',
    'prescriberLetter',
    ...reasonEnclosureIds[denialReason],
    SLEEP_APNEA_PATTERN.test(conditions) && 'sleepStudy',
    HEART_CONDITION_PATTERN.test(conditions) && 'heartRecords',
    answers.representative !== null && 'representativeForm',
  ];
  return suggestions.filter(id => id !== false);
};

/** Returns the checklist for `appeal`. Stored ids that no longer apply to it are ignored. */
export const getEnclosures = (appeal: Appeal): Enclosure[] =>
  getSuggestedIds(appeal).map(id => {
    const isRequired = id === 'denialNotice' && appeal.planSnapshot.planType === 'tricare';
    return {
      id,
      label: t(`letters.enclosures.${id}`),
      isChecked: isRequired || appeal.answers.enclosureIds.includes(id),
      requirement: isRequired ? t('letters.checklist.tricareRequirement') : null,
    };
  });

export const toggleEnclosureId = (answers: Answers, id: EnclosureId): Answers => {
  const otherIds = answers.enclosureIds.filter(checkedId => checkedId !== id);
  return {
    ...answers,
    enclosureIds: answers.enclosureIds.includes(id) ? otherIds : [...otherIds, id],
  };
};
