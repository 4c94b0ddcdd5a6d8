import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

type ApprovalLineProps = { approvedThrough: CalendarDate; today: CalendarDate };

export const ApprovalLine = ({ approvedThrough, today }: ApprovalLineProps) => {
  const isExpired = approvedThrough < today;
  const date = formatDate(approvedThrough);
  return (
    <View style={styles.line}>
      <Icon
        icon={isExpired ? ShieldAlert : ShieldCheck}
        color={isExpired ? 'error' : 'success'}
        size={18}
      />
      <AppText variant="caption" color={isExpired ? 'error' : 'neutral'} style={styles.text}>
        {isExpired
          ? t('prescriptions.card.approvalEnded', { date })
          : t('prescriptions.card.approvedThrough', { date })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  text: { flex: 1 },
});
