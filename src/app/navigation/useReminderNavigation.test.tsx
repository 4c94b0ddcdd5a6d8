import { act, screen } from '@testing-library/react-native';
import { buildAppeal, buildFollowUp, buildPrescription } from '../../../dev/scenarios/buildRows';
import { createTestServices } from '../../../test/support/createTestServices';
import { advanceTime, launchApp, renderApp } from '../../../test/support/renderApp';
import {
  getFilingReminderId,
  getPrescriptionReminderId,
} from '../../features/reminders/reminderId';

const appeal = buildAppeal({ referenceNo: 'PA-77001' });
const followUp = buildFollowUp({ dueDate: '2027-02-01' });
const prescription = buildPrescription();
const dataset = { appeals: [appeal], followUps: [followUp], prescriptions: [prescription] };

const pressReminder = async (id: string) => {
  const { notifier } = await renderApp({ dataset });
  act(() => notifier.pressNotification(id));
  await advanceTime();
};

it('opens the appeal of a tapped reminder', async () => {
  await pressReminder(getFilingReminderId(appeal.id, 7));
  expect(screen.getAllByText(/PA-77001/)[0]).toBeOnTheScreen();
});

it('opens the appeal of the reminder that launched the app', async () => {
  const services = await createTestServices({ dataset });
  services.notifier.pressNotification(getFilingReminderId(appeal.id, 7));
  await launchApp(services);
  expect(screen.getAllByText(/PA-77001/)[0]).toBeOnTheScreen();
});

it('opens Deadlines for a follow-up without an appeal', async () => {
  await pressReminder(followUp.notificationId);
  expect(screen.getByRole('heading', { name: 'Deadlines' })).toBeOnTheScreen();
});

it('opens Prescriptions for a refill reminder', async () => {
  await pressReminder(getPrescriptionReminderId('refill', prescription.id));
  expect(screen.getByRole('tab', { name: 'Prescriptions', selected: true })).toBeOnTheScreen();
});

it('shows a toast when the record of the reminder was deleted', async () => {
  await pressReminder(getFilingReminderId('deleted', 7));
  expect(screen.getByRole('alert')).toHaveTextContent(/has been deleted/);
});
