import { buildFullDataset } from '../../../test/support/buildFullDataset';
import { createTestServices } from '../../../test/support/createTestServices';
import { readDataset, readRecords } from './readDatabase';

it('decodes booleans, JSON and null back to the stored dataset', async () => {
  const dataset = buildFullDataset();
  const { database } = await createTestServices({ dataset });
  expect(await readDataset(database)).toEqual(dataset);
});

it('omits letter bodies from the records', async () => {
  const { database } = await createTestServices({ dataset: buildFullDataset() });
  const { letterVersions, letterDrafts } = await readRecords(database);
  expect([...letterVersions, ...letterDrafts].map(row => 'body' in row)).toEqual([false, false]);
});

it('uses the default for a setting without a row', async () => {
  const { database } = await createTestServices({ dataset: { settings: { currency: 'EUR' } } });
  await database.executeBatch([{ sql: 'DELETE FROM settings' }]);
  expect((await readRecords(database)).settings.currency).toBe('USD');
});
