import {
  buildAppeal,
  buildLetterVersion,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { createTestStore } from '../../../test/support/createTestStore';
import { injectStatementFailure } from '../../../test/support/injectStatementFailure';
import { readDataset, readRecords } from '../database/readDatabase';
import { saveLetterDraft } from './draftThunks';
import { createLetterText } from './letterText';
import { saveLetterVersion } from './versionThunks';

const appeal = buildAppeal();
const appealId = appeal.id;
const generatedLetter = createLetterText(appeal, '2027-01-10');
const editedLetter = { ...generatedLetter, body: 'Edited text', isEdited: true };
const storedVersion = buildLetterVersion({ appealId, body: 'Stored text' });

const createStore = (dataset?: DatasetOverrides) =>
  createTestStore({ dataset: { appeals: [appeal], ...dataset } });

describe('saveLetterVersion', () => {
  it('records version 1 and moves the appeal to ready in one batch', async () => {
    const { store, services } = await createStore();
    const executeBatch = jest.spyOn(services.database, 'executeBatch');

    await store.dispatch(saveLetterVersion(appealId, generatedLetter));

    expect(executeBatch).toHaveBeenCalledTimes(1);
    expect(await readDataset(services.database)).toMatchObject({
      appeals: [{ status: 'ready' }],
      statusChanges: [{ from: 'draft', to: 'ready' }],
      letterVersions: [{ version: 1, body: generatedLetter.body }],
    });
  });

  it('reuses the version when the body is unchanged', async () => {
    const { store } = await createStore({ letterVersions: [storedVersion] });

    await store.dispatch(saveLetterVersion(appealId, { ...editedLetter, body: 'Stored text' }));

    expect(store.getState().records.letterVersions).toMatchObject([{ id: storedVersion.id }]);
  });

  it('updates inputHash on a reused version', async () => {
    const { store } = await createStore({ letterVersions: [storedVersion] });

    await store.dispatch(
      saveLetterVersion(appealId, { body: 'Stored text', inputHash: 'new', isEdited: false }),
    );

    expect(store.getState().records.letterVersions).toMatchObject([{ inputHash: 'new' }]);
  });

  it('adds a version when the body changed', async () => {
    const { store, services } = await createStore({ letterVersions: [storedVersion] });

    await store.dispatch(saveLetterVersion(appealId, editedLetter));

    expect((await readDataset(services.database)).letterVersions).toMatchObject([
      { version: 1, body: 'Stored text' },
      { version: 2, body: 'Edited text' },
    ]);
  });

  it('continues the numbering at a later level', async () => {
    const { store } = await createStore({
      appeals: [{ ...appeal, level: 'hearing' }],
      letterVersions: [storedVersion],
    });

    await store.dispatch(saveLetterVersion(appealId, editedLetter));

    expect(store.getState().records.letterVersions[1]).toMatchObject({
      version: 2,
      level: 'hearing',
    });
  });

  it('does not change the status of a submitted appeal', async () => {
    const { store } = await createStore({ appeals: [{ ...appeal, status: 'submitted' }] });

    await store.dispatch(saveLetterVersion(appealId, editedLetter));

    expect(store.getState().records.appeals[0].status).toBe('submitted');
  });

  it('deletes the draft', async () => {
    const { store } = await createStore();
    await store.dispatch(saveLetterDraft(appealId, editedLetter));

    await store.dispatch(saveLetterVersion(appealId, editedLetter));

    expect(store.getState().records.letterDrafts).toEqual([]);
  });

  it.each([0, 1, 2, 3])('changes nothing when statement %i fails', async statementIndex => {
    const { store, services } = await createStore();
    await store.dispatch(saveLetterDraft(appealId, editedLetter));
    const expectedRecords = store.getState().records;
    injectStatementFailure(services.database, statementIndex);

    await expect(store.dispatch(saveLetterVersion(appealId, editedLetter))).rejects.toThrow(
      'injectedFailure',
    );

    expect(store.getState().records).toBe(expectedRecords);
    expect(await readRecords(services.database)).toEqual(expectedRecords);
  });
});
