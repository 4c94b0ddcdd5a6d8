import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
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
import { SettingsRow } from '../../widgets/settings/SettingsRow';
import { useProgressOverlay } from './useProgressOverlay';

type RestoreRowProps = { onRestored?: () => void };

/** The whole restore flow: pick a file, validate it, preview it, then replace the records. */
export const RestoreRow = ({ onRestored }: RestoreRowProps) => {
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

  return (
    <>
      <SettingsRow
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.description')}
        onPress={chooseBackup}
      />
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
};
