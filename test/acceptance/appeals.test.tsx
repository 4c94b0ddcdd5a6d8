import { screen } from '@testing-library/react-native';
import { buildAppeal, buildLetterVersion } from '../../dev/scenarios/buildRows';
import { readRecords } from '../../src/features/database/readDatabase';
import { listScheduledTimes, toReminderTimes } from '../support/reminderTimes';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { answerWizard, openWizard } from '../support/wizardFlows';

// With the default clock, 2027-01-10, this denial's 180-day deadline is 8 days away.
const UPCOMING_DEADLINE_INPUT = { denialDate: '2026-07-22' };

const createDraftAppeal = async input => {
  await answerWizard(input, { until: 'diagnosis' });
  await pressControl('Save and close');
};

const openAppealFromHome = () => pressControl('Draft');

it('6. Deadline calculation: reads July 9, 2025 for denialDate 2025-01-10 and 180 days', async () => {
  const { database } = await openWizard({ now: '2025-01-15T12:00' });

  await createDraftAppeal({ denialDate: '2025-01-10', windowDays: '180' });
  await openAppealFromHome();

  expect(screen.getByText('Due Jul 9, 2025')).toBeOnTheScreen();
  expect((await readRecords(database)).appeals).toMatchObject([{ deadline: '2025-07-09' }]);
});

it('7. Missing answers: blocks generation and lists blank prior treatments', async () => {
  await openWizard();
  await answerWizard({ priorTreatments: '' });

  await pressControl('Generate letter');

  expect(screen.getByRole('link')).toHaveTextContent('Prior treatments');
  expect(screen.queryByText('Export PDF')).toBeNull();
});

it('8. Letter export: shares a PDF, records version 1 and moves the appeal to ready', async () => {
  const { database, shareSheet } = await openWizard();
  await answerWizard();
  await pressControl('Generate letter');

  await pressControl('Export PDF');

  expect(shareSheet.sharedFiles).toMatchObject([
    { mimeType: 'application/pdf', content: expect.stringContaining('Maya Torres') },
  ]);
  expect(await readRecords(database)).toMatchObject({
    letterVersions: [{ version: 1 }],
    appeals: [{ status: 'ready' }],
  });
});

it('9. Submission rule: refuses without a method, then records the submission', async () => {
  const appeal = buildAppeal({ status: 'ready' });
  const { database } = await renderApp({
    dataset: { appeals: [appeal], letterVersions: [buildLetterVersion({ appealId: appeal.id })] },
  });
  await pressControl('Ready to send');
  await pressControl('Mark as submitted');

  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose how you sent it.');
  expect((await readRecords(database)).appeals).toMatchObject([{ status: 'ready' }]);

  await pressControl('Fax', 'radio');
  await fillField('Date sent', '01/08/2027');
  await pressControl('Save');

  expect(await readRecords(database)).toMatchObject({
    appeals: [{ status: 'submitted', submitMethod: 'fax', submittedAt: '2027-01-08' }],
    statusChanges: [{ from: 'ready', to: 'submitted' }],
  });
  expect(screen.getByText(/^Jan 8.* · By fax/)).toBeOnTheScreen();
});

it('10. Reminders: schedules two for a deadline in 8 days, and withdrawing removes them', async () => {
  const { notifier } = await openWizard();
  await createDraftAppeal(UPCOMING_DEADLINE_INPUT);
  expect(listScheduledTimes(notifier)).toEqual(toReminderTimes('2027-01-11', '2027-01-17'));

  await openAppealFromHome();
  await pressControl('Change status');
  await pressControl(/^Withdrawn/);
  await pressControl('Withdraw');

  expect(notifier.getScheduled()).toEqual([]);
});

it('11. Denied permission: shows the banner and still lists the deadline on Home', async () => {
  await openWizard({ permission: 'denied' });

  await createDraftAppeal(UPCOMING_DEADLINE_INPUT);

  expect(screen.getByText('Reminders can’t reach you')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Send your appeal/ })).toHaveTextContent(/In 8 days/);
});
