import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { formatLastBackupLabel } from '../../features/backup/lastBackupLabel';
import type { Settings } from '../../features/settings/settings';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { IconTile } from '../../shared/ui/IconTile';
import { OptionLabel } from '../../shared/ui/OptionLabel';

type BackupStatusProps = Pick<Settings, 'lastBackupAt' | 'firstChangeSinceBackupAt'>;

export const BackupStatus = ({ lastBackupAt, firstChangeSinceBackupAt }: BackupStatusProps) => {
  const isCurrent = lastBackupAt !== null && firstChangeSinceBackupAt === null;
  const changeDescription = t(isCurrent ? 'backup.status.current' : 'backup.status.changed');
  return (
    <View style={styles.status}>
      {!useIsLargeText() && (
        <IconTile
          icon={isCurrent ? ShieldCheck : ShieldAlert}
          tone={isCurrent ? 'success' : 'warning'}
        />
      )}
      <OptionLabel
        label={formatLastBackupLabel(lastBackupAt)}
        description={lastBackupAt === null ? t('backup.status.onlyCopy') : changeDescription}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
