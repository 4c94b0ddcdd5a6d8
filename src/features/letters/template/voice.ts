import type { Answers } from '../../appeals/answers';

/** The words that refer to the patient. The writer is always "I". */
export type Voice = {
  my: string;
  me: string;
  iHave: string;
};

const PATIENT_VOICE: Voice = { my: 'my', me: 'me', iHave: 'I have' };

// The patient's gender is not asked, so no pronoun can be used.
const CAREGIVER_VOICE: Voice = { my: 'the patient’s', me: 'the patient', iHave: 'the patient has' };

export const getVoice = ({ representative }: Answers): Voice =>
  representative ? CAREGIVER_VOICE : PATIENT_VOICE;
