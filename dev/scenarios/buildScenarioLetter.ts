import type { Appeal } from '../../src/features/appeals/appeal';
import { createLetterText } from '../../src/features/letters/letterText';
import type { LetterVersion } from '../../src/features/letters/letterVersion';
import { toCalendarDate } from '../../src/shared/calendarDate';
import { buildLetterVersion } from './buildRows';

/** The letter that was generated when `appeal` was created, before any escalation. */
export const buildScenarioLetter = (appeal: Appeal, version = 1): LetterVersion => {
  const { id: appealId, createdAt } = appeal;
  const level = appeal.escalation?.priorLevel ?? appeal.level;
  const { body, inputHash } = createLetterText(
    { ...appeal, level, escalation: null },
    toCalendarDate(new Date(createdAt)),
  );
  return buildLetterVersion({ appealId, version, level, body, inputHash, createdAt });
};
