import { type CalendarDate, formatDate } from '../../../shared/calendarDate';
import type { Answers } from '../../appeals/answers';
import type { Appeal, AppealLevel } from '../../appeals/appeal';
import { formatPrescriptionLabel } from '../../prescriptions/prescriptionLabel';
import { getLetterLevel, isOutsideReview } from '../letterLevel';
import { getRecipient } from '../recipient';
import { buildEnclosureList } from './enclosureList';
import { buildOpeningParagraph } from './openingParagraph';
import { buildReasonSection } from './reasonSection';
import {
  capitalizeText,
  endSentence,
  formatAnswer,
  formatField,
  joinLines,
  joinParagraphs,
  joinSentences,
} from './textFormatting';
import { getVoice, type Voice } from './voice';

// The wording is not in shared/i18n: a US plan reads English, whatever the language of the app.

const levelWordings: Record<AppealLevel, { office: string; subject: string; reader: string }> = {
  first_appeal: { office: 'Appeals Department', subject: 'Appeal', reader: 'Appeals Reviewer' },
  second_appeal: {
    office: 'Appeals Department',
    subject: 'Second appeal',
    reader: 'Appeals Reviewer',
  },
  external_review: {
    office: 'External Review Office',
    subject: 'External review request',
    reader: 'Reviewer',
  },
  hearing: { office: 'Hearing Office', subject: 'Hearing request', reader: 'Hearing Officer' },
};

const SIGNATURE_LINE = 'Signature: ____________________';

const buildRecipientBlock = (appeal: Appeal, level: AppealLevel): string => {
  const { address, fax } = getRecipient(appeal);
  const { office } = levelWordings[level];
  return joinLines(
    isOutsideReview(level) ? office : `${appeal.planSnapshot.insurer}, ${office}`,
    address,
    formatField('Fax', fax),
  );
};

const buildSubjectBlock = (appeal: Appeal, level: AppealLevel): string => {
  const { answers, planSnapshot, drugNameSnapshot: drugName, strengthSnapshot: strength } = appeal;
  return joinLines(
    `Re: ${levelWordings[level].subject} for ${formatPrescriptionLabel({ drugName, strength })}`,
    formatField('Patient', answers.patientName),
    formatField('Date of birth', answers.birthDate && formatDate(answers.birthDate, 'long')),
    isOutsideReview(level) && formatField('Insurer', planSnapshot.insurer),
    formatField('Plan', planSnapshot.planName),
    formatField('Member ID', planSnapshot.memberId),
    formatField('Group number', planSnapshot.groupNumber),
    formatField('Reference number', appeal.referenceNo),
  );
};

const buildMedicalHistory = ({ diagnosis, numbers }: Answers, { my }: Voice): string =>
  joinLines(
    `${capitalizeText(my)} medical history:`,
    formatField('Diagnosis', formatAnswer(diagnosis)),
    formatField('Key numbers', formatAnswer(numbers)),
  );

const buildPriorTreatments = (answers: Answers, { iHave }: Voice): string =>
  answers.hasNoPriorTreatments
    ? `${capitalizeText(iHave)} not tried other treatments for this condition.`
    : joinLines(`Treatments ${iHave} tried:`, formatAnswer(answers.priorTreatments));

const buildPrescriberSupport = (answers: Answers, { my }: Voice): string => {
  const name = answers.prescriberName.trim();
  return joinLines(
    answers.prescriberSupport
      ? `${capitalizeText(my)} prescriber${name && `, ${name},`} supports this request.`
      : endSentence(
          `Please tell me if you need anything from ${my} prescriber${name && `, ${name}`}`,
        ),
    formatField('Prescriber contact', answers.prescriberContact),
  );
};

const buildResponseRequest = ({ planSnapshot, drugNameSnapshot }: Appeal): string =>
  joinSentences(
    `Please approve coverage of ${drugNameSnapshot}, and send me your decision in writing.`,
    'I also ask for a copy of the criteria and records used to deny coverage.',
    planSnapshot.planType === 'fehb' &&
      'Please point me to the part of the plan brochure that applies.',
    'If the answer is still no, please tell me why and what I can do next.',
  );

const buildSignatureBlock = (answers: Answers): string => {
  const { representative, patientName } = answers;
  return joinParagraphs(
    'Sincerely,',
    joinLines(
      SIGNATURE_LINE,
      representative ? `${representative.name.trim()}, for ${patientName.trim()}` : patientName,
      representative &&
        formatField(
          'Relationship to the patient',
          capitalizeText(representative.relationship.trim()),
        ),
      answers.address,
      answers.phone,
      answers.email,
    ),
  );
};

/** Everything below the date line. */
export const generateUndatedLetter = (appeal: Appeal): string => {
  const { answers } = appeal;
  const level = getLetterLevel(appeal);
  const voice = getVoice(answers);
  return joinParagraphs(
    buildRecipientBlock(appeal, level),
    buildSubjectBlock(appeal, level),
    `Dear ${levelWordings[level].reader},`,
    buildOpeningParagraph(appeal, voice),
    buildReasonSection(appeal, voice),
    buildMedicalHistory(answers, voice),
    buildPriorTreatments(answers, voice),
    buildPrescriberSupport(answers, voice),
    buildResponseRequest(appeal),
    buildSignatureBlock(answers),
    buildEnclosureList(appeal),
  );
};

/** Returns the letter as plain text. The caller first checks `findMissingAnswers`. */
export const generateLetter = (appeal: Appeal, today: CalendarDate): string =>
  joinParagraphs(formatDate(today, 'long'), generateUndatedLetter(appeal));
