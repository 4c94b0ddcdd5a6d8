import { toCalendarDate } from '../../shared/calendarDate';
import type { ExportFile, PickedFile } from '../../shared/services/files';
import { readDataset } from '../database/readDatabase';
import type { Settings } from '../settings/settings';
import { updateSettings } from '../settings/updateSettings';
import { selectSettings } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { type Backup, MAX_BACKUP_BYTES, serializeBackup } from './backupFormat';
import { replaceDataset, type ReplacementResult } from './replaceDataset';

export type BackupDestination = 'saveAs' | 'shareSheet';
type BackupFile = { file: ExportFile; createdAt: string };

/** The settings of a phone whose records equal the backup made at `createdAt`. */
const buildBackedUpSettings = (createdAt: string): Partial<Settings> => ({
  lastBackupAt: createdAt,
  firstChangeSinceBackupAt: null,
  backupPromptDismissedAt: null,
});

/** Writes a backup to the export cache. Resolves null if it would be too large to restore. */
export const writeBackupFile =
  (): AppThunk<Promise<BackupFile | null>> =>
  async (_dispatch, _getState, { database, fileStorage, clock, enqueueWrite }) => {
    // Reading takes one query per table, and the queue keeps writes from landing between them.
    const data = await enqueueWrite(() => readDataset(database));
    const now = clock.now();
    const createdAt = now.toISOString();
    const text = serializeBackup({ createdAt, data });
    if (text.length > MAX_BACKUP_BYTES) {
      return null;
    }
    const fileName = `CoverTrail-backup-${toCalendarDate(now)}.json`;
    const path = await fileStorage.writeTextToCache(text, fileName);
    return { file: { path, mimeType: 'application/json' }, createdAt };
  };

/** Hands the file to `destination`, and records the backup's date unless the user cancels. */
export const exportBackupFile =
  (
    { file, createdAt }: BackupFile,
    destination: BackupDestination,
  ): AppThunk<Promise<'exported' | 'exportedWithoutDate' | 'cancelled'>> =>
  async (dispatch, _getState, { documentPicker, shareSheet }) => {
    const isExported = await (destination === 'saveAs'
      ? documentPicker.saveFile(file)
      : shareSheet.shareFile(file));
    if (!isExported) {
      return 'cancelled';
    }
    return dispatch(updateSettings(buildBackedUpSettings(createdAt))).then(
      () => 'exported',
      () => 'exportedWithoutDate',
    );
  };

export const pickBackupFile =
  (): AppThunk<Promise<PickedFile | null>> =>
  (_dispatch, _getState, { documentPicker }) =>
    documentPicker.pickFile();

/** `pdfPath` and `hasRequestedPermission` describe the phone that made the backup, not this one. */
export const restoreBackup =
  ({ createdAt, data }: Backup): AppThunk<Promise<ReplacementResult>> =>
  (dispatch, getState) => {
    const { hasRequestedPermission, disclaimerAcceptedAt } = selectSettings(getState());
    return dispatch(
      replaceDataset({
        ...data,
        letterVersions: data.letterVersions.map(version => ({ ...version, pdfPath: null })),
        settings: {
          ...data.settings,
          ...buildBackedUpSettings(createdAt),
          hasRequestedPermission,
          disclaimerAcceptedAt: data.settings.disclaimerAcceptedAt ?? disclaimerAcceptedAt,
        },
      }),
    );
  };

/** A failure is not shown: the files stay inside the app's sandbox, and the next launch retries. */
export const clearExportCache =
  (): AppThunk =>
  (_dispatch, _getState, { fileStorage }) =>
    fileStorage.clearCache().catch(() => undefined);
