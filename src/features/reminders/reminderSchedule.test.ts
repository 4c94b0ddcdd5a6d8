import {
  buildAppeal,
  buildDataset,
  buildFollowUp,
  buildPayment,
  buildPrescription,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { toReminderTimes } from '../../../test/support/reminderTimes';
import { findReminderTarget } from './reminderId';
import { buildReminderSchedule } from './reminderSchedule';

const NOW = new Date('2027-01-10T12:00');

const buildSchedule = (dataset: DatasetOverrides) =>
  buildReminderSchedule(buildDataset(dataset), NOW);
const listTimes = (dataset: DatasetOverrides) => buildSchedule(dataset).map(({ time }) => time);

const appeal = buildAppeal({ deadline: '2027-01-18' });
const followUp = buildFollowUp({
  appealId: appeal.id,
  dueDate: '2027-02-01',
  title: 'Ask about Zepbound BMI note',
});
const prescription = buildPrescription();
const payment = buildPayment({ prescriptionId: prescription.id, fillDate: '2027-01-01' });
const datasetWithEveryKind: DatasetOverrides = {
  appeals: [appeal],
  followUps: [followUp],
  prescriptions: [{ ...prescription, approvedThrough: '2027-06-30' }],
  payments: [payment],
  settings: { refillRemindersOn: true },
};

describe('filing deadlines', () => {
  it('has a reminder 7 days and 1 day before by default', () => {
    expect(listTimes({ appeals: [appeal] })).toEqual(toReminderTimes('2027-01-11', '2027-01-17'));
  });

  it('states the remaining days in the body', () => {
    const reminders = buildSchedule({
      appeals: [appeal],
      settings: { reminderLeadDays: [7, 1, 0] },
    });
    expect(reminders.map(({ body }) => body)).toEqual([
      'An appeal is due in 7 days.',
      'An appeal is due tomorrow.',
      'Today is the last day to send an appeal.',
    ]);
  });

  it('keeps only the follow-up once the appeal is submitted', () => {
    expect(
      listTimes({ appeals: [{ ...appeal, status: 'submitted' }], followUps: [followUp] }),
    ).toEqual(toReminderTimes('2027-02-01'));
  });

  it.each(['approved', 'withdrawn'] as const)('has no reminder once the appeal is %s', status => {
    expect(listTimes({ appeals: [{ ...appeal, status }], followUps: [followUp] })).toEqual([]);
  });

  it('uses the deadline of an escalated level', () => {
    const escalation = {
      priorLevel: 'first_appeal',
      priorDecisionDate: '2027-01-05',
      deadline: '2027-05-05',
      submittedAt: null,
      submitMethod: null,
      confirmationNumber: null,
    } as const;
    expect(listTimes({ appeals: [{ ...appeal, status: 'escalated', escalation }] })).toEqual(
      toReminderTimes('2027-04-28', '2027-05-04'),
    );
  });

  it('adds a reminder on snoozedUntil', () => {
    expect(listTimes({ appeals: [{ ...appeal, snoozedUntil: '2027-01-13' }] })).toEqual(
      toReminderTimes('2027-01-11', '2027-01-13', '2027-01-17'),
    );
  });

  it.each([
    ['on a lead day', '2027-01-17'],
    ['after the deadline', '2027-01-19'],
  ])('adds no reminder for a snoozedUntil %s', (_description, snoozedUntil) => {
    expect(listTimes({ appeals: [{ ...appeal, snoozedUntil }] })).toHaveLength(2);
  });

  it('keeps the ids when the deadline moves', () => {
    const listIds = (deadline: string) =>
      buildSchedule({ appeals: [{ ...appeal, deadline }] }).map(({ id }) => id);
    expect(listIds('2027-03-01')).toEqual(listIds('2027-04-01'));
  });
});

it('has no reminder for a completed follow-up', () => {
  expect(listTimes({ followUps: [buildFollowUp({ dueDate: '2027-02-01', done: true })] })).toEqual(
    [],
  );
});

it('has a renewal reminder 30 days before approvedThrough', () => {
  expect(
    listTimes({ prescriptions: [{ ...prescription, approvedThrough: '2027-06-30' }] }),
  ).toEqual(toReminderTimes('2027-05-31'));
});

describe('refills', () => {
  const records = { prescriptions: [prescription], payments: [payment] };
  const settings = { refillRemindersOn: true };

  it('has no reminder by default', () => {
    expect(listTimes(records)).toEqual([]);
  });

  it('has a reminder 5 days before the supply runs out', () => {
    expect(listTimes({ ...records, settings })).toEqual(toReminderTimes('2027-01-24'));
  });

  it('has no reminder if the prescription ends before the supply does', () => {
    const prescriptions = [{ ...prescription, endDate: '2027-01-28' }];
    expect(listTimes({ ...records, prescriptions, settings })).toEqual([]);
  });
});

it('is empty when notificationsOn is false', () => {
  const settings = { refillRemindersOn: true, notificationsOn: false };
  expect(listTimes({ ...datasetWithEveryKind, settings })).toEqual([]);
});

it('names no drug, insurer or follow-up title in any kind of reminder', () => {
  const texts = buildSchedule(datasetWithEveryKind).map(
    ({ id, title, body }) => `${id} ${title} ${body}`,
  );
  expect(texts).toEqual(Array(5).fill(expect.not.stringMatching(/Zepbound|Harbor|BMI note/i)));
});

describe('findReminderTarget', () => {
  const ids = buildSchedule(datasetWithEveryKind).map(({ id }) => id);

  it('maps each kind of reminder to its screen', () => {
    const appealTarget = { type: 'appeal', appealId: appeal.id };
    expect(ids.map(id => findReminderTarget(id, buildDataset(datasetWithEveryKind)))).toEqual([
      appealTarget,
      appealTarget,
      { type: 'prescriptions' },
      appealTarget,
      { type: 'deadlines' },
    ]);
  });

  it('returns null once the record is deleted', () => {
    expect(ids.map(id => findReminderTarget(id, buildDataset()))).toEqual(Array(5).fill(null));
  });
});
