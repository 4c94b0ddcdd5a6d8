import { APPEAL_ID, createAppealStore } from '../../../test/support/createAppealStore';
import { getFilingDeadline } from './deadline';
import { moveAppeal, undoLastMove } from './statusThunks';
import { correctSubmission, submitAppeal } from './submissionThunks';

const submission = {
  submittedAt: '2027-01-10',
  submitMethod: 'mail',
  confirmationNumber: 'C-1',
} as const;

describe('submitAppeal', () => {
  it('stores the submission and moves ready to submitted', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'ready' });
    await store.dispatch(submitAppeal(APPEAL_ID, submission, false));
    expect(getAppeal()).toMatchObject({ status: 'submitted', ...submission });
  });

  it.each([
    ['medicare_part_d', true, ['2027-01-17']],
    ['medicare_part_d', false, []],
    ['tricare', true, []],
  ] as const)(
    'for %s and shouldAddFollowUp %s adds follow-ups due %j',
    async (planType, shouldAddFollowUp, expected) => {
      const { store, getRecords } = await createAppealStore({ status: 'ready', planType });
      await store.dispatch(submitAppeal(APPEAL_ID, submission, shouldAddFollowUp));
      expect(getRecords().followUps.map(({ dueDate }) => dueDate)).toEqual(expected);
    },
  );

  it('rejects a draft without a letter', async () => {
    const { store } = await createAppealStore({ status: 'draft' });
    await expect(store.dispatch(submitAppeal(APPEAL_ID, submission, false))).rejects.toThrow(
      RangeError,
    );
  });

  it('passes through ready for a draft that has a letter', async () => {
    const { store, getRecords } = await createAppealStore({ status: 'ready' });
    await store.dispatch(undoLastMove(APPEAL_ID));
    await store.dispatch(submitAppeal(APPEAL_ID, submission, false));
    expect(
      getRecords()
        .statusChanges.slice(-2)
        .map(({ to }) => to),
    ).toEqual(['ready', 'submitted']);
  });

  it('stores an escalated submission beside the first one', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'escalated' });
    await store.dispatch(submitAppeal(APPEAL_ID, submission, false));
    expect(getAppeal()).toMatchObject({
      status: 'escalated',
      submittedAt: '2026-12-08',
      escalation: submission,
    });
  });

  it('removes the filing deadline of an escalated level', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'escalated' });
    await store.dispatch(submitAppeal(APPEAL_ID, submission, false));
    expect(getFilingDeadline(getAppeal())).toBeNull();
  });

  it('rejects a second submission of an escalated level', async () => {
    const { store } = await createAppealStore({ status: 'escalated' });
    await store.dispatch(submitAppeal(APPEAL_ID, submission, false));
    await expect(store.dispatch(submitAppeal(APPEAL_ID, submission, false))).rejects.toThrow(
      RangeError,
    );
  });
});

describe('correctSubmission', () => {
  const correction = { ...submission, submittedAt: '2027-01-05' };

  it('shifts the answer follow-up with submittedAt', async () => {
    const { store, getRecords } = await createAppealStore({ status: 'ready' });
    await store.dispatch(submitAppeal(APPEAL_ID, submission, true));
    await store.dispatch(correctSubmission(APPEAL_ID, correction));
    expect(getRecords().followUps).toMatchObject([{ dueDate: '2027-02-04' }]);
  });

  it('keeps the correction when an earlier move is undone', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'submitted' });
    await store.dispatch(moveAppeal(APPEAL_ID, 'under_review'));
    await store.dispatch(correctSubmission(APPEAL_ID, correction));
    await store.dispatch(undoLastMove(APPEAL_ID));
    expect(getAppeal()).toMatchObject({ status: 'submitted', ...correction });
  });
});
