import { selectHasRecords } from '../../features/backup/recordCounts';
import { useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { RestoreRow } from '../../widgets/backup/RestoreRow';
import { ExportSection } from './ExportSection';
import { useRestoreFlow } from './useRestoreFlow';

export const BackupScreen = ({ navigation }: RootScreenProps<'Backup'>) => {
  // Without records there is no export: an empty file could overwrite a backup of the same date.
  const hasRecords = useAppSelector(selectHasRecords);
  const { chooseBackup, restoreOverlay } = useRestoreFlow(() =>
    navigation.popTo('Tabs', { screen: 'Home' }),
  );
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScrollBody>
        {hasRecords ? (
          <>
            <ExportSection />
            <SectionHeader title={t('backup.restore.section')} />
            <Card hasRows>
              <RestoreRow onPress={chooseBackup} />
            </Card>
          </>
        ) : (
          <EmptyState
            illustration="appeals"
            title={t('backup.empty.title')}
            message={t('backup.empty.message')}
            actions={[{ label: t('backup.empty.action'), onPress: chooseBackup }]}
          />
        )}
      </ScrollBody>
      {restoreOverlay}
    </Screen>
  );
};
