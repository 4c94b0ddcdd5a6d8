import { createWizardStore } from '../../../test/support/createWizardStore';
import { createDraftWriter } from './createDraftWriter';

it('leaves no confirmed value pending after a flush that overlaps the confirmation', async () => {
  const { store, draft, answerDenial, readStoredRecords } = await createWizardStore();
  await answerDenial();
  const writer = createDraftWriter(store.dispatch, draft, jest.fn());
  writer.addEdits({ windowDays: '90' });

  await Promise.all([writer.confirmAnswer('deadline'), writer.flushEdits()]);

  expect((await readStoredRecords()).wizardDrafts).toEqual([
    expect.objectContaining({ fieldValues: {} }),
  ]);
});
