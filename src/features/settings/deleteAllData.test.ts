import * as v from 'valibot';
import { buildFullDataset } from '../../../test/support/buildFullDataset';
import { createTestStore } from '../../../test/support/createTestStore';
import { readDataset } from '../database/readDatabase';
import { EMPTY_RECORDS } from '../store/recordsReducer';
import { deleteAllData, deleteAllFormSchema } from './deleteAllData';

it.each([
  ['DELETE', true],
  [' Delete ', true],
  ['delete', true],
  ['', false],
  ['DELET', false],
])('validates the confirmation "%s" as %s', (confirmation, expected) => {
  expect(v.safeParse(deleteAllFormSchema, { confirmation }).success).toBe(expected);
});

it('empties every table and resets every setting', async () => {
  const { store, services } = await createTestStore({ dataset: buildFullDataset() });
  await store.dispatch(deleteAllData());
  expect(await readDataset(services.database)).toEqual(EMPTY_RECORDS);
});

it('leaves no deleted text in the database file', async () => {
  const marker = 'PRIVATE-MARKER';
  const dataset = buildFullDataset(marker);
  // A long body occupies overflow pages, which DROP TABLE frees without overwriting.
  dataset.letterVersions[0]!.body = marker.repeat(3000);
  const { store, services } = await createTestStore({ dataset });
  const containsMarker = () => Buffer.from(services.database.exportFile()).includes(marker);
  expect(containsMarker()).toBe(true);

  await store.dispatch(deleteAllData());

  expect(containsMarker()).toBe(false);
});

it('deletes PDFs and cached exports', async () => {
  const { store, services } = await createTestStore();
  services.fileStorage.files
    .set('/documents/letters/1.pdf', 'Letter')
    .set('/cache/statement.csv', 'Costs');
  await store.dispatch(deleteAllData());
  expect(services.fileStorage.files.size).toBe(0);
});

it('cancels every notification', async () => {
  const { store, services } = await createTestStore({ permission: 'granted' });
  await services.notifier.schedule('reminder', new Date('2027-02-01T09:00'), 'Title', 'Body');
  await store.dispatch(deleteAllData());
  expect(services.notifier.getScheduled()).toEqual([]);
});
