import type { Appeal } from '../../src/features/appeals/appeal';
import type { LetterVersion } from '../../src/features/letters/letterVersion';
import { buildLetterVersion } from './buildRows';

export const buildScenarioLetter = (appeal: Appeal, version = 1): LetterVersion =>
  buildLetterVersion({ appealId: appeal.id, version, createdAt: appeal.createdAt });
