import { APPEAL_ID, createAppealStore } from '../../../test/support/createAppealStore';
import { readRecords } from '../database/readDatabase';
import { deletePrescription, savePrescription } from '../prescriptions/prescriptionThunks';
import {
  approveAppeal,
  denyAppeal,
  escalateAppeal,
  moveAppeal,
  undoLastMove,
} from './statusThunks';
import { submitAppeal } from './submissionThunks';

const submission = {
  submittedAt: '2027-01-02',
  submitMethod: 'fax',
  confirmationNumber: null,
} as const;
const denial = { decisionDate: '2027-01-08', note: null };
const authorization = { approvedThrough: '2027-07-31', authorizationNumber: 'AU-2' };
const hearing = { level: 'hearing', deadline: '2027-03-01' } as const;

it('writes a StatusChange for a move from draft to withdrawn', async () => {
  const { store, getRecords } = await createAppealStore({ status: 'draft' });
  await store.dispatch(moveAppeal(APPEAL_ID, 'withdrawn'));
  expect(getRecords().statusChanges).toMatchObject([
    { from: 'draft', to: 'withdrawn', isUndo: false },
  ]);
});

it('rejects a move to ready without a letter version', async () => {
  const { store } = await createAppealStore({ status: 'draft' });
  await expect(store.dispatch(moveAppeal(APPEAL_ID, 'ready'))).rejects.toThrow(/letter version/);
});

it('completes the answer follow-up on denial', async () => {
  const { store, getRecords } = await createAppealStore({ status: 'ready' });
  await store.dispatch(submitAppeal(APPEAL_ID, submission, true));
  await store.dispatch(denyAppeal(APPEAL_ID, denial));
  expect(getRecords().followUps).toMatchObject([{ done: true }]);
});

describe('approveAppeal', () => {
  it('stores the authorization on the prescription', async () => {
    const { store, getRecords } = await createAppealStore({ status: 'escalated' });
    await store.dispatch(approveAppeal(APPEAL_ID, authorization, null));
    expect(getRecords().prescriptions).toMatchObject([authorization]);
  });

  it('approves an appeal whose prescription was deleted', async () => {
    const { store, getAppeal } = await createAppealStore({
      status: 'submitted',
      prescription: null,
    });
    await store.dispatch(approveAppeal(APPEAL_ID, authorization, null));
    expect(getAppeal().status).toBe('approved');
  });
});

describe('escalateAppeal', () => {
  it('records the contested level and decision of a second escalation', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'escalated' });
    await store.dispatch(denyAppeal(APPEAL_ID, denial));
    await store.dispatch(escalateAppeal(APPEAL_ID, hearing));
    expect(getAppeal()).toMatchObject({
      level: 'hearing',
      escalation: {
        priorLevel: 'external_review',
        priorDecisionDate: '2027-01-08',
        deadline: '2027-03-01',
      },
    });
  });

  it('keeps the contested decision when it corrects an unsent escalation', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'escalated' });
    await store.dispatch(escalateAppeal(APPEAL_ID, hearing));
    expect(getAppeal()).toMatchObject({
      level: 'hearing',
      escalation: {
        priorLevel: 'first_appeal',
        priorDecisionDate: '2026-12-11',
        deadline: '2027-03-01',
      },
    });
  });
});

describe('undoLastMove', () => {
  const moves = [
    submitAppeal(APPEAL_ID, submission, true),
    moveAppeal(APPEAL_ID, 'under_review'),
    denyAppeal(APPEAL_ID, denial),
    escalateAppeal(APPEAL_ID, { level: 'external_review', deadline: '2027-05-08' }),
    submitAppeal(APPEAL_ID, { ...submission, submittedAt: '2027-01-09' }, true),
    denyAppeal(APPEAL_ID, { ...denial, decisionDate: '2027-01-10' }),
    escalateAppeal(APPEAL_ID, hearing),
    approveAppeal(APPEAL_ID, authorization, null),
  ];

  it('restores the stored rows from before each move, latest first', async () => {
    const { store, services } = await createAppealStore({
      status: 'ready',
      snoozedUntil: '2027-01-12',
      prescription: { approvedThrough: '2026-11-30', authorizationNumber: 'AU-1' },
    });
    const readSnapshot = async () => {
      const { appeals, prescriptions, followUps } = await readRecords(services.database);
      return { appeals, prescriptions, followUps };
    };
    const snapshots = [];
    for (const move of moves) {
      snapshots.unshift(await readSnapshot());
      await store.dispatch(move);
    }
    for (const expected of snapshots) {
      await store.dispatch(undoLastMove(APPEAL_ID));
      expect(await readSnapshot()).toEqual(expected);
    }
  });

  it('writes a StatusChange of its own', async () => {
    const { store, getRecords } = await createAppealStore({ status: 'withdrawn' });
    await store.dispatch(undoLastMove(APPEAL_ID));
    expect(getRecords().statusChanges.slice(-1)).toMatchObject([
      { from: 'withdrawn', to: 'ready', isUndo: true },
    ]);
  });

  it('keeps an approvedThrough that was edited after the approval', async () => {
    const { store, getRecords } = await createAppealStore({ status: 'submitted' });
    await store.dispatch(approveAppeal(APPEAL_ID, authorization, null));
    await store.dispatch(
      savePrescription({ ...getRecords().prescriptions[0], approvedThrough: '2028-01-01' }),
    );
    await store.dispatch(undoLastMove(APPEAL_ID));
    expect(getRecords().prescriptions).toMatchObject([{ approvedThrough: '2028-01-01' }]);
  });

  it('reverts an approval after its prescription was deleted', async () => {
    const { store, getAppeal } = await createAppealStore({
      status: 'submitted',
      prescription: { id: 'prescription-1' },
    });
    await store.dispatch(approveAppeal(APPEAL_ID, authorization, null));
    await store.dispatch(deletePrescription('prescription-1'));
    await store.dispatch(undoLastMove(APPEAL_ID));
    expect(getAppeal().status).toBe('submitted');
  });

  it('rejects when no move is in effect', async () => {
    const { store } = await createAppealStore({ status: 'draft' });
    await expect(store.dispatch(undoLastMove(APPEAL_ID))).rejects.toThrow(/no move/);
  });
});
