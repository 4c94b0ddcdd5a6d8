import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { type AppealFixture, buildAppealDataset } from '../../../test/support/createAppealStore';
import { listScheduledTimes, toReminderTimes } from '../../../test/support/reminderTimes';
import {
  advanceTime,
  chooseMenuAction,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const openAppeal = async (fixture: AppealFixture, now?: string) => {
  const services = await renderApp({ dataset: buildAppealDataset(fixture), now });
  await pressControl('Appeals', 'tab');
  await pressControl(/Step therapy/);
  return services;
};

const getDeadlineField = () => screen.getByLabelText('Deadline for this step');

describe('submission', () => {
  it('shows an inline error when no method is selected', async () => {
    await openAppeal({ status: 'ready' });
    await pressControl('Mark as submitted');
    await pressControl('Save');
    expect(screen.getByText('Choose how you sent it.')).toBeOnTheScreen();
  });

  it('warns when submittedAt is after the deadline', async () => {
    await openAppeal({ status: 'ready', appealWindowDays: 30 });
    await pressControl('Mark as submitted');
    expect(screen.getByText('This is after the deadline')).toBeOnTheScreen();
  });

  it('removes the warning when submittedAt is backdated to the deadline', async () => {
    await openAppeal({ status: 'ready', appealWindowDays: 30 });
    await pressControl('Mark as submitted');
    await fillField('Date sent', '12/31/2026');
    expect(screen.queryByText('This is after the deadline')).toBeNull();
  });

  it('keeps the input when the write fails', async () => {
    const { database } = await openAppeal({ status: 'ready' });
    await pressControl('Mark as submitted');
    await pressControl('Fax', 'radio');
    await fillField('Confirmation number', 'C-1');
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('SQLITE_IOERR'));
    await pressControl('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('C-1')).toBeOnTheScreen();
  });
});

describe('escalation', () => {
  const openEscalation = async () => {
    await openAppeal({ status: 'denied' });
    await pressControl('Appeal again');
  };

  it('clears a suggested deadline when the new level has no default window', async () => {
    await openEscalation();
    await pressControl(/^External review/, 'radio');
    expect(getDeadlineField()).toHaveDisplayValue('04/11/2027');
    await pressControl(/^Second appeal/, 'radio');
    expect(getDeadlineField()).toHaveDisplayValue('');
  });

  it('offers to send the escalated level once its letter is saved', async () => {
    await openAppeal({ status: 'escalated' });
    await pressControl('Build the next letter');
    await pressControl('Save version');
    await pressControl('Back');
    expect(screen.getByText('Next: send your letter')).toBeOnTheScreen();
  });

  it('keeps a typed deadline when the level changes', async () => {
    await openEscalation();
    await fillField('Deadline for this step', '2/16/2027');
    await pressControl(/^External review/, 'radio');
    expect(getDeadlineField()).toHaveDisplayValue('2/16/2027');
  });
});

describe('approval', () => {
  const openApproval = async (prescription: AppealFixture['prescription']) => {
    await openAppeal({ status: 'submitted', prescription });
    await pressControl('Record the answer');
    await pressControl(/^Approved/);
  };

  it('does not prefill an expired authorization', async () => {
    await openApproval({ approvedThrough: '2026-11-30', authorizationNumber: 'AU-1' });
    expect(screen.getByLabelText('Authorization number')).toHaveDisplayValue('');
  });

  it('explains that a deleted prescription has no renewal', async () => {
    await openApproval(null);
    expect(screen.getByText(/prescription was deleted/)).toBeOnTheScreen();
  });
});

describe('call log', () => {
  const logCall = async () => {
    await openAppeal({ status: 'submitted' });
    await pressControl(/Keep who you spoke to/);
    await fillField('Who you spoke to', 'Denise');
    await fillField('What was said', 'The fax arrived.');
    await pressControl('Save');
  };

  it('opens from the next step of a submitted appeal', async () => {
    await openAppeal({ status: 'submitted' });
    const [nextStepAction] = screen.getAllByRole('button', { name: 'Log a call' });
    fireEvent.press(nextStepAction);
    await advanceTime();
    expect(screen.getByLabelText('What was said')).toBeOnTheScreen();
  });

  it('shows an edited call in the timeline', async () => {
    await logCall();
    await pressControl(/^Call with Denise/);
    await fillField('What was said', 'The fax was lost.');
    await pressControl('Save');
    expect(screen.getByText('The fax was lost.')).toBeOnTheScreen();
  });

  it('removes a deleted call from the timeline', async () => {
    await logCall();
    await pressControl(/^Call with Denise/);
    await pressControl('Delete call');
    await pressControl('Delete');
    expect(screen.queryByText('Call with Denise')).toBeNull();
  });

  it('opens the dialer with the phone number of the plan', async () => {
    await openAppeal({ status: 'submitted' });
    await pressControl(/800-555-0134/);
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^tel:.*8005550134$/));
  });
});

it('keeps the status when the withdrawal is cancelled', async () => {
  await openAppeal({ status: 'ready' });
  await pressControl('Change status');
  await pressControl(/^Withdrawn/);
  await pressControl('Cancel');
  expect(screen.getByText('Next: send your letter')).toBeOnTheScreen();
});

it('reopens a withdrawn appeal in its previous status', async () => {
  await openAppeal({ status: 'withdrawn' });
  await pressControl('Reopen this appeal');
  await pressControl('Undo');
  expect(screen.getByText('Next: send your letter')).toBeOnTheScreen();
});

it('returns to the empty list after deletion', async () => {
  await openAppeal({ status: 'ready' });
  await chooseMenuAction('Delete appeal');
  await pressControl('Delete');
  expect(screen.getByText('No appeals yet')).toBeOnTheScreen();
});

it('shares a letter version as a PDF', async () => {
  const { shareSheet } = await openAppeal({ status: 'ready' });
  await pressControl('Share version 1');
  expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

it('reschedules the reminders when the window changes from 180 to 60 days', async () => {
  const { notifier } = await openAppeal({ denialDate: '2025-01-10' }, '2025-01-15T12:00');
  await pressControl('Edit the denial');
  await fillField('Days to appeal', '60');
  await pressControl('Save');
  await advanceTime();
  expect(listScheduledTimes(notifier)).toEqual(toReminderTimes('2025-03-04', '2025-03-10'));
});
