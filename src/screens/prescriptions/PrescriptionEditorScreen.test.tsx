import { screen } from '@testing-library/react-native';
import {
  buildAppeal,
  buildPayment,
  buildPlan,
  buildPrescription,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { createFakeDrugSearch } from '../../../test/support/createFakeDrugSearch';
import type { TestServices } from '../../../test/support/createTestServices';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { typeDrugName } from '../../../test/support/typeDrugName';
import { readRecords } from '../../features/database/readDatabase';

const openEditor = async (buttonName: string | RegExp, dataset: DatasetOverrides = {}) => {
  const services = await renderApp({ dataset });
  await pressControl('Prescriptions', 'tab');
  await pressControl(buttonName);
  return services;
};

const pickDrug = async (drugName: string) => {
  await typeDrugName(drugName.slice(0, 3));
  await pressControl(new RegExp(`^${drugName}`));
};

const saveForm = async ({ database }: TestServices) => {
  await pressControl('Save');
  return readRecords(database);
};

const addPlanFromEditor = async () => {
  await pressControl('Add a plan');
  await fillField('Insurer', 'Harbor Health');
  await pressControl(/^How you get this plan/);
  await pressControl(/^Through a job/, 'radio');
  await pressControl('Save');
};

describe('a new prescription', () => {
  it('takes rxcui and frequency from the picked drug', async () => {
    const services = await openEditor('Add a prescription');
    await pickDrug('Saxenda');

    const { prescriptions } = await saveForm(services);

    expect(prescriptions).toMatchObject([
      { drugName: 'Saxenda', rxcui: '1598264', frequency: 'daily' },
    ]);
  });

  it('clears rxcui when the picked name is edited', async () => {
    const services = await openEditor('Add a prescription');
    await pickDrug('Saxenda');
    await fillField('Drug name', 'Saxenda pen');

    expect((await saveForm(services)).prescriptions).toMatchObject([{ rxcui: null }]);
  });

  it('becomes daily when a tablet strength is picked', async () => {
    const services = await openEditor('Add a prescription');
    await pickDrug('Wegovy');
    await pressControl('25 mg', 'radio');

    const { prescriptions } = await saveForm(services);

    expect(prescriptions).toMatchObject([{ strength: '25 mg', frequency: 'daily' }]);
  });

  it('keeps a chosen frequency when a strength of the same form is picked', async () => {
    const services = await openEditor('Add a prescription');
    await pickDrug('Zepbound');
    await pressControl('Other', 'radio');
    await pressControl('10 mg', 'radio');

    expect((await saveForm(services)).prescriptions).toMatchObject([{ frequency: 'other' }]);
  });

  it('saves free text while a search is pending', async () => {
    const services = await openEditor('Add a prescription');
    services.drugSearch.search = createFakeDrugSearch({ delayMs: 10_000 }).search;
    await typeDrugName('Test drug');

    const { prescriptions } = await saveForm(services);

    expect(prescriptions).toMatchObject([{ drugName: 'Test drug', rxcui: null }]);
  });

  it('keeps the typed name and links a plan that is added from the form', async () => {
    const services = await openEditor('Add a prescription');
    await fillField('Drug name', 'Test drug');
    await addPlanFromEditor();

    const { plans, prescriptions } = await saveForm(services);

    expect(prescriptions).toMatchObject([{ drugName: 'Test drug', planId: plans[0].id }]);
  });

  it('clears the date order error when the start date is corrected', async () => {
    await openEditor('Add a prescription');
    await fillField('Drug name', 'Test drug');
    await fillField('End date', '6/1/2026');
    await pressControl('Save');
    const orderError = screen.getByText('The end date cannot be before the start date.');

    await fillField('Start date', '1/1/2026');

    expect(orderError).not.toBeOnTheScreen();
  });

  it('keeps the form when the write fails', async () => {
    const services = await openEditor('Add a prescription');
    await fillField('Drug name', 'Test drug');
    jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(new Error('disk I/O'));

    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Drug name')).toHaveDisplayValue('Test drug');
  });
});

describe('a stored prescription', () => {
  const prescription = buildPrescription({ rxcui: '2669702' });
  const payments = ['2027-01-02', '2027-01-05'].map(fillDate =>
    buildPayment({ prescriptionId: prescription.id, fillDate }),
  );
  const dataset = { prescriptions: [prescription], payments };

  it('keeps rxcui when another field is edited', async () => {
    const services = await openEditor(/Zepbound/, dataset);
    await fillField('Authorization number', 'A-17');

    const { prescriptions } = await saveForm(services);

    expect(prescriptions).toEqual([{ ...prescription, authorizationNumber: 'A-17' }]);
  });

  it('links its earlier payments to a plan that is added from the form', async () => {
    const services = await openEditor(/Zepbound/, dataset);
    await addPlanFromEditor();

    const records = await saveForm(services);

    const planId = records.plans[0].id;
    expect(records.payments).toMatchObject([{ planId }, { planId }]);
  });

  it('leaves its earlier payments without a plan when the switch is turned off', async () => {
    const services = await openEditor(/Zepbound/, { ...dataset, plans: [buildPlan()] });
    await pressControl('Plan, No plan');
    await pressControl(/^Harbor Health/, 'radio');
    await pressControl(/^Count 2 earlier payments/, 'switch');

    expect((await saveForm(services)).payments).toEqual(payments);
  });

  it('states its payment count before deletion', async () => {
    await openEditor(/Zepbound/, dataset);

    await pressControl('Delete prescription');

    expect(screen.getByText(/Its 2 payments will be deleted too/)).toBeOnTheScreen();
  });

  it('returns to the empty list after deletion, even with unsaved edits', async () => {
    await openEditor(/Zepbound/, dataset);
    await fillField('Strength', '10 mg');

    await pressControl('Delete prescription');
    await pressControl('Delete');

    expect(screen.getByText('No prescriptions yet')).toBeOnTheScreen();
  });

  it('ends today and keeps its payments on "End it instead"', async () => {
    const { database } = await openEditor(/Zepbound/, dataset);

    await pressControl('Delete prescription');
    await pressControl('End it instead');

    expect(await readRecords(database)).toMatchObject({
      prescriptions: [{ endDate: '2027-01-10' }],
      payments,
    });
  });

  it.each([{ endDate: '2026-01-01' }, { startDate: '2027-02-01' }])(
    'does not offer "End it instead" with %j',
    async dates => {
      await openEditor(/Zepbound/, { prescriptions: [{ ...prescription, ...dates }] });

      await pressControl('Delete prescription');

      expect(screen.getByText('It has no payments.')).toBeOnTheScreen();
      expect(screen.queryByText('End it instead')).toBeNull();
    },
  );
});

it.each([
  ['Change both', '7.5 mg'],
  ['Save and keep my appeal as is', '5 mg'],
])(
  'answering a strength change with %j leaves strengthSnapshot %j',
  async (answer, strengthSnapshot) => {
    const prescription = buildPrescription();
    const { database } = await openEditor(/Zepbound/, {
      prescriptions: [prescription],
      appeals: [buildAppeal({ prescriptionId: prescription.id })],
    });
    await pressControl('7.5 mg', 'radio');
    await pressControl('Save');

    await pressControl(answer);

    expect(await readRecords(database)).toMatchObject({
      prescriptions: [{ strength: '7.5 mg' }],
      appeals: [{ strengthSnapshot }],
    });
  },
);
