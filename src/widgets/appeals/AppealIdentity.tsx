import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { DrugTile } from '../../shared/ui/DrugTile';

type AppealIdentityProps = { appeal: Appeal; trailing?: ReactNode };

/** The drug, insurer and reference number. */
export const AppealIdentity = ({ appeal, trailing }: AppealIdentityProps) => {
  const isLargeText = useIsLargeText();
  const { planSnapshot, referenceNo } = appeal;
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <View style={[styles.row, !isLargeText && styles.flexible]}>
        <DrugTile drugName={appeal.drugNameSnapshot} />
        <View style={styles.flexible}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {appeal.drugNameSnapshot}
          </AppText>
          {/* A separate element wraps as a unit, so referenceNo does not break at a hyphen. */}
          <View style={styles.details}>
            <AppText variant="caption" color="neutral" numberOfLines={2} style={styles.detail}>
              {referenceNo ? `${planSnapshot.insurer} ·` : planSnapshot.insurer}
            </AppText>
            {!!referenceNo && (
              <AppText variant="caption" color="neutral" numberOfLines={1} style={styles.detail}>
                {referenceNo}
              </AppText>
            )}
          </View>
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
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  detail: { flexShrink: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
});
