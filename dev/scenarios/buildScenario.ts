import type { Dataset } from '../../src/features/database/tables';
import type { CalendarDate } from '../../src/shared/calendarDate';
import { buildExtremeDataset } from './buildExtremeDataset';
import { buildGeneratedDataset } from './buildGeneratedDataset';
import { buildSampleDataset } from './buildSampleDataset';

const builders: Record<string, (today: CalendarDate, seed: number) => Dataset | null> = {
  sample: buildSampleDataset,
  large: (today, seed) => buildGeneratedDataset(today, 1, seed),
  stress: (today, seed) => buildGeneratedDataset(today, 10, seed),
  extreme: buildExtremeDataset,
  empty: () => null,
};

export const SCENARIO_NAMES = Object.keys(builders);

/** Returns null for `empty`, which is a fresh install. */
export const buildScenario = (name: string, today: CalendarDate, seed = 1): Dataset | null => {
  const buildDataset = builders[name];
  if (!buildDataset) {
    throw new RangeError(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${name}`);
  }
  return buildDataset(today, seed);
};
