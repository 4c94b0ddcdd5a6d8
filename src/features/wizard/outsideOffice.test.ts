import { buildPlan } from '../../../dev/scenarios/buildRows';
import { buildAppealDataset } from '../../../test/support/createAppealStore';
import { createWizardStore } from '../../../test/support/createWizardStore';
import { generateLetter } from '../letters/template/generateLetter';

const plan = buildPlan({ appealsAddress: 'PO Box 4410' });

const answerOutsideOffice = async () => {
  const dataset = {
    ...buildAppealDataset({ status: 'escalated', planId: plan.id }),
    plans: [plan],
  };
  const wizard = await createWizardStore({ dataset, appealId: dataset.appeals[0].id });
  await wizard.answerQuestion('outsideOffice', {
    officeAddress: '1 Review Way',
    officeFax: '555-0100',
  });
  return wizard;
};

it('prints the address and fax in the letter', async () => {
  const { readAppeal } = await answerOutsideOffice();

  expect(generateLetter(await readAppeal(), '2027-01-10')).toContain(
    'External Review Office\n1 Review Way\nFax: 555-0100',
  );
});

it('leaves the plan unchanged', async () => {
  const { readStoredRecords } = await answerOutsideOffice();

  expect((await readStoredRecords()).plans).toEqual([plan]);
});

it('omits the address from the letter of another level', async () => {
  const { readAppeal } = await answerOutsideOffice();

  expect(generateLetter({ ...(await readAppeal()), level: 'hearing' }, '2027-01-10')).not.toContain(
    '1 Review Way',
  );
});

it('stores an address that was typed before the appeal was created', async () => {
  const { answerDenial, answerQuestion, readAppeal } = await createWizardStore();
  await answerDenial({ level: 'external_review' });
  await answerQuestion('outsideOffice', { officeAddress: '1 Review Way' });

  await answerQuestion('deadline');

  expect((await readAppeal()).answers.outsideOffice).toMatchObject({ address: '1 Review Way' });
});
