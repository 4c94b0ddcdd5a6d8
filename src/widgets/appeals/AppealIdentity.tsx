import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import { joinDetails } from '../../shared/text';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { DrugTile } from '../../shared/ui/DrugTile';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';

type AppealIdentityProps = { appeal: Appeal; trailing?: ReactNode };

/** The drug, insurer and reference number. */
export const AppealIdentity = ({ appeal, trailing }: AppealIdentityProps) => {
  const isLargeText = useIsLargeText();
  const isRowCramped = useIsRowCramped();
  const details = [appeal.planSnapshot.insurer, appeal.referenceNo];
  // In a narrow column, a shared line would wrap at a hyphen inside referenceNo.
  const isColumnNarrow = isLargeText || (isRowCramped && !!trailing);
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <View style={[styles.row, !isLargeText && styles.flexible]}>
        <DrugTile drugName={appeal.drugNameSnapshot} />
        <View style={styles.flexible}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {appeal.drugNameSnapshot}
          </AppText>
          <AppText variant="caption" color="neutral" numberOfLines={2}>
            {isColumnNarrow ? details.filter(Boolean).join('\n') : joinDetails(...details)}
          </AppText>
        </View>
      </View>
      {trailing && <View style={isLargeText && styles.stackedTrailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.md },
  flexible: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
});
