import { selectHasRecords } from '../../features/backup/recordCounts';
import { useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { ExportSection } from './ExportSection';
import { RestoreRow } from './RestoreRow';

export const BackupScreen = ({ navigation }: RootScreenProps<'Backup'>) => {
  // Someone with no records is here to restore, so that section comes first.
  const hasRecords = useAppSelector(selectHasRecords);
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScrollBody>
        {hasRecords && <ExportSection />}
        <SectionHeader title={t('backup.restore.section')} />
        <Card hasRows>
          <RestoreRow onRestored={() => navigation.popTo('Tabs', { screen: 'Home' })} />
        </Card>
        {!hasRecords && <ExportSection />}
      </ScrollBody>
    </Screen>
  );
};
