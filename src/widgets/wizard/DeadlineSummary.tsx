import { StyleSheet, View } from 'react-native';
import { type CalendarDate, countDaysBetween, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { useColors } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

const describeDaysLeft = (count: number): string => {
  if (count < 0) {
    return t('wizard.deadline.passedTitle');
  }
  return count === 0 ? t('wizard.deadline.today') : t('wizard.deadline.daysLeft', { count });
};

type DeadlineSummaryProps = { deadline: CalendarDate; today: CalendarDate };

export const DeadlineSummary = ({ deadline, today }: DeadlineSummaryProps) => {
  const daysLeft = countDaysBetween(today, deadline);
  const tone = daysLeft > 0 ? 'accent' : 'warning';
  const dateLabel = formatDate(deadline, 'long');
  useAnnouncement(`${t('wizard.deadline.label')} ${dateLabel}. ${describeDaysLeft(daysLeft)}`);
  return (
    <View style={[styles.card, { backgroundColor: useColors().tints[tone] }]}>
      <AppText variant="label">{t('wizard.deadline.label')}</AppText>
      <AppText variant="figure" maxFontSizeMultiplier={1.4}>
        {dateLabel}
      </AppText>
      <AppText variant="button" color={tone}>
        {describeDaysLeft(daysLeft)}
      </AppText>
      {daysLeft < 0 && <AppText variant="label">{t('wizard.deadline.passedMessage')}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl, borderRadius: radius.card },
});
