import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { selectPaymentsByYear } from '../../features/payments/paymentSelectors';
import { summarizeSpending } from '../../features/payments/paymentTotals';
import {
  shareStatementFile,
  type StatementFormat,
  writeStatementFile,
} from '../../features/payments/statementThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { useColors } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/overlay/Sheet';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { SpendingFigure } from '../../widgets/payments/SpendingFigure';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

type StatementSheetProps = { year: number; onClose: () => void };

/** Stays open while the file is written, so that it can show progress. */
export const StatementSheet = ({ year, onClose }: StatementSheetProps) => {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const spending = summarizeSpending(useAppSelector(selectPaymentsByYear).get(year));
  const money = useAppSelector(selectMoneyFormatter);
  const [exportStatement, isProgressVisible] = useAsyncAction(async (format: StatementFormat) => {
    const file = await dispatch(writeStatementFile(year, format)).finally(onClose);
    await dispatch(shareStatementFile(file));
  }, t('payments.statement.failed'));
  useAnnouncement(isProgressVisible ? t('payments.statement.preparing') : undefined);

  return (
    <Sheet title={t('payments.statement.title', { year })} onClose={onClose}>
      <View style={styles.total}>
        <SpendingFigure
          label={t('payments.shareChart.total', { year })}
          spending={spending}
          money={money}
        />
      </View>
      <View style={styles.status}>
        {isProgressVisible && (
          <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
        )}
        <AppText color="neutral" style={styles.statusText}>
          {t(isProgressVisible ? 'payments.statement.preparing' : 'payments.statement.description')}
        </AppText>
      </View>
      {FORMATS.map(({ format, icon }) => (
        <ListRow
          key={format}
          leading={<IconTile icon={icon} />}
          title={t(`payments.statement.${format}`)}
          subtitle={t(`payments.statement.${format}Detail`)}
          onPress={() => exportStatement(format)}
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  statusText: { flex: 1 },
});
