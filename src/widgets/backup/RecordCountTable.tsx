import { View } from 'react-native';
import { COUNTED_TABLES } from '../../features/backup/recordCounts';
import type { Records } from '../../features/database/tables';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles, useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';

type RecordCountTableProps = {
  backupRecords: Records;
  /** Adds a column for comparison. */
  phoneRecords: Records | null;
};

export const RecordCountTable = ({ backupRecords, phoneRecords }: RecordCountTableProps) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.table}>
      {phoneRecords && !isLargeText && (
        <View style={styles.row} aria-hidden>
          <AppText variant="caption" color="neutral" style={styles.count}>
            {t('backup.restore.onPhone')}
          </AppText>
          <AppText variant="caption" color="neutral" style={styles.count}>
            {t('backup.restore.inBackup')}
          </AppText>
        </View>
      )}
      {COUNTED_TABLES.map(table => {
        const name = t(`backup.tableNames.${table}`);
        const backupCount = backupRecords[table].length;
        const phoneCount = phoneRecords?.[table].length;
        const summary =
          phoneCount === undefined
            ? t('backup.restore.countSummary', { name, backupCount })
            : t('backup.restore.countComparison', { name, backupCount, phoneCount });
        return isLargeText && phoneRecords ? (
          <AppText key={table}>{summary}</AppText>
        ) : (
          <View key={table} accessible role="group" aria-label={summary} style={styles.row}>
            <AppText style={styles.name}>{name}</AppText>
            {phoneCount !== undefined && (
              <AppText color="neutral" style={styles.count}>
                {t('backup.restore.rowCount', { rowCount: phoneCount })}
              </AppText>
            )}
            <AppText variant="value" style={phoneRecords && styles.count}>
              {t('backup.restore.rowCount', { rowCount: backupCount })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  table: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  name: { flex: 1 },
  count: { width: '28%', textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
