import { useState } from 'react';
import type { Backup } from '../../features/backup/backupFormat';
import { describeBackupProblem } from '../../features/backup/backupProblem';
import { pickBackupFile, restoreBackup } from '../../features/backup/backupThunks';
import { readBackupFile } from '../../features/backup/parseBackup';
import { selectLoadedRecords } from '../../features/backup/recordCounts';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { RestoreSheet } from '../../widgets/backup/RestoreSheet';
import { useProgressOverlay } from './useProgressOverlay';

/** The whole restore flow: pick a file, validate it, preview it, then replace the records. */
export const useRestoreFlow = (onRestored?: () => void) => {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showToast = useToast();
  const phoneRecords = useAppSelector(selectLoadedRecords);
  const { trackProgress, progressOverlay } = useProgressOverlay();
  const [previewedBackup, setPreviewedBackup] = useState<Backup | null>(null);

  const [chooseBackup] = useAsyncAction(async () => {
    const file = await dispatch(pickBackupFile());
    if (!file) {
      return;
    }
    const result = await trackProgress(t('backup.restore.checking'), readBackupFile(file));
    if ('backup' in result) {
      setPreviewedBackup(result.backup);
      return;
    }
    await showDialog({
      title: t('backup.problemTitle'),
      message: t('backup.problemMessage', { cause: describeBackupProblem(result.problem) }),
      cancelLabel: t('common.actions.close'),
    });
  }, t('backup.restore.pickFailed'));

  const [confirmRestore] = useAsyncAction(async (backup: Backup) => {
    setPreviewedBackup(null);
    const { isCleanupComplete } = await trackProgress(
      t('backup.restore.progress'),
      dispatch(restoreBackup(backup)),
    );
    showToast(
      isCleanupComplete
        ? { message: t('backup.restore.done') }
        : { tone: 'error', message: t('backup.restore.cleanupFailed') },
    );
    onRestored?.();
  }, t('backup.restore.failed'));

  const restoreOverlay = (
    <>
      {previewedBackup && (
        <RestoreSheet
          backup={previewedBackup}
          phoneRecords={phoneRecords}
          onConfirm={() => confirmRestore(previewedBackup)}
          onClose={() => setPreviewedBackup(null)}
        />
      )}
      {progressOverlay}
    </>
  );

  return { chooseBackup, restoreOverlay };
};
