import { buildDataset, type DatasetOverrides } from '../../dev/scenarios/buildRows';
import type { RootState } from '../../src/features/store/store';

/** A loaded state without a database, for testing selectors. */
export const buildState = (dataset: DatasetOverrides, today = '2027-01-10'): RootState => ({
  records: buildDataset(dataset),
  session: { today, locale: 'en-US', loadStatus: 'ready' },
});
