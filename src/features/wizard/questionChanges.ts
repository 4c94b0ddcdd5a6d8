import { t } from '../../shared/i18n/translate';
import type { Appeal } from '../appeals/appeal';
import { buildAppealCreation, buildDenialWindowUpdate } from '../appeals/appealChanges';
import { buildBenefitsDateUpdate } from '../appeals/continuedBenefits';
import type { Change } from '../database/change';
import { createFollowUp } from '../deadlines/followUp';
import { createPlanSnapshot } from '../plans/plan';
import { createInitialAnswers, getAnswerUpdate, parseOutsideOffice } from './answerUpdates';
import type { QuestionId } from './questions';
import { findWindowDays, isFieldShown, parseField } from './questionSchemas';
import type { WizardContext } from './wizardContext';
import { isNewPlanSelected, isNewPrescriptionSelected } from './wizardDraft';

export const parseMemberFields = (context: WizardContext) => ({
  memberId: parseField('memberId', context),
  groupNumber: parseField('groupNumber', context),
  appealsAddress: parseField('appealsAddress', context),
  appealsFax: parseField('appealsFax', context),
});

const parseWindowDays = (context: WizardContext): number => {
  const windowDays = findWindowDays(context);
  if (windowDays === null) {
    throw new TypeError(`the ${context.values.deadlineSource} deadline field is invalid`);
  }
  return windowDays;
};

const buildBenefitsChanges = (appealId: string, context: WizardContext): Change[] => {
  const { benefitsFollowUp } = context;
  const ids = benefitsFollowUp ? [benefitsFollowUp.id] : [];
  if (!isFieldShown('benefitsDate', context)) {
    return [{ type: 'delete', table: 'followUps', ids }];
  }
  const dueDate = parseField('benefitsDate', context);
  if (benefitsFollowUp) {
    return [{ type: 'update', table: 'followUps', ids, fields: { dueDate } }];
  }
  const row = createFollowUp({ appealId, dueDate, title: t('wizard.benefits.followUpTitle') });
  return [
    { type: 'insert', table: 'followUps', row },
    { type: 'update', table: 'appeals', ids: [appealId], fields: { benefitsFollowUpId: row.id } },
  ];
};

/** Creates the draft appeal from the answers of steps 1 to 3. */
export const buildCreationChanges = (
  appealId: string,
  context: WizardContext,
  earlierAppeals: Appeal[],
  now: Date,
): Change[] => {
  const { prescription, plan, values } = context;
  if (!prescription || !plan) {
    throw new Error('prescriptionId and planId must name stored rows to create an appeal');
  }
  const fields = {
    id: appealId,
    prescriptionId: prescription.id,
    drugNameSnapshot: prescription.drugName,
    strengthSnapshot: prescription.strength,
    planId: plan.id,
    planSnapshot: createPlanSnapshot(plan),
    denialDate: parseField('denialDate', context),
    referenceNo: parseField('referenceNo', context),
    level: values.level,
    denialReason: parseField('denialReason', context),
    denialReasonText: parseField('denialReasonText', context),
    appealWindowDays: parseWindowDays(context),
    answers: {
      ...createInitialAnswers(earlierAppeals, prescription),
      outsideOffice: parseOutsideOffice(context),
    },
  };
  return [...buildAppealCreation(fields, now), ...buildBenefitsChanges(appealId, context)];
};

/** Writes the answer to one question into an existing appeal. */
export const buildQuestionChanges = (
  questionId: QuestionId,
  appeal: Appeal,
  context: WizardContext,
): Change[] => {
  const { draft, prescription, plan, values, benefitsFollowUp } = context;
  const buildUpdate = (fields: Partial<Appeal>): Change[] => [
    { type: 'update', table: 'appeals', ids: [appeal.id], fields },
  ];
  // An appeal keeps its snapshots unless the user selects another record or edits the draft's own.
  switch (questionId) {
    case 'prescription':
      return prescription &&
        (isNewPrescriptionSelected(draft, prescription.id) ||
          prescription.id !== appeal.prescriptionId)
        ? buildUpdate({
            prescriptionId: prescription.id,
            drugNameSnapshot: prescription.drugName,
            strengthSnapshot: prescription.strength,
          })
        : [];
    case 'plan':
      return plan && (isNewPlanSelected(draft, plan.id) || plan.id !== appeal.planId)
        ? buildUpdate({
            planId: plan.id,
            planSnapshot: createPlanSnapshot(plan),
            level: values.level,
          })
        : [];
    case 'member':
      return buildUpdate({
        planSnapshot: { ...appeal.planSnapshot, ...parseMemberFields(context) },
      });
    case 'notice': {
      const denialDate = parseField('denialDate', context);
      return [
        ...buildUpdate({ referenceNo: parseField('referenceNo', context) }),
        ...buildDenialWindowUpdate(appeal, { denialDate }),
        ...buildBenefitsDateUpdate(appeal, benefitsFollowUp, denialDate),
      ];
    }
    case 'level':
      return buildUpdate({ level: values.level });
    case 'reason':
      return buildUpdate({ denialReason: parseField('denialReason', context) });
    case 'reasonText':
      return buildUpdate({ denialReasonText: parseField('denialReasonText', context) });
    case 'deadline':
      return [
        ...buildDenialWindowUpdate(appeal, { appealWindowDays: parseWindowDays(context) }),
        ...buildBenefitsChanges(appeal.id, context),
      ];
    default:
      return buildUpdate({
        answers: { ...appeal.answers, ...getAnswerUpdate(questionId, appeal, context) },
      });
  }
};
