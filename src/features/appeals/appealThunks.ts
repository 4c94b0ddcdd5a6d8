import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import type { AppThunk } from '../store/store';
import type { Appeal } from './appeal';
import { buildDenialWindowUpdate } from './appealChanges';
import { selectAppealLetters, selectRequiredAppeal } from './appealSelectors';
import { buildBenefitsDateUpdate, selectBenefitsFollowUp } from './continuedBenefits';

type DenialFacts = Pick<Appeal, 'denialDate' | 'appealWindowDays' | 'referenceNo'>;

export const updateDenial = (
  appealId: string,
  { referenceNo, ...denialWindow }: DenialFacts,
): AppThunk =>
  commitChanges(state => {
    const appeal = selectRequiredAppeal(state, appealId);
    return [
      ...buildDenialWindowUpdate(appeal, denialWindow),
      ...buildBenefitsDateUpdate(
        appeal,
        selectBenefitsFollowUp(state, appeal),
        denialWindow.denialDate,
      ),
      { type: 'update', table: 'appeals', ids: [appealId], fields: { referenceNo } },
    ];
  });

const CHILD_TABLES = [
  'statusChanges',
  'callLogs',
  'followUps',
  'letterVersions',
  'letterDrafts',
  'wizardDrafts',
] as const;

/**
 * Deletes the PDFs before the rows. If either step fails the appeal remains and can be deleted
 * again, and a missing PDF is rendered anew. The opposite order could orphan a letter on disk.
 */
export const deleteAppeal =
  (appealId: string): AppThunk =>
  async (dispatch, getState, { fileStorage }) => {
    const pdfPaths = selectAppealLetters(getState(), appealId).flatMap(
      ({ pdfPath }) => pdfPath ?? [],
    );
    await Promise.all(pdfPaths.map(pdfPath => fileStorage.deleteDocument(pdfPath)));
    await dispatch(
      commitChanges(({ records }) => [
        ...CHILD_TABLES.map((table): Change => {
          const rows: { id: string; appealId: string | null }[] = records[table];
          const ids = rows.filter(row => row.appealId === appealId).map(({ id }) => id);
          return { type: 'delete', table, ids };
        }),
        { type: 'delete', table: 'appeals', ids: [appealId] },
      ]),
    );
  };
