import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { createWizardStore } from '../../../test/support/createWizardStore';
import { toggleEnclosureAnswer } from './questionThunks';

const { answers } = buildAppeal();
const earlierAppeal = buildAppeal({
  answers: { ...answers, isUrgent: true, enclosureIds: ['labResults'] },
});

it('copies the earlier answers without prescriberSupport, isUrgent and enclosureIds', async () => {
  const { createAppeal, readAppeal } = await createWizardStore({
    dataset: { appeals: [earlierAppeal] },
  });

  await createAppeal({ drugName: earlierAppeal.drugNameSnapshot });

  expect((await readAppeal()).answers).toEqual({ ...answers, prescriberSupport: null });
});

it('does not copy hasNoPriorTreatments', async () => {
  const appeals = [buildAppeal({ answers: { ...answers, hasNoPriorTreatments: true } })];
  const { createAppeal, readAppeal } = await createWizardStore({ dataset: { appeals } });

  await createAppeal({ drugName: 'Ozempic' });

  expect((await readAppeal()).answers.hasNoPriorTreatments).toBe(false);
});

it.each([
  ['Zepbound', { startingNumbers: '240 lb' }],
  ['Ozempic', {}],
])('copies to an appeal for %s the follow-on answers %j', async (drugName, expected) => {
  const followOnAnswers = { startingNumbers: '240 lb', currentNumbers: '214 lb' };
  const appeals = [buildAppeal({ answers: { ...answers, followOnAnswers } })];
  const { createAppeal, readAppeal } = await createWizardStore({ dataset: { appeals } });

  await createAppeal({ drugName });

  expect((await readAppeal()).answers.followOnAnswers).toEqual(expected);
});

it('stores a follow-on answer under the id of the reason’s question', async () => {
  const { createAppeal, answerQuestion, readAppeal } = await createWizardStore();
  await createAppeal({ denialReason: 'renewal_criteria' });

  await answerQuestion('secondFollowOn', { secondFollowOn: '193 lb' });

  expect((await readAppeal()).answers.followOnAnswers).toEqual({ currentNumbers: '193 lb' });
});

it('stores no caregiver once the switch is off', async () => {
  const { createAppeal, answerQuestion, readAppeal } = await createWizardStore();
  await createAppeal();

  await answerQuestion('patient', { hasRepresentative: false, representativeName: 'Ana' });

  expect((await readAppeal()).answers.representative).toBeNull();
});

it('unchecks an enclosure that is toggled twice', async () => {
  const { store, readAppeal } = await createWizardStore({
    dataset: { appeals: [earlierAppeal] },
  });

  await store.dispatch(toggleEnclosureAnswer(earlierAppeal.id, 'denialNotice'));
  await store.dispatch(toggleEnclosureAnswer(earlierAppeal.id, 'denialNotice'));

  expect((await readAppeal()).answers.enclosureIds).toEqual(['labResults']);
});
