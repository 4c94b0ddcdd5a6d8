import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import { getReasonTerm } from '../../features/appeals/appealLabels';
import { isDeadlinePassed } from '../../features/appeals/deadline';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { DrugTile } from '../../shared/ui/DrugTile';
import { ListRow } from '../../shared/ui/ListRow';
import { AppealStatusChip } from './AppealStatusChip';

type AppealRowProps = { appeal: Appeal; today: CalendarDate; onPress: (appealId: string) => void };

export const AppealRow = memo(({ appeal, today, onPress }: AppealRowProps) => (
  <ListRow
    title={appeal.drugNameSnapshot}
    subtitle={getReasonTerm(appeal.denialReason)}
    leading={<DrugTile drugName={appeal.drugNameSnapshot} />}
    trailing={
      <View style={styles.status}>
        <AppealStatusChip status={appeal.status} />
        {isDeadlinePassed(appeal, today) && (
          <AppText variant="chip" color="error">
            {t('appeals.deadlinePassed')}
          </AppText>
        )}
      </View>
    }
    onPress={() => onPress(appeal.id)}
  />
));

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xs },
});
