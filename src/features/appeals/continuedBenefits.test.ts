import { createWizardStore } from '../../../test/support/createWizardStore';
import { saveFollowUp } from '../deadlines/followUpThunks';
import { updateDenial } from './appealThunks';

const createMedicaidAppeal = async (values = {}) => {
  const wizard = await createWizardStore();
  await wizard.createAppeal({
    planType: 'medicaid_managed_care',
    denialDate: '1/8/2027',
    hasBenefitsFollowUp: true,
    ...values,
  });
  return wizard;
};

it('moves the follow-up with a denialDate that the wizard corrects', async () => {
  const { answerQuestion, readStoredRecords } = await createMedicaidAppeal();

  await answerQuestion('notice', { denialDate: '1/3/2027' });

  expect((await readStoredRecords()).followUps).toMatchObject([{ dueDate: '2027-01-13' }]);
});

it('moves the follow-up with a denialDate that updateDenial corrects', async () => {
  const { store, readAppeal, readStoredRecords } = await createMedicaidAppeal();
  const denial = { denialDate: '2027-01-03', appealWindowDays: 60, referenceNo: null };

  await store.dispatch(updateDenial((await readAppeal()).id, denial));

  expect((await readStoredRecords()).followUps).toMatchObject([{ dueDate: '2027-01-13' }]);
});

it('keeps a dueDate that the user typed', async () => {
  const { answerQuestion, readStoredRecords } = await createMedicaidAppeal({
    benefitsDate: '1/31/2027',
  });

  await answerQuestion('notice', { denialDate: '1/3/2027' });

  expect((await readStoredRecords()).followUps).toMatchObject([{ dueDate: '2027-01-31' }]);
});

it('finds the follow-up after its title changes', async () => {
  const { store, getContext } = await createMedicaidAppeal();

  await store.dispatch(saveFollowUp({ ...getContext().benefitsFollowUp, title: 'Call the state' }));

  expect(getContext().values.hasBenefitsFollowUp).toBe(true);
});
