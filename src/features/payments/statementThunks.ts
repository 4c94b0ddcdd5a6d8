import type { ExportFile } from '../../shared/services/files';
import type { AppThunk } from '../store/store';
import { buildStatement } from './statement';
import { renderStatementCsv } from './statementCsv';
import { renderStatementHtml } from './statementHtml';

export type StatementFormat = 'pdf' | 'csv';

/** Writes the statement for `year` to the export cache, under a name without health data. */
export const writeStatementFile =
  (year: number, format: StatementFormat): AppThunk<Promise<ExportFile>> =>
  async (_dispatch, getState, { pdfRenderer, fileStorage }) => {
    const statement = buildStatement(getState(), year);
    const fileName = `statement-${year}.${format}`;
    if (format === 'csv') {
      const path = await fileStorage.writeTextToCache(renderStatementCsv(statement), fileName);
      return { path, mimeType: 'text/csv' };
    }
    const temporaryPath = await pdfRenderer.renderPdf(renderStatementHtml(statement));
    const path = await fileStorage.moveToCache(temporaryPath, fileName);
    return { path, mimeType: 'application/pdf' };
  };

export const shareStatementFile =
  (file: ExportFile): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { shareSheet }) =>
    shareSheet.shareFile(file);
