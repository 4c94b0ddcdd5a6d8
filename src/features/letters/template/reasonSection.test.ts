import { generateTestLetter } from '../../../../test/support/generateTestLetter';
import { DENIAL_REASONS } from '../../appeals/appeal';
import { getFollowOnQuestions } from '../followOnQuestions';

it('generates a different letter for each reason', () => {
  const letters = DENIAL_REASONS.map(denialReason =>
    generateTestLetter({}, { denialReason, denialReasonText: 'Denied.' }),
  );

  expect(new Set(letters).size).toBe(DENIAL_REASONS.length);
});

it.each(DENIAL_REASONS)('includes the follow-on answers for %s', denialReason => {
  const questions = getFollowOnQuestions(denialReason);
  const followOnAnswers = Object.fromEntries(questions.map(({ id, example }) => [id, example]));

  const letter = generateTestLetter({ followOnAnswers }, { denialReason });

  expect(questions.filter(({ example }) => !letter.includes(`: ${example}.`))).toEqual([]);
});

it('omits a follow-on answer that belongs to another reason', () => {
  expect(generateTestLetter({ followOnAnswers: { programName: 'Lakeside' } })).not.toContain(
    'Lakeside',
  );
});

it.each(['no', 'N/A', 'None.', ' '])('omits the follow-on answer "%s"', untriedDrugs => {
  expect(generateTestLetter({ followOnAnswers: { untriedDrugs } })).toBe(generateTestLetter({}));
});

it('paraphrases the reason when the notice is not quoted', () => {
  expect(generateTestLetter({})).toContain('Your notice says another drug must be tried first.');
});

it('does not double the quotation marks that the user typed', () => {
  expect(generateTestLetter({}, { denialReasonText: '"Not covered"' })).toContain(
    'says: “Not covered.” Please',
  );
});
