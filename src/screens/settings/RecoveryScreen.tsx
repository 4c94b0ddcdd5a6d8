import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { t } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { RestoreRow } from '../../widgets/backup/RestoreRow';
import { SettingsRow } from '../../widgets/settings/SettingsRow';
import { ExportSection } from '../backup/ExportSection';
import { useRestoreFlow } from '../backup/useRestoreFlow';

export type RecoveryProps = {
  cause: 'database' | 'render';
  onRetry: () => void;
  /** Called after a restore or Delete all. */
  onRecordsReplaced?: () => void;
};

export const RecoveryScreen = ({ cause, onRetry, onRecordsReplaced }: RecoveryProps) => {
  const navigation = useNavigation();
  const { chooseBackup, restoreOverlay } = useRestoreFlow(onRecordsReplaced);
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration="problem"
          title={t(`settings.recovery.${cause}.title`)}
          message={t(`settings.recovery.${cause}.message`)}
          actions={[{ label: t('common.actions.retry'), onPress: onRetry }]}
        />
        {cause === 'render' && <ExportSection isSecondary />}
        <SectionHeader title={t('settings.recovery.otherOptions')} />
        <Card hasRows>
          <RestoreRow onPress={chooseBackup} />
          <Divider />
          <SettingsRow
            icon={Trash}
            tone="error"
            title={t('settings.deleteAll.title')}
            subtitle={t('settings.recovery.deleteAll')}
            onPress={() => navigation.navigate('DeleteAll')}
          />
        </Card>
      </ScrollBody>
      {restoreOverlay}
    </Screen>
  );
};
