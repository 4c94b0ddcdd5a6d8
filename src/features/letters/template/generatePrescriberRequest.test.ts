import { buildAppeal } from '../../../../dev/scenarios/buildRows';
import { buildAnsweredAppeal } from '../../../../test/support/buildAnsweredAppeal';
import { EMPTY_ANSWERS } from '../../appeals/answers';
import { generatePrescriberRequest } from './generatePrescriberRequest';

it('asks for a letter of medical necessity, with the reason and the deadline', () => {
  expect(generatePrescriberRequest(buildAppeal(), '2027-01-10')).toBe(`Hello Dr. Okafor,

Harbor Health denied coverage of Zepbound 5 mg for me on December 1, 2026. Reason given: Step therapy.

I am appealing. Could you please write a letter of medical necessity that speaks to the denial? The appeal is due by May 30, 2027.

Reference number: PA-40417

Thank you.
Maya Torres
202-555-0143`);
});

it('omits a deadline that has passed', () => {
  expect(generatePrescriberRequest(buildAppeal(), '2027-05-31')).not.toContain('due by');
});

it('omits the names and phone number when the answers are empty', () => {
  expect(generatePrescriberRequest(buildAppeal({ answers: EMPTY_ANSWERS }), '2027-01-10')).toMatch(
    /^Hello,\n\n.*\n\nThank you\.$/s,
  );
});

it('names the patient when a caregiver writes', () => {
  const appeal = buildAnsweredAppeal({ representative: { name: 'Ana Torres', relationship: '' } });

  expect(generatePrescriberRequest(appeal, '2027-01-10')).toMatch(
    /for Maya Torres on .*Thank you\.\nAna Torres/s,
  );
});
