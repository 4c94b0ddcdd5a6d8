import readability from 'text-readability';
import { buildAppeal } from '../../../../dev/scenarios/buildRows';
import { generateTestLetter } from '../../../../test/support/generateTestLetter';
import { APPEAL_LEVELS, DENIAL_REASONS } from '../../appeals/appeal';

const { planSnapshot } = buildAppeal();
const representative = { name: 'Ana Torres', relationship: 'daughter' };

it('contains the eight sections in order, with every optional detail', () => {
  const letter = generateTestLetter(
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
  expect(generateTestLetter({}, { referenceNo: null })).not.toMatch(
    /Fax|birth|Group|Reference|Key numbers|contact:|expedited|Enclosures|null|\n\n\n/,
  );
});

it.each(DENIAL_REASONS)('has a Flesch-Kincaid grade of at most 8 for %s', denialReason => {
  const grades = APPEAL_LEVELS.flatMap(level =>
    [null, representative].map(writer => {
      const letter = generateTestLetter(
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

describe('answers', () => {
  it.each([
    ['type 2 diabetes', 'Diagnosis: Type 2 diabetes.\n'],
    ['  obesity,  ', 'Diagnosis: Obesity.\n'],
    ['I have PCOS!', 'Diagnosis: I have PCOS!\n'],
    ['eGFR of 40 (stage 3)', 'Diagnosis: eGFR of 40 (stage 3).\n'],
    ['- obesity\n- gout', 'Diagnosis:\n- obesity\n- gout\n'],
    ['{{drug}} $& costs', 'Diagnosis: {{drug}} $& costs.\n'],
  ])('formats the diagnosis %j as %j', (diagnosis, expectedText) => {
    expect(generateTestLetter({ diagnosis })).toContain(expectedText);
  });

  it('states that nothing was tried when hasNoPriorTreatments is true', () => {
    expect(generateTestLetter({ hasNoPriorTreatments: true })).toContain(
      'sleep apnea.\n\nI have not tried other treatments for this condition.\n\nMy prescriber',
    );
  });

  it('claims no support when prescriberSupport is false', () => {
    expect(generateTestLetter({ prescriberSupport: false })).not.toMatch(/support/i);
  });

  it('omits a checked enclosure that is no longer on the checklist', () => {
    expect(generateTestLetter({ enclosureIds: ['representativeForm'] })).not.toContain(
      'Enclosures',
    );
  });

  it('asks an FEHB plan for the brochure section', () => {
    expect(
      generateTestLetter({}, { planSnapshot: { ...planSnapshot, planType: 'fehb' } }),
    ).toContain('plan brochure');
  });
});
