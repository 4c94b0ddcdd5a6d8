import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildAppeal,
  buildPayment,
  buildPlan,
  buildPrescription,
} from '../../../dev/scenarios/buildRows';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { readRecords } from '../../features/database/readDatabase';

const plan = buildPlan({
  phone: '800-555-0134',
  planYearStart: '2025-07-01',
  deductibleCents: 50_000,
});

const openPlans = async () => {
  const prescription = buildPrescription({ planId: plan.id });
  const services = await renderApp({
    now: '2027-01-10T12:00',
    dataset: {
      plans: [plan],
      prescriptions: [prescription],
      payments: ['2026-06-30', '2026-07-01'].map(fillDate =>
        buildPayment({
          prescriptionId: prescription.id,
          planId: plan.id,
          fillDate,
          amountCents: 60_000,
        }),
      ),
      appeals: [buildAppeal({ planId: plan.id, appealWindowDays: 180 })],
    },
  });
  await pressControl('Settings');
  await pressControl(/^Insurance plans/);
  return services;
};

it('shows the total since the latest plan-year start beside the deductible', async () => {
  await openPlans();

  expect(screen.getByText('Logged since Jul 1, 2026')).toBeOnTheScreen();
  expect(screen.getByText('$600.00')).toBeOnTheScreen();
  expect(screen.getByText('$500.00')).toBeOnTheScreen();
});

it('dials the plan’s phone number', async () => {
  await openPlans();

  await pressControl(/^Call the plan/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:8005550134');
});

it('shows an error when the device has no dialer', async () => {
  await openPlans();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('unsupported URL'));

  await pressControl(/^Call the plan/);

  expect(screen.getByText('This device could not start the call.')).toBeOnTheScreen();
});

it.each([
  ['Update', 'medicare_part_d', 65],
  ['Save and keep my deadline', 'medicare_part_d', 180],
  ['Cancel', 'employer', 180],
])(
  'answering a type change with %j leaves %s and %i days',
  async (answer, planType, appealWindowDays) => {
    const { database } = await openPlans();
    await pressControl(/^Harbor Health/);
    await pressControl(/^How you get this plan/);
    await pressControl(/^Medicare/, 'radio');
    await pressControl('Save');

    await pressControl(answer);

    expect(await readRecords(database)).toMatchObject({
      plans: [{ planType }],
      appeals: [{ appealWindowDays }],
    });
  },
);

it.each([
  ['Change both', 'NewCo', 'NewCo'],
  ['Save and keep my appeal as is', 'NewCo', 'Harbor Health'],
  ['Cancel', 'Harbor Health', 'Harbor Health'],
])(
  'answering an insurer change with %j leaves the plan %j and the snapshot %j',
  async (answer, insurer, snapshotInsurer) => {
    const { database } = await openPlans();
    await pressControl(/^Harbor Health/);
    await fillField('Insurer', 'NewCo');
    await pressControl('Save');

    await pressControl(answer);

    expect(await readRecords(database)).toMatchObject({
      plans: [{ insurer }],
      appeals: [{ planSnapshot: { insurer: snapshotInsurer } }],
    });
  },
);

it('returns to the empty list after the only plan is deleted', async () => {
  await openPlans();
  await pressControl(/^Harbor Health/);

  await pressControl('Delete plan');
  await pressControl('Delete');

  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});
