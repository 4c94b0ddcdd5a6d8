import {
  selectAppealLetters,
  selectRequiredAppeal,
  selectTimeline,
} from '../appeals/appealSelectors';
import { commitChanges } from '../store/commitChanges';
import { selectToday } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { renderCaseSummaryHtml } from './caseSummaryHtml';
import { renderLetterHtml } from './letterHtml';
import { selectLetterVersion } from './letterSelectors';
import { generatePrescriberRequest } from './template/generatePrescriberRequest';
import { loadLetterVersionBody } from './versionThunks';

// File names reach system logs and the receiving app, so none contains health data.
const CASE_SUMMARY_FILE_NAME = 'case-summary.pdf';

const selectRequiredLetterVersion = (state: RootState, letterVersionId: string) => {
  const version = selectLetterVersion(state, letterVersionId);
  if (!version) {
    throw new Error(`letterVersions has no row with id ${letterVersionId}`);
  }
  return version;
};

/** Renders the stored body into the documents directory, and resolves to the recorded `pdfPath`. */
const storeLetterPdf =
  (letterVersionId: string): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { pdfRenderer, fileStorage }) => {
    const pdfPath = `letter-${letterVersionId}.pdf`;
    const body = await dispatch(loadLetterVersionBody(letterVersionId));
    await fileStorage.moveToDocuments(await pdfRenderer.renderPdf(renderLetterHtml(body)), pdfPath);
    try {
      await dispatch(
        commitChanges(state => {
          const { id } = selectRequiredLetterVersion(state, letterVersionId);
          return [{ type: 'update', table: 'letterVersions', ids: [id], fields: { pdfPath } }];
        }),
      );
    } catch (error) {
      // Deleting the appeal would miss a file that no row refers to.
      await fileStorage.deleteDocument(pdfPath);
      throw error;
    }
    return pdfPath;
  };

/** Opens the share sheet for a stored version, first rendering its PDF if the file is missing. */
export const shareLetterVersion =
  (letterVersionId: string): AppThunk =>
  async (dispatch, getState, { fileStorage, shareSheet }) => {
    const { pdfPath: storedPath, version } = selectRequiredLetterVersion(
      getState(),
      letterVersionId,
    );
    const hasPdf = storedPath !== null && (await fileStorage.hasDocument(storedPath));
    const pdfPath = hasPdf ? storedPath : await dispatch(storeLetterPdf(letterVersionId));
    const path = await fileStorage.copyDocumentToCache(pdfPath, `letter-v${version}.pdf`);
    await shareSheet.shareFile({ path, mimeType: 'application/pdf' });
  };

export const sharePrescriberRequest =
  (appealId: string): AppThunk =>
  async (_dispatch, getState, { shareSheet }) => {
    const state = getState();
    await shareSheet.shareText(
      generatePrescriberRequest(selectRequiredAppeal(state, appealId), selectToday(state)),
    );
  };

export const exportCaseSummary =
  (appealId: string): AppThunk =>
  async (dispatch, getState, { pdfRenderer, fileStorage, shareSheet }) => {
    const state = getState();
    const letters = await Promise.all(
      selectAppealLetters(state, appealId).map(async version => ({
        ...version,
        body: await dispatch(loadLetterVersionBody(version.id)),
      })),
    );
    const html = renderCaseSummaryHtml({
      appeal: selectRequiredAppeal(state, appealId),
      timeline: selectTimeline(state, appealId),
      letters,
      today: selectToday(state),
    });
    const path = await fileStorage.moveToCache(
      await pdfRenderer.renderPdf(html),
      CASE_SUMMARY_FILE_NAME,
    );
    await shareSheet.shareFile({ path, mimeType: 'application/pdf' });
  };
