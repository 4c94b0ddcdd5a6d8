import { APPEAL_ID, createAppealStore } from '../../../test/support/createAppealStore';
import type { AppStore } from '../store/store';
import { selectTimeline } from './appealSelectors';
import { addCallLog } from './callLogThunks';
import { denyAppeal, escalateAppeal, undoLastMove } from './statusThunks';
import { submitAppeal } from './submissionThunks';

const getTimeline = (store: AppStore) => selectTimeline(store.getState(), APPEAL_ID);
const getTitles = (store: AppStore) => getTimeline(store).map(({ title }) => title);

it('keeps the facts of each level after a later level overwrites them', async () => {
  const { store } = await createAppealStore({ status: 'escalated' });
  await store.dispatch(
    submitAppeal(
      APPEAL_ID,
      { submittedAt: '2026-12-20', submitMethod: 'mail', confirmationNumber: 'C-2' },
      false,
    ),
  );
  await store.dispatch(denyAppeal(APPEAL_ID, { decisionDate: '2027-01-08', note: null }));
  await store.dispatch(escalateAppeal(APPEAL_ID, { level: 'hearing', deadline: '2027-03-01' }));
  expect(getTimeline(store).map(({ date, title, details }) => [date, title, details])).toEqual([
    ['2026-12-02', 'Draft started', ''],
    ['2026-12-05', 'Ready to send', 'Letter saved'],
    ['2026-12-08', 'Submitted', 'By fax'],
    ['2026-12-11', 'Denied', ''],
    ['2026-12-14', 'Escalated', 'External review · Due Apr 10, 2027'],
    ['2026-12-20', 'Submitted', 'External review · By mail · Confirmation C-2'],
    ['2027-01-08', 'Denied', 'External review'],
    ['2027-01-10', 'Escalated', 'Hearing · Due Mar 1, 2027'],
  ]);
});

it('lists an undone move and its undo', async () => {
  const { store } = await createAppealStore({ status: 'submitted' });
  await store.dispatch(undoLastMove(APPEAL_ID));
  expect(getTimeline(store).slice(-2)).toMatchObject([
    { kind: 'undoneMove', title: 'Submitted' },
    { kind: 'undo', details: 'Back to “Ready to send”' },
  ]);
});

it('orders a call among the moves by callDate', async () => {
  const { store } = await createAppealStore({ status: 'submitted' });
  await store.dispatch(
    addCallLog(APPEAL_ID, {
      callDate: '2026-12-06',
      contactName: 'Denise',
      referenceNo: '',
      summary: 'Fax it.',
    }),
  );
  expect(getTitles(store)).toEqual([
    'Draft started',
    'Ready to send',
    'Call with Denise',
    'Submitted',
  ]);
});

it('keeps a backdated move after the moves that preceded it', async () => {
  const { store } = await createAppealStore({ status: 'ready' });
  await store.dispatch(
    submitAppeal(
      APPEAL_ID,
      { submittedAt: '2026-12-01', submitMethod: 'phone', confirmationNumber: null },
      false,
    ),
  );
  expect(getTitles(store)).toEqual(['Draft started', 'Ready to send', 'Submitted']);
});

it('orders a call after a backdated move when both predate the draft', async () => {
  const { store } = await createAppealStore({ status: 'ready' });
  await store.dispatch(
    submitAppeal(
      APPEAL_ID,
      { submittedAt: '2026-12-01', submitMethod: 'fax', confirmationNumber: null },
      false,
    ),
  );
  await store.dispatch(
    addCallLog(APPEAL_ID, {
      callDate: '2026-12-01',
      contactName: 'Denise',
      referenceNo: '',
      summary: 'The fax arrived.',
    }),
  );
  expect(getTitles(store).slice(-2)).toEqual(['Submitted', 'Call with Denise']);
});
