import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { MAX_BACKUP_MEGABYTES } from '../../features/backup/backupFormat';
import {
  type BackupDestination,
  exportBackupFile,
  writeBackupFile,
} from '../../features/backup/backupThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectSettings } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { BackupStatus } from '../../widgets/backup/BackupStatus';
import { useProgressOverlay } from './useProgressOverlay';

type ExportSectionProps = {
  /** True when the screen already has a primary button. */
  isSecondary?: boolean;
};

export const ExportSection = ({ isSecondary }: ExportSectionProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { lastBackupAt, firstChangeSinceBackupAt } = useAppSelector(selectSettings);
  const { trackProgress, progressOverlay } = useProgressOverlay();

  const [exportBackup] = useAsyncAction(async (destination: BackupDestination) => {
    const backupFile = await trackProgress(
      t('backup.export.progress'),
      dispatch(writeBackupFile()),
    );
    if (!backupFile) {
      const message = t('backup.export.tooLarge', { maxMegabytes: MAX_BACKUP_MEGABYTES });
      showToast({ tone: 'error', message });
      return;
    }
    const result = await dispatch(exportBackupFile(backupFile, destination));
    if (result === 'exported') {
      showToast({ message: t('backup.export.done') });
    } else if (result === 'exportedWithoutDate') {
      showToast({ tone: 'error', message: t('backup.export.dateNotSaved') });
    }
  }, t('backup.export.failed'));

  return (
    <>
      <SectionHeader title={t('backup.export.section')} />
      <Card>
        <BackupStatus
          lastBackupAt={lastBackupAt}
          firstChangeSinceBackupAt={firstChangeSinceBackupAt}
        />
        <Banner icon={Eye} tone="neutral" message={t('backup.export.warning')} />
        <Button
          label={t('backup.export.saveAs')}
          icon={Download}
          variant={isSecondary ? 'tinted' : 'primary'}
          onPress={() => exportBackup('saveAs')}
        />
        <Button
          label={t('backup.export.shareSheet')}
          icon={Share}
          variant="tinted"
          onPress={() => exportBackup('shareSheet')}
        />
      </Card>
      {progressOverlay}
    </>
  );
};
