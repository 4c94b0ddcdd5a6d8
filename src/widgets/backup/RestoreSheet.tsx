import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { Backup } from '../../features/backup/backupFormat';
import { containsRecords } from '../../features/backup/recordCounts';
import type { Records } from '../../features/database/tables';
import { formatDate, toCalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/overlay/Sheet';
import { RecordCountTable } from './RecordCountTable';

type RestoreSheetProps = {
  backup: Backup;
  /** Null when the database failed to load. */
  phoneRecords: Records | null;
  onConfirm: () => void;
  onClose: () => void;
};

export const RestoreSheet = ({ backup, phoneRecords, onConfirm, onClose }: RestoreSheetProps) => {
  const isDestructive = phoneRecords === null || containsRecords(phoneRecords);
  const date = formatDate(toCalendarDate(new Date(backup.createdAt)), 'long');
  return (
    <Sheet title={t('backup.restore.previewTitle')} onClose={onClose}>
      <View style={styles.content}>
        <AppText color="neutral" style={styles.date}>
          {t('backup.restore.createdOn', { date })}
        </AppText>
        <RecordCountTable
          backupRecords={backup.data}
          phoneRecords={isDestructive ? phoneRecords : null}
        />
        {isDestructive && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={t('backup.restore.replaceWarning')}
          />
        )}
        <Button
          label={t(isDestructive ? 'backup.restore.confirmReplace' : 'backup.restore.confirm')}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  date: { paddingHorizontal: spacing.md },
});
