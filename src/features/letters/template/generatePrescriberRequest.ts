import { type CalendarDate, formatDate } from '../../../shared/calendarDate';
import type { Appeal } from '../../appeals/appeal';
import { getReasonTerm } from '../../appeals/appealLabels';
import { getFilingDeadline } from '../../appeals/deadline';
import { formatPrescriptionLabel } from '../../prescriptions/prescriptionLabel';
import {
  formatField,
  formatQuotation,
  joinLines,
  joinParagraphs,
  joinSentences,
} from './textFormatting';

const describeReason = ({ denialReason, denialReasonText }: Appeal): string => {
  if (denialReasonText.trim()) {
    return `The notice says: ${formatQuotation(denialReasonText)}`;
  }
  return denialReason === 'other' ? '' : `Reason given: ${getReasonTerm(denialReason)}.`;
};

/** A message that asks the prescriber for a letter. It also works before the wizard is finished. */
export const generatePrescriberRequest = (appeal: Appeal, today: CalendarDate): string => {
  const { answers, drugNameSnapshot: drugName, strengthSnapshot: strength } = appeal;
  const { representative } = answers;
  const prescriberName = answers.prescriberName.trim();
  const patient = representative ? answers.patientName.trim() || 'your patient' : 'me';
  const deadline = getFilingDeadline(appeal);
  return joinParagraphs(
    prescriberName ? `Hello ${prescriberName},` : 'Hello,',
    joinSentences(
      `${appeal.planSnapshot.insurer} denied coverage of ${formatPrescriptionLabel({ drugName, strength })} for ${patient} on ${formatDate(appeal.denialDate, 'long')}.`,
      describeReason(appeal),
    ),
    joinSentences(
      'I am appealing. Could you please write a letter of medical necessity that speaks to the denial?',
      deadline !== null &&
        deadline >= today &&
        `The appeal is due by ${formatDate(deadline, 'long')}.`,
    ),
    joinLines(
      formatField('Date of birth', answers.birthDate && formatDate(answers.birthDate, 'long')),
      formatField('Reference number', appeal.referenceNo),
    ),
    joinLines('Thank you.', representative?.name ?? answers.patientName, answers.phone),
  );
};
