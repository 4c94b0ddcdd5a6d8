import {
  buildAppeal,
  buildLetterVersion,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { buildAnsweredAppeal } from '../../../test/support/buildAnsweredAppeal';
import { createTestStore } from '../../../test/support/createTestStore';
import { readDataset } from '../database/readDatabase';
import {
  loadCurrentLetter,
  regenerateLetter,
  saveLetterDraft,
  toggleEnclosure,
} from './draftThunks';
import { createLetterText } from './letterText';

const appeal = buildAppeal();
const appealId = appeal.id;
const generatedLetter = createLetterText(appeal, '2027-01-10');
const editedLetter = { ...generatedLetter, body: 'Edited text', isEdited: true };
const storedVersion = buildLetterVersion({ appealId, body: 'Stored text' });

const createStore = (dataset?: DatasetOverrides) =>
  createTestStore({ dataset: { appeals: [appeal], ...dataset } });

describe('loadCurrentLetter', () => {
  it('generates the text when nothing is stored', async () => {
    const { store } = await createStore();

    expect(await store.dispatch(loadCurrentLetter(appealId))).toEqual(generatedLetter);
  });

  it('resolves to null when answers are missing', async () => {
    const { store } = await createStore({
      appeals: [buildAnsweredAppeal({ diagnosis: '' }, { id: appealId })],
    });

    expect(await store.dispatch(loadCurrentLetter(appealId))).toBeNull();
  });

  it('resolves to the highest version', async () => {
    const secondVersion = buildLetterVersion({ appealId, version: 2, body: 'Second text' });
    const { store } = await createStore({ letterVersions: [secondVersion, storedVersion] });

    expect(await store.dispatch(loadCurrentLetter(appealId))).toMatchObject({
      body: 'Second text',
    });
  });

  it('resolves to a draft whose write is still pending', async () => {
    const { store } = await createStore({ letterVersions: [storedVersion] });
    store.dispatch(saveLetterDraft(appealId, editedLetter));

    expect(await store.dispatch(loadCurrentLetter(appealId))).toEqual(editedLetter);
  });

  it('resolves to regenerated text instead of the stored version', async () => {
    const { store } = await createStore({ letterVersions: [storedVersion] });
    await store.dispatch(regenerateLetter(appealId));

    expect(await store.dispatch(loadCurrentLetter(appealId))).toEqual(generatedLetter);
  });

  it('ignores an edited draft of an earlier level', async () => {
    const { store } = await createStore({
      appeals: [{ ...appeal, level: 'second_appeal' }],
      letterDrafts: [{ id: 'draft-1', appealId, level: 'first_appeal', ...editedLetter }],
    });

    expect((await store.dispatch(loadCurrentLetter(appealId)))?.body).toContain(
      'This is my second appeal.',
    );
  });

  it('generates a new letter when the only version is for an earlier level', async () => {
    const { store } = await createStore({
      appeals: [{ ...appeal, level: 'second_appeal' }],
      letterVersions: [storedVersion],
    });

    expect((await store.dispatch(loadCurrentLetter(appealId)))?.body).toContain(
      'This is my second appeal.',
    );
  });
});

describe('saveLetterDraft', () => {
  it('keeps one draft per appeal', async () => {
    const { store, services } = await createStore();
    await store.dispatch(regenerateLetter(appealId));

    await store.dispatch(saveLetterDraft(appealId, editedLetter));

    expect((await readDataset(services.database)).letterDrafts).toMatchObject([editedLetter]);
  });

  it('writes nothing for a deleted appeal', async () => {
    const { store } = await createStore({ appeals: [] });

    await store.dispatch(saveLetterDraft(appealId, editedLetter));

    expect(store.getState().records.letterDrafts).toEqual([]);
  });
});

describe('toggleEnclosure', () => {
  it('stores the answer and the updated draft', async () => {
    const { store, services } = await createStore();

    await store.dispatch(toggleEnclosure(appealId, 'denialNotice', editedLetter));

    expect(await readDataset(services.database)).toMatchObject({
      appeals: [{ answers: { enclosureIds: ['denialNotice'] } }],
      letterDrafts: [{ body: 'Edited text\n\nEnclosures:\n- Copy of the denial decision' }],
    });
  });
});
