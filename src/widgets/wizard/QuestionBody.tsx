import { memo } from 'react';
import type { ComponentType } from 'react';
import { getFollowOnQuestions } from '../../features/letters/followOnQuestions';
import type { QuestionId } from '../../features/wizard/questions';
import { t } from '../../shared/i18n/translate';
import { DeadlineQuestion } from './DeadlineQuestion';
import {
  LevelQuestion,
  NoticeQuestion,
  OutsideOfficeQuestion,
  ReasonQuestion,
  ReasonTextQuestion,
} from './denialQuestions';
import {
  DiagnosisQuestion,
  NumbersQuestion,
  PrescriberQuestion,
  PriorTreatmentsQuestion,
  UrgencyQuestion,
} from './healthQuestions';
import { ContactQuestion, PatientQuestion } from './patientQuestions';
import { ParagraphField, type QuestionProps } from './questionFields';
import { QuestionHeading } from './QuestionHeading';
import { MemberQuestion, PlanQuestion, PrescriptionQuestion } from './subjectQuestions';

type FollowOnId = 'firstFollowOn' | 'secondFollowOn';

const fieldComponents: Record<Exclude<QuestionId, FollowOnId>, ComponentType<QuestionProps>> = {
  prescription: PrescriptionQuestion,
  plan: PlanQuestion,
  member: MemberQuestion,
  notice: NoticeQuestion,
  level: LevelQuestion,
  reason: ReasonQuestion,
  reasonText: ReasonTextQuestion,
  outsideOffice: OutsideOfficeQuestion,
  deadline: DeadlineQuestion,
  diagnosis: DiagnosisQuestion,
  priorTreatments: PriorTreatmentsQuestion,
  prescriber: PrescriberQuestion,
  numbers: NumbersQuestion,
  urgency: UrgencyQuestion,
  patient: PatientQuestion,
  contact: ContactQuestion,
};

type FollowOnBodyProps = QuestionProps & { questionId: FollowOnId };

const FollowOnBody = ({ questionId, context }: FollowOnBodyProps) => {
  const [firstQuestion, secondQuestion] = getFollowOnQuestions(
    context.values.denialReason ?? 'other',
  );
  const question = questionId === 'firstFollowOn' ? firstQuestion : secondQuestion;
  return (
    question && (
      <>
        <QuestionHeading title={question.prompt} purpose={question.purpose} />
        <ParagraphField
          name={questionId}
          label={question.label}
          example={question.example}
          isOptional
        />
      </>
    )
  );
};

type QuestionBodyProps = QuestionProps & { questionId: QuestionId };

/** The heading and the controls of one question. */
export const QuestionBody = memo(({ questionId, ...questionProps }: QuestionBodyProps) => {
  if (questionId === 'firstFollowOn' || questionId === 'secondFollowOn') {
    return <FollowOnBody questionId={questionId} {...questionProps} />;
  }
  const Fields = fieldComponents[questionId];
  return (
    <>
      <QuestionHeading
        title={t(`wizard.questions.${questionId}.title`)}
        purpose={t(`wizard.questions.${questionId}.purpose`)}
      />
      <Fields {...questionProps} />
    </>
  );
});
