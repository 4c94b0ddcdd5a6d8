import {
  buildCaseAppeal,
  DENIAL_CASES,
  type DenialCase,
} from '../../../../test/support/denialCases';
import {
  calculateDeadline,
  calculateNextLevelDeadline,
  getDefaultWindowDays,
} from '../../appeals/deadline';
import { getEnclosures } from '../enclosures';
import { findMissingAnswers } from '../missingAnswers';
import { generateLetter } from './generateLetter';

const generateCaseLetter = (caseId: string) =>
  generateLetter(buildCaseAppeal(caseId), '2027-01-10');

/** Returns the letter without the text that the user typed. */
const getTemplateText = ({
  id,
  denialReasonText,
  diagnosis,
  priorTreatments,
  numbers,
}: DenialCase) =>
  [denialReasonText, priorTreatments, numbers, diagnosis].reduce(
    (text, answer) => text.replace(answer, ''),
    generateCaseLetter(id),
  );

const getEnclosureIds = (caseId: string) =>
  getEnclosures(buildCaseAppeal(caseId)).map(({ id }) => id);

describe('deadlines', () => {
  it.each(DENIAL_CASES.filter(({ level }) => level !== 'external_review'))(
    'returns $expectedDeadline for $id',
    ({ denialDate, planType, noticeWindowDays, expectedDeadline }) => {
      const windowDays = noticeWindowDays ?? getDefaultWindowDays(planType);

      expect(calculateDeadline(denialDate, windowDays!)).toBe(expectedDeadline);
    },
  );

  it.each(DENIAL_CASES.filter(({ level }) => level === 'external_review'))(
    'returns 2027-02-28, one day before the regulatory $expectedDeadline, for $id',
    ({ denialDate, planType, level }) => {
      expect(calculateNextLevelDeadline(planType, level, denialDate)).toBe('2027-02-28');
    },
  );
});

describe.each(DENIAL_CASES)('the letter for $id', denialCase => {
  it('has no missing answer', () => {
    expect(findMissingAnswers(buildCaseAppeal(denialCase.id))).toEqual([]);
  });

  it('contains each identifier and answer exactly once', () => {
    const { memberId, referenceNo, phone, denialReasonText, diagnosis, priorTreatments, numbers } =
      denialCase;
    const letter = generateCaseLetter(denialCase.id);

    const counts = [
      memberId,
      referenceNo,
      phone,
      `“${denialReasonText}”`,
      diagnosis,
      priorTreatments,
      numbers,
    ].map(text => letter.split(text).length - 1);

    expect(counts).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });

  it('adds no clinical claim or promise', () => {
    expect(getTemplateText(denialCase)).not.toMatch(
      /diabet|obes|weight|\bBMI\b|fail|\bmeets?\b|\b(is|are|have|has) met\b|FDA|approved|effective|guarantee/i,
    );
  });
});

describe('case-specific content', () => {
  it('requests a state hearing for fee-for-service Medicaid', () => {
    expect(generateCaseLetter('wegovy-state-medicaid')).toContain(
      'I am asking for a state fair hearing.',
    );
  });

  it('refers to the first appeal in a second appeal', () => {
    expect(generateCaseLetter('zepbound-formulary-switch-second-level')).toContain(
      'denied my first appeal for Zepbound on December 18, 2026.',
    );
  });

  it('addresses an external review to the reviewer, not the plan', () => {
    expect(generateCaseLetter('mounjaro-external-review')).not.toMatch(
      /Appeals Department|Your notice/,
    );
  });

  it('requests the text of a plan exclusion', () => {
    expect(generateCaseLetter('wegovy-plan-exclusion')).toContain(
      'the exact text of the exclusion',
    );
  });

  it('has a signature line for TRICARE', () => {
    expect(generateCaseLetter('wegovy-tricare-for-life')).toMatch(/^Signature: _+$/m);
  });

  it('lists the decision as an enclosure for TRICARE', () => {
    expect(generateCaseLetter('wegovy-tricare-for-life')).toMatch(
      /Enclosures:\n- Copy of the denial decision$/,
    );
  });

  it('suggests proof of enrollment for a lifestyle program', () => {
    expect(getEnclosureIds('saxenda-program-records')).toContain('enrollmentProof');
  });

  it('suggests the sleep study for sleep apnea', () => {
    expect(getEnclosureIds('zepbound-sleep-apnea')).toContain('sleepStudy');
  });

  it('does not suggest the sleep study without sleep apnea', () => {
    expect(getEnclosureIds('zepbound-formulary-switch-second-level')).not.toContain('sleepStudy');
  });
});
