import { buildAppeal, buildFollowUp, buildLetterVersion } from '../../../dev/scenarios/buildRows';
import { APPEAL_ID, createAppealStore } from '../../../test/support/createAppealStore';
import { createTestStore } from '../../../test/support/createTestStore';
import { readRecords } from '../database/readDatabase';
import { EMPTY_RECORDS } from '../store/recordsReducer';
import { deleteAppeal, updateDenial } from './appealThunks';
import { addCallLog } from './callLogThunks';

describe('updateDenial', () => {
  const denial = { denialDate: '2025-01-10', appealWindowDays: 60, referenceNo: null };

  it('recomputes the deadline', async () => {
    const { store, getAppeal } = await createAppealStore({ status: 'draft' });
    await store.dispatch(updateDenial(APPEAL_ID, denial));
    expect(getAppeal()).toMatchObject({ ...denial, deadline: '2025-03-11' });
  });

  it('drops the snoozed reminder of a deadline that moves', async () => {
    const { store, getAppeal } = await createAppealStore({ snoozedUntil: '2027-01-12' });
    await store.dispatch(updateDenial(APPEAL_ID, denial));
    expect(getAppeal().snoozedUntil).toBeNull();
  });
});

describe('deleteAppeal', () => {
  const pdfPath = 'letters/version-1.pdf';

  const createStoreWithChildRows = async () => {
    const context = await createAppealStore(
      { status: 'submitted', prescription: null },
      {
        followUps: [buildFollowUp({ appealId: APPEAL_ID, dueDate: '2027-02-01' })],
        letterVersions: [buildLetterVersion({ appealId: APPEAL_ID, pdfPath })],
        letterDrafts: [
          {
            id: 'draft-1',
            appealId: APPEAL_ID,
            level: 'first_appeal',
            body: 'Text',
            inputHash: '',
            isEdited: true,
          },
        ],
        wizardDrafts: [
          { id: 'wizard-1', appealId: APPEAL_ID, questionId: 'review', fieldValues: {} },
        ],
      },
    );
    const { fileStorage, pdfRenderer } = context.services;
    await fileStorage.moveToDocuments(await pdfRenderer.renderPdf('Text'), pdfPath);
    await context.store.dispatch(
      addCallLog(APPEAL_ID, {
        callDate: '2027-01-05',
        contactName: '',
        referenceNo: '',
        summary: 'Received.',
      }),
    );
    return context;
  };

  it('deletes the appeal and every child row', async () => {
    const { store, services } = await createStoreWithChildRows();
    await store.dispatch(deleteAppeal(APPEAL_ID));
    expect(await readRecords(services.database)).toEqual({
      ...EMPTY_RECORDS,
      settings: expect.anything(),
    });
  });

  it('deletes the PDFs', async () => {
    const { store, services } = await createStoreWithChildRows();
    await store.dispatch(deleteAppeal(APPEAL_ID));
    expect(await services.fileStorage.hasDocument(pdfPath)).toBe(false);
  });

  it('keeps the appeal when a PDF cannot be deleted', async () => {
    const { store, services, getRecords } = await createStoreWithChildRows();
    jest.spyOn(services.fileStorage, 'deleteDocument').mockRejectedValue(new Error('EIO'));
    await expect(store.dispatch(deleteAppeal(APPEAL_ID))).rejects.toThrow('EIO');
    expect(getRecords().appeals).toHaveLength(1);
  });

  it('keeps the rows of other appeals', async () => {
    const otherAppeal = buildAppeal();
    const followUps = [buildFollowUp({ appealId: otherAppeal.id, dueDate: '2027-02-01' })];
    const { store } = await createTestStore({
      dataset: { appeals: [buildAppeal({ id: APPEAL_ID }), otherAppeal], followUps },
    });
    await store.dispatch(deleteAppeal(APPEAL_ID));
    expect(store.getState().records).toMatchObject({ appeals: [otherAppeal], followUps });
  });
});
