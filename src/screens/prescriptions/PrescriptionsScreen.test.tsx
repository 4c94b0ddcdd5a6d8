import { screen } from '@testing-library/react-native';
import {
  buildPayment,
  buildPrescription,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { pressControl, renderApp } from '../../../test/support/renderApp';

const openTab = async (dataset: DatasetOverrides) => {
  await renderApp({ dataset, now: '2027-01-10T12:00' });
  await pressControl('Prescriptions', 'tab');
};

it('shows the supply and the current year’s total of an active prescription', async () => {
  const prescription = buildPrescription();
  const payments = ['2026-12-10', '2027-01-04'].map(fillDate =>
    buildPayment({ prescriptionId: prescription.id, fillDate, amountCents: 49_900 }),
  );
  await openTab({ prescriptions: [prescription], payments });

  expect(screen.getByRole('button', { name: /Zepbound/ })).toHaveTextContent(
    /Supply left25 dThis year\$499/,
  );
});

it.each([
  ['2027-01-10', 'Approved through Jan 10, 2027'],
  ['2027-01-09', 'Approval ended Jan 9, 2027'],
])('shows approvedThrough %s as %j', async (approvedThrough, expectedText) => {
  await openTab({ prescriptions: [buildPrescription({ approvedThrough })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
