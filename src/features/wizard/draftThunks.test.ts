import { buildAppeal, buildPrescription } from '../../../dev/scenarios/buildRows';
import { createWizardStore } from '../../../test/support/createWizardStore';
import { openDraft, saveDraft } from './draftThunks';
import { getResumePath } from './resumePath';
import { NO_POSITION } from './wizardDraft';

const buildDraft = (overrides: object) => ({
  id: 'draft',
  appealId: null,
  questionId: 'notice',
  fieldValues: {},
  ...overrides,
});

it('stores no row for a wizard that was only opened', async () => {
  const { store, draft, readStoredRecords } = await createWizardStore();

  await store.dispatch(saveDraft(draft, {}, 'prescription'));

  expect((await readStoredRecords()).wizardDrafts).toEqual([]);
});

it('resumes an unfinished appeal when a new appeal is requested', async () => {
  const { store, draft, createAppeal } = await createWizardStore();
  await createAppeal();

  expect(store.dispatch(openDraft({})).id).toBe(draft.id);
});

it('opens a blank draft for isDifferentAppeal', async () => {
  const { store, createAppeal } = await createWizardStore();
  await createAppeal();

  expect(store.dispatch(openDraft({ isDifferentAppeal: true })).appealId).toBeNull();
});

it('opens the review for a stored draft whose appeal already has a letter', async () => {
  const appeal = buildAppeal({ status: 'ready' });
  const dataset = { appeals: [appeal], wizardDrafts: [buildDraft({ appealId: appeal.id })] };

  const { draft } = await createWizardStore({ dataset, appealId: appeal.id });

  expect(draft.questionId).toBe(NO_POSITION);
});

it('resumes at the first question when the selected prescription was deleted', async () => {
  const wizardDrafts = [buildDraft({ fieldValues: { prescriptionId: 'deleted' } })];

  const { getContext } = await createWizardStore({
    dataset: { prescriptions: [buildPrescription()], wizardDrafts },
  });

  expect(getResumePath(getContext()).questionIds).toEqual(['prescription']);
});

it('ignores restored field values of the wrong type', async () => {
  const wizardDrafts = [
    buildDraft({ fieldValues: { drugName: 7, denialReason: 'x', strength: '1 mg' } }),
  ];

  const { getContext } = await createWizardStore({ dataset: { wizardDrafts } });

  expect(getContext().values).toMatchObject({ drugName: '', denialReason: null, strength: '1 mg' });
});
