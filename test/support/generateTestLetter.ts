import type { Answers } from '../../src/features/appeals/answers';
import type { Appeal } from '../../src/features/appeals/appeal';
import { generateLetter } from '../../src/features/letters/template/generateLetter';
import { buildAnsweredAppeal } from './buildAnsweredAppeal';

/** Returns the letter, dated 2027-01-10, of `buildAnsweredAppeal(answers, overrides)`. */
export const generateTestLetter = (answers: Partial<Answers>, overrides?: Partial<Appeal>) =>
  generateLetter(buildAnsweredAppeal(answers, overrides), '2027-01-10');
