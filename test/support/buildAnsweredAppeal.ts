import { buildAppeal } from '../../dev/scenarios/buildRows';
import type { Answers } from '../../src/features/appeals/answers';
import type { Appeal } from '../../src/features/appeals/appeal';

/** Like `buildAppeal`, but `answers` are merged into the complete default answers. */
export const buildAnsweredAppeal = (
  answers: Partial<Answers>,
  overrides?: Partial<Appeal>,
): Appeal => {
  const appeal = buildAppeal(overrides);
  return { ...appeal, answers: { ...appeal.answers, ...answers } };
};
