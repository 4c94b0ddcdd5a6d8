import { StyleSheet, View } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import type { AppealStanding } from '../../features/appeals/appealStanding';
import { getFilingDeadline } from '../../features/appeals/deadline';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { AppealIdentity } from './AppealIdentity';
import { AppealStatusChip } from './AppealStatusChip';

type AppealSummaryCardProps = { appeal: Appeal; standing: AppealStanding };

export const AppealSummaryCard = ({
  appeal,
  standing: { headline, isOverdue, countdown, caption },
}: AppealSummaryCardProps) => (
  <Card>
    <AppealIdentity appeal={appeal} trailing={<AppealStatusChip status={appeal.status} />} />
    <View style={styles.standing}>
      <View style={styles.headline}>
        <AppText
          variant={getFilingDeadline(appeal) ? 'figure' : 'heading'}
          color={isOverdue ? 'error' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={styles.shrinkable}
        >
          {headline}
        </AppText>
        {countdown && (
          <AppText variant="caption" color="neutral" style={styles.shrinkable}>
            {countdown.dueLabel}
          </AppText>
        )}
      </View>
      {countdown && (
        <ProgressBar
          label={countdown.dueLabel}
          fraction={countdown.elapsedFraction}
          tone={countdown.tone}
        />
      )}
      {!!caption && (
        <AppText variant="caption" color="neutral">
          {caption}
        </AppText>
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  standing: { gap: spacing.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
