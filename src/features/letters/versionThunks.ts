import { createId } from '../../shared/createId';
import { selectAppealLetters, selectRequiredAppeal } from '../appeals/appealSelectors';
import { buildStatusMove } from '../appeals/transitions';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import type { AppThunk, RootState } from '../store/store';
import { selectCurrentLetterVersion, selectStoredLetterDraft } from './letterSelectors';
import type { LetterText } from './letterText';
import { readLetterBody } from './readLetterBody';

export const loadLetterVersionBody =
  (letterVersionId: string): AppThunk<Promise<string>> =>
  (_dispatch, _getState, { database }) =>
    readLetterBody(database, 'letterVersions', letterVersionId);

const buildVersionInsert = (
  state: RootState,
  now: Date,
  row: { id: string; appealId: string; body: string; inputHash: string },
): Change => ({
  type: 'insert',
  table: 'letterVersions',
  row: {
    ...row,
    version: (selectAppealLetters(state, row.appealId)[0]?.version ?? 0) + 1,
    level: selectRequiredAppeal(state, row.appealId).level,
    pdfPath: null,
    createdAt: now.toISOString(),
  },
});

type SavedVersion = { letterVersionId: string; isReused: boolean };

/**
 * Records `letter` as a version, unless the current version has the same body. The same batch
 * deletes the draft text and moves a draft appeal to ready.
 */
export const saveLetterVersion =
  (appealId: string, { body, inputHash }: LetterText): AppThunk<Promise<SavedVersion>> =>
  async (dispatch, getState) => {
    const currentId = selectCurrentLetterVersion(getState(), appealId)?.id;
    const isReused =
      currentId !== undefined && (await dispatch(loadLetterVersionBody(currentId))) === body;
    const id = isReused ? currentId : createId();
    await dispatch(
      commitChanges((state, now) => {
        const appeal = selectRequiredAppeal(state, appealId);
        const draft = selectStoredLetterDraft(state, appealId);
        const changes: Change[] = isReused
          ? [{ type: 'update', table: 'letterVersions', ids: [id], fields: { inputHash } }]
          : [buildVersionInsert(state, now, { id, appealId, body, inputHash })];
        if (draft) {
          changes.push({ type: 'delete', table: 'letterDrafts', ids: [draft.id] });
        }
        if (appeal.status === 'draft') {
          changes.push(...buildStatusMove(appeal, 'ready', now));
        }
        return changes;
      }),
    );
    return { letterVersionId: id, isReused };
  };
