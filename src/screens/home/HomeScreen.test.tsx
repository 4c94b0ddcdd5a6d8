import { screen } from '@testing-library/react-native';
import {
  buildAppeal,
  buildFollowUp,
  buildPayment,
  buildPrescription,
} from '../../../dev/scenarios/buildRows';
import { advanceTime, pressControl, renderApp, resumeApp } from '../../../test/support/renderApp';
import { colorsByScheme } from '../../shared/theme/colors';

const DENIED_TITLE = 'Reminders can’t reach you';

it('shows zero totals and the three ways to start when there are no records', async () => {
  await renderApp({ dataset: {} });
  expect(screen.getAllByText('$0.00')).toHaveLength(2);
  for (const name of ['Add your first prescription', 'I got a denial', 'Restore from a backup']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('shows the month and year-to-date totals', async () => {
  const prescription = buildPrescription();
  const payments = Object.entries({
    '2026-03-31': 10_000,
    '2026-04-01': 2500,
    '2026-04-30': 3000,
  }).map(([fillDate, amountCents]) =>
    buildPayment({ prescriptionId: prescription.id, fillDate, amountCents }),
  );
  await renderApp({
    now: '2026-04-30T12:00',
    dataset: { prescriptions: [prescription], payments },
  });
  expect(screen.getByRole('button', { name: /This month/ })).toHaveTextContent(
    'This month$55.00Year to date$155.00',
  );
});

it('lists the three earliest deadlines', async () => {
  const followUps = [4, 2, 1, 3].map(day =>
    buildFollowUp({ dueDate: `2027-02-0${day}`, title: `Task ${day}` }),
  );
  await renderApp({ dataset: { followUps } });
  expect(screen.getAllByText(/^Task/).map(({ props }) => props.children)).toEqual([
    'Task 1',
    'Task 2',
    'Task 3',
  ]);
});

it('shows an overdue deadline in the error color', async () => {
  await renderApp({ dataset: { followUps: [buildFollowUp({ dueDate: '2027-01-08' })] } });
  expect(screen.getByText('2 days late')).toHaveStyle({ color: colorsByScheme.light.error });
});

it('renders five of many open appeals and links to the rest', async () => {
  await renderApp({ dataset: { appeals: Array.from({ length: 12 }, () => buildAppeal()) } });
  expect(screen.getAllByText('Draft')).toHaveLength(5);
  expect(screen.getByRole('button', { name: 'See all 12 open' })).toBeOnTheScreen();
});

it('offers to finish a wizard that has not created its appeal', async () => {
  const draft = { id: 'draft', appealId: null, questionId: 'notice', fieldValues: {} };
  await renderApp({ dataset: { wizardDrafts: [draft] } });
  expect(screen.getByRole('button', { name: /Finish your appeal/ })).toBeOnTheScreen();
});

it('resumes an unfinished wizard at its question', async () => {
  const appeal = buildAppeal();
  const fieldValues = { diagnosis: 'Typed before closing' };
  const draft = { id: 'draft', appealId: appeal.id, questionId: 'diagnosis', fieldValues };
  await renderApp({ dataset: { appeals: [appeal], wizardDrafts: [draft] } });
  await pressControl(/Finish your appeal/);
  expect(screen.getByDisplayValue('Typed before closing')).toBeOnTheScreen();
});

it('hides the backup suggestion once it is dismissed', async () => {
  const settings = { firstChangeSinceBackupAt: '2026-11-01T12:00:00.000Z' };
  await renderApp({ dataset: { prescriptions: [buildPrescription()], settings } });
  await pressControl('Not now');
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

describe('today', () => {
  const renderBeforeMidnight = () =>
    renderApp({
      now: '2027-01-10T23:59',
      dataset: { followUps: [buildFollowUp({ dueDate: '2027-01-10' })] },
    });

  it('advances at midnight', async () => {
    const { clock } = await renderBeforeMidnight();
    clock.setNow('2027-01-11T00:00');
    await advanceTime(60_000);
    expect(screen.getByText('1 day late')).toBeOnTheScreen();
  });

  it('advances on resume', async () => {
    const { clock } = await renderBeforeMidnight();
    clock.setNow('2027-01-13T08:00');
    await resumeApp();
    expect(screen.getByText('3 days late')).toBeOnTheScreen();
  });
});

describe('the permission banner', () => {
  const dataset = { appeals: [buildAppeal()] };

  it('opens the system settings', async () => {
    const { notifier } = await renderApp({ dataset, permission: 'denied' });
    const openSystemSettings = jest.spyOn(notifier, 'openSystemSettings');
    await pressControl('Open phone settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('appears on resume after permission was revoked', async () => {
    const { notifier } = await renderApp({ dataset });
    notifier.setPermission('denied');
    await resumeApp();
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  it('disappears on resume after permission was granted', async () => {
    const { notifier } = await renderApp({ dataset, permission: 'denied' });
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    notifier.setPermission('granted');
    await resumeApp();
    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });
});

it('reports a notifier failure and offers to retry', async () => {
  const { notifier } = await renderApp({ dataset: { appeals: [buildAppeal()] } });
  jest.spyOn(notifier, 'hasPermission').mockRejectedValueOnce(new Error('Injected fault'));
  await resumeApp();
  expect(screen.getByRole('alert')).toHaveTextContent(/Reminders could not be updated/);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
