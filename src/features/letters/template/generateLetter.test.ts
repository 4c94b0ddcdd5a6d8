import readability from 'text-readability';
import { buildAppeal } from '../../../../dev/scenarios/buildRows';
import { buildAnsweredAppeal } from '../../../../test/support/buildAnsweredAppeal';
import type { Answers } from '../../appeals/answers';
import { type Appeal, APPEAL_LEVELS, DENIAL_REASONS } from '../../appeals/appeal';
import { getFollowOnQuestions } from '../followOnQuestions';
import { generateLetter } from './generateLetter';

const generateText = (answers: Partial<Answers>, overrides?: Partial<Appeal>) =>
  generateLetter(buildAnsweredAppeal(answers, overrides), '2027-01-10');

const { planSnapshot } = buildAppeal();
const representative = { name: 'Ana Torres', relationship: 'daughter' };
const escalation: Appeal['escalation'] = {
  priorLevel: 'first_appeal',
  priorDecisionDate: '2026-12-28',
  deadline: '2027-04-28',
  submittedAt: null,
  submitMethod: null,
  confirmationNumber: null,
};

it('contains the eight sections in order, with every optional detail', () => {
  const letter = generateText(
    {
      numbers: 'BMI 36 in March',
      prescriberContact: '202-555-0190',
      followOnAnswers: { requiredDrugs: 'Saxenda and Qsymia' },
      isUrgent: true,
      birthDate: '1980-04-02',
      address: '12 Oak St\nSalem, OR 97301',
      email: 'maya@example.com',
      enclosureIds: ['pharmacyHistory', 'denialNotice'],
    },
    {
      denialReasonText: 'You must try two preferred drugs first.',
      planSnapshot: {
        ...planSnapshot,
        planName: 'Choice PPO',
        groupNumber: '77120',
        appealsAddress: 'PO Box 4410\nPortland, OR 97208',
        appealsFax: '800-555-0178',
      },
    },
  );

  expect(letter).toBe(`January 10, 2027

Harbor Health, Appeals Department
PO Box 4410
Portland, OR 97208
Fax: 800-555-0178

Re: Appeal for Zepbound 5 mg
Patient: Maya Torres
Date of birth: April 2, 1980
Plan: Choice PPO
Member ID: HH 5521 0934
Group number: 77120
Reference number: PA-40417

Dear Appeals Reviewer,

I am asking you to reconsider your decision of December 1, 2026, to deny coverage of Zepbound. I also ask for a fast (expedited) review.

Your notice says: “You must try two preferred drugs first.” Please review my treatment history below and make an exception to the step therapy rule. If the rule still stands, please name each drug that is left to try.

Drugs the plan requires first: Saxenda and Qsymia.

My medical history:
Diagnosis: Obesity and sleep apnea.
Key numbers: BMI 36 in March.

Treatments I have tried:
Saxenda for six months. I stopped because of nausea.

My prescriber, Dr. Okafor, supports this request.
Prescriber contact: 202-555-0190

Please approve coverage of Zepbound, and send me your decision in writing. I also ask for a copy of the criteria and records used to deny coverage. If the answer is still no, please tell me why and what I can do next.

Sincerely,

Signature: ____________________
Maya Torres
12 Oak St
Salem, OR 97301
202-555-0143
maya@example.com

Enclosures:
- Copy of the denial decision
- Pharmacy fill history`);
});

it('omits every optional detail that was not given', () => {
  expect(generateText({}, { referenceNo: null })).not.toMatch(
    /Fax|birth|Group|Reference|Key numbers|contact:|expedited|Enclosures|null|\n\n\n/,
  );
});

describe('denial reasons', () => {
  it('generates a different letter for each reason', () => {
    const letters = DENIAL_REASONS.map(denialReason =>
      generateText({}, { denialReason, denialReasonText: 'Denied.' }),
    );

    expect(new Set(letters).size).toBe(DENIAL_REASONS.length);
  });

  it.each(DENIAL_REASONS)('includes the follow-on answers for %s', denialReason => {
    const questions = getFollowOnQuestions(denialReason);
    const followOnAnswers = Object.fromEntries(questions.map(({ id, example }) => [id, example]));

    const letter = generateText({ followOnAnswers }, { denialReason });

    expect(questions.filter(({ example }) => !letter.includes(`: ${example}.`))).toEqual([]);
  });

  it('omits a follow-on answer that belongs to another reason', () => {
    expect(generateText({ followOnAnswers: { programName: 'Lakeside' } })).not.toContain(
      'Lakeside',
    );
  });

  it.each(['no', 'N/A', 'None.', ' '])('omits the follow-on answer "%s"', untriedDrugs => {
    expect(generateText({ followOnAnswers: { untriedDrugs } })).toBe(generateText({}));
  });

  it('paraphrases the reason when the notice is not quoted', () => {
    expect(generateText({})).toContain('Your notice says another drug must be tried first.');
  });

  it('does not double the quotation marks that the user typed', () => {
    expect(generateText({}, { denialReasonText: '"Not covered"' })).toContain(
      'says: “Not covered.” Please',
    );
  });

  it.each(DENIAL_REASONS)('has a Flesch-Kincaid grade of at most 8 for %s', denialReason => {
    const grades = APPEAL_LEVELS.flatMap(level =>
      [null, representative].map(writer => {
        const letter = generateText(
          { representative: writer, hasNoPriorTreatments: true, isUrgent: true, diagnosis: 'Gout' },
          { denialReason, level },
        );
        // The address and signature blocks are not sentences.
        const prose = letter.slice(letter.indexOf(',\n\n'), letter.indexOf('Sincerely,'));
        return readability.fleschKincaidGrade(prose.replace(/\s+/g, ' '));
      }),
    );

    expect(Math.max(...grades)).toBeLessThanOrEqual(8);
  });
});

describe('answers', () => {
  it.each([
    ['type 2 diabetes', 'Diagnosis: Type 2 diabetes.\n'],
    ['  obesity,  ', 'Diagnosis: Obesity.\n'],
    ['I have PCOS!', 'Diagnosis: I have PCOS!\n'],
    ['eGFR of 40 (stage 3)', 'Diagnosis: eGFR of 40 (stage 3).\n'],
    ['- obesity\n- gout', 'Diagnosis:\n- obesity\n- gout\n'],
    ['{{drug}} $& costs', 'Diagnosis: {{drug}} $& costs.\n'],
  ])('formats the diagnosis %j as %j', (diagnosis, expectedText) => {
    expect(generateText({ diagnosis })).toContain(expectedText);
  });

  it('states that nothing was tried when hasNoPriorTreatments is true', () => {
    expect(generateText({ hasNoPriorTreatments: true })).toContain(
      'sleep apnea.\n\nI have not tried other treatments for this condition.\n\nMy prescriber',
    );
  });

  it('claims no support when prescriberSupport is false', () => {
    expect(generateText({ prescriberSupport: false })).not.toMatch(/support/i);
  });

  it('omits a checked enclosure that is no longer on the checklist', () => {
    expect(generateText({ enclosureIds: ['representativeForm'] })).not.toContain('Enclosures');
  });

  it('asks an FEHB plan for the brochure section', () => {
    expect(generateText({}, { planSnapshot: { ...planSnapshot, planType: 'fehb' } })).toContain(
      'plan brochure',
    );
  });
});

describe('a caregiver', () => {
  it.each(DENIAL_REASONS)('never writes as the patient for %s', denialReason => {
    expect(generateText({ representative }, { denialReason, level: 'second_appeal' })).not.toMatch(
      /\bmy\b|I have|for me\b/i,
    );
  });

  it('names the patient in the opening', () => {
    expect(generateText({ representative, patientName: 'Sam Lee Jr.' })).toContain(
      'I am writing on behalf of Sam Lee Jr. I am asking',
    );
  });

  it('signs with their own name and relationship', () => {
    expect(generateText({ representative })).toContain(
      '_\nAna Torres, for Maya Torres\nRelationship to the patient: Daughter\n',
    );
  });
});

describe('later levels', () => {
  it('gives the dates and confirmation number of a recorded first appeal', () => {
    const letter = generateText(
      {},
      { level: 'second_appeal', escalation, submittedAt: '2026-12-05', confirmationNumber: 'C-12' },
    );

    expect(letter).toContain(
      'I filed the first appeal on December 5, 2026 (confirmation number C-12). It was denied on December 28, 2026.',
    );
  });

  it('refers to both earlier appeals after a second denial', () => {
    const letter = generateText(
      {},
      { level: 'external_review', escalation: { ...escalation, priorLevel: 'second_appeal' } },
    );

    expect(letter).toContain(
      'My first appeal was denied. The second was denied on December 28, 2026.',
    );
  });

  it('omits the plan’s appeals address from an escalation to an outside reviewer', () => {
    const letter = generateText(
      {},
      {
        level: 'external_review',
        escalation,
        planSnapshot: { ...planSnapshot, appealsAddress: 'PO Box 4410' },
      },
    );

    expect(letter).not.toContain('PO Box 4410');
  });

  it('requests a hearing as the first appeal in fee-for-service Medicaid', () => {
    const letter = generateText(
      {},
      { planSnapshot: { ...planSnapshot, planType: 'medicaid_fee_for_service' } },
    );

    expect(letter).toContain('I am asking for a state fair hearing. Harbor Health denied coverage');
  });
});
