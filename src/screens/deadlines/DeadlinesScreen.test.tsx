import { screen } from '@testing-library/react-native';
import {
  buildAppeal,
  buildFollowUp,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { buildAppealDataset } from '../../../test/support/createAppealStore';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';

const followUp = buildFollowUp({ dueDate: '2027-01-20', title: 'Call the plan' });

const openDeadlines = async (dataset: DatasetOverrides = { followUps: [followUp] }) => {
  const services = await renderApp({ dataset });
  await pressControl('See all');
  return services;
};

const readFollowUps = ({ database }) =>
  database.query('SELECT title, dueDate, done FROM followUps');

describe('completing a follow-up', () => {
  it('moves it to the Done list', async () => {
    await openDeadlines();
    await pressControl('Mark done: Call the plan');
    await pressControl('Done', 'tab');
    expect(screen.getByRole('button', { name: 'Reopen: Call the plan' })).toBeOnTheScreen();
  });

  it('can be undone from the toast', async () => {
    await openDeadlines();
    await pressControl('Mark done: Call the plan');
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Mark done: Call the plan' })).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap, which hits the next row', async () => {
    const nextFollowUp = buildFollowUp({ dueDate: '2027-01-21', title: 'Fax the labs' });
    const services = await openDeadlines({ followUps: [followUp, nextFollowUp] });
    await pressControl('Mark done: Call the plan');
    await pressControl('Mark done: Fax the labs');
    expect(await readFollowUps(services)).toMatchObject([{ done: 1 }, { done: 0 }]);
  });

  it('reports a failed write and keeps the row', async () => {
    const { database } = await openDeadlines();
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('Injected fault'));
    await pressControl('Mark done: Call the plan');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByRole('button', { name: 'Mark done: Call the plan' })).toBeOnTheScreen();
  });
});

it('moves the reminder of a snoozed follow-up', async () => {
  const { notifier } = await openDeadlines();
  await pressControl('Snooze: Call the plan');
  await pressControl(/^3 days later/);
  expect(notifier.getScheduled()).toMatchObject([{ date: new Date('2027-01-23T09:00') }]);
});

it('keeps the date of a snoozed filing deadline', async () => {
  const { database } = await openDeadlines({ appeals: [buildAppeal({ deadline: '2027-01-15' })] });
  await pressControl(/^Snooze/);
  await pressControl(/^In 3 days/);
  expect(await database.query('SELECT deadline, snoozedUntil FROM appeals')).toEqual([
    { deadline: '2027-01-15', snoozedUntil: '2027-01-13' },
  ]);
});

describe('completing a filing deadline', () => {
  it('opens the submission form when the letter is ready', async () => {
    await openDeadlines(buildAppealDataset({ status: 'ready' }));
    await pressControl(/^Mark submitted/);
    expect(screen.getByRole('radio', { name: /Fax/ })).toBeOnTheScreen();
  });

  it('opens the letter when there is none yet', async () => {
    await openDeadlines({ appeals: [buildAppeal()] });
    await pressControl(/^Write letter/);
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });
});

describe('the follow-up editor', () => {
  const openExistingFollowUp = () => pressControl(/^Call the plan$/);

  it('adds a follow-up without an appeal', async () => {
    const services = await openDeadlines({ appeals: [buildAppeal()] });
    await pressControl('Add follow-up');
    await fillField('What needs doing?', '  Ask for   records ');
    await pressControl('In 1 week', 'radio');
    await pressControl('Save');
    expect(await readFollowUps(services)).toEqual([
      { title: 'Ask for records', dueDate: '2027-01-17', done: 0 },
    ]);
  });

  it('shows an error beside each blank field', async () => {
    await openDeadlines();
    await pressControl('Add follow-up');
    await pressControl('Save');
    expect(screen.getByText('Say what needs doing.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a date.')).toBeOnTheScreen();
  });

  it('updates the stored follow-up', async () => {
    const services = await openDeadlines();
    await openExistingFollowUp();
    await fillField('Due date', '2/3/27');
    await pressControl('Save');
    expect(await readFollowUps(services)).toMatchObject([{ dueDate: '2027-02-03' }]);
  });

  it('deletes the follow-up', async () => {
    const services = await openDeadlines();
    await openExistingFollowUp();
    await pressControl('Delete follow-up');
    expect(await readFollowUps(services)).toEqual([]);
  });

  it('restores a deleted follow-up on Undo', async () => {
    const services = await openDeadlines();
    await openExistingFollowUp();
    await pressControl('Delete follow-up');
    await pressControl('Undo');
    expect(await readFollowUps(services)).toMatchObject([{ title: 'Call the plan' }]);
  });
});
