import { formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { type Appeal, isAppealUnsent } from '../appeals/appeal';
import { getLevelLabel, getReasonLabel } from '../appeals/appealLabels';
import { getFollowOnQuestions } from '../letters/followOnQuestions';
import { isHearingFirst, isOutsideReview } from '../letters/letterLevel';
import { findMissingAnswers } from '../letters/missingAnswers';
import { getRecipient } from '../letters/recipient';
import { joinLines } from '../letters/template/textFormatting';
import { getPlanTypeLabel } from '../plans/planTypeOptions';
import { formatPrescriptionLabel } from '../prescriptions/prescriptionLabel';
import {
  getQuestionStep,
  QUESTION_IDS,
  QUESTION_IDS_BY_REQUIRED_ANSWER,
  type QuestionId,
} from './questions';

export type ReviewItem = {
  questionId: QuestionId;
  label: string;
  /** Empty when unanswered. */
  answer: string;
  /** True when the question lacks an answer that the letter requires. */
  isIncomplete: boolean;
};

export type ReviewSection = { title: string; items: ReviewItem[] };

const describeRecipient = (appeal: Appeal): string => {
  const { address, fax } = getRecipient(appeal);
  return joinLines(address, fax && t('wizard.review.fax', { number: fax }));
};

/** An undefined answer hides its question. */
const describeDenial = (appeal: Appeal) => {
  const { planSnapshot: plan, drugNameSnapshot: drugName, strengthSnapshot: strength } = appeal;
  const isUnsent = isAppealUnsent(appeal);
  const hasLevelChoice = isUnsent && !isHearingFirst(plan.planType);
  const hasOutsideOffice = isOutsideReview(appeal.level);
  return {
    prescription: formatPrescriptionLabel({ drugName, strength }),
    plan: joinDetails(plan.insurer, getPlanTypeLabel(plan.planType)),
    member: joinLines(
      joinDetails(
        plan.memberId,
        plan.groupNumber && t('wizard.review.group', { number: plan.groupNumber }),
      ),
      !hasOutsideOffice && describeRecipient(appeal),
    ),
    notice: joinDetails(formatDate(appeal.denialDate), appeal.referenceNo),
    level: hasLevelChoice ? getLevelLabel(appeal.level) : undefined,
    reason: getReasonLabel(appeal.denialReason),
    reasonText: appeal.denialReasonText,
    outsideOffice: hasOutsideOffice ? describeRecipient(appeal) : undefined,
    deadline: isUnsent
      ? joinDetails(
          formatDate(appeal.deadline),
          t('wizard.review.window', { dayCount: appeal.appealWindowDays }),
        )
      : undefined,
  };
};

const describeAnswers = ({ answers }: Appeal) => {
  const { prescriberSupport, birthDate, representative } = answers;
  return {
    diagnosis: answers.diagnosis,
    priorTreatments: answers.hasNoPriorTreatments
      ? t('wizard.fields.hasNoPriorTreatments')
      : answers.priorTreatments,
    prescriber: joinDetails(
      prescriberSupport !== null &&
        t(prescriberSupport ? 'wizard.support.yes' : 'wizard.support.no'),
      answers.prescriberName,
      answers.prescriberContact,
    ),
    numbers: answers.numbers,
    urgency: t(answers.isUrgent ? 'wizard.urgency.fast' : 'wizard.urgency.standard'),
    patient: joinLines(
      joinDetails(
        answers.patientName,
        birthDate && t('wizard.review.born', { date: formatDate(birthDate) }),
      ),
      !!representative?.name &&
        t('wizard.review.writtenBy', {
          name: joinDetails(representative.name, representative.relationship),
        }),
    ),
    contact: joinLines(answers.phone, answers.email, answers.address),
  };
};

/** Returns one item per question that applies to `appeal`, grouped by step. */
export const buildReviewSections = (appeal: Appeal): ReviewSection[] => {
  const answers = { ...describeDenial(appeal), ...describeAnswers(appeal) };
  const followOnQuestions = getFollowOnQuestions(appeal.denialReason);
  const incompleteIds = findMissingAnswers(appeal).map(
    answer => QUESTION_IDS_BY_REQUIRED_ANSWER[answer],
  );

  const buildItems = (questionId: QuestionId): ReviewItem[] => {
    const item = { questionId, isIncomplete: incompleteIds.includes(questionId) };
    if (questionId === 'firstFollowOn' || questionId === 'secondFollowOn') {
      const question = followOnQuestions[questionId === 'firstFollowOn' ? 0 : 1];
      const answer = appeal.answers.followOnAnswers[question?.id ?? ''] ?? '';
      return question ? [{ ...item, label: question.label, answer }] : [];
    }
    const answer = answers[questionId];
    const label = t(`wizard.questions.${questionId}.label`);
    return answer === undefined ? [] : [{ ...item, label, answer }];
  };

  return ([1, 2, 3, 4, 5] as const)
    .map(step => ({
      title: t(`wizard.steps.step${step}`),
      items: QUESTION_IDS.filter(id => getQuestionStep(id) === step).flatMap(buildItems),
    }))
    .filter(({ items }) => items.length > 0);
};
