import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { selectOpenAppeals } from '../../features/appeals/appealSelectors';
import { selectShouldSuggestBackup } from '../../features/backup/backupSuggestion';
import { selectDeadlineItems } from '../../features/deadlines/deadlineSelectors';
import { selectIsHomeEmpty, selectUnfinishedWizard } from '../../features/home/homeSelectors';
import {
  selectMonthToDateCents,
  selectYearToDateCents,
} from '../../features/payments/paymentSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter, selectToday } from '../../features/store/selectors';
import { spacing } from '../../shared/theme/metrics';
import { BackupBanner } from '../../widgets/home/BackupBanner';
import { HomeEmptyState } from '../../widgets/home/HomeEmptyState';
import { HomeFrame } from '../../widgets/home/HomeFrame';
import { HomeHeader } from '../../widgets/home/HomeHeader';
import { NextDeadlines } from '../../widgets/home/NextDeadlines';
import { OpenAppeals } from '../../widgets/home/OpenAppeals';
import { ResumeWizardCard } from '../../widgets/home/ResumeWizardCard';
import { ReminderBanner } from '../../widgets/reminders/ReminderBanner';

export const HomeScreen = () => {
  const today = useAppSelector(selectToday);
  const { formatExact } = useAppSelector(selectMoneyFormatter);
  const monthCents = useAppSelector(selectMonthToDateCents);
  const yearCents = useAppSelector(selectYearToDateCents);
  const deadlineItems = useAppSelector(selectDeadlineItems);
  const openAppeals = useAppSelector(selectOpenAppeals);
  const unfinishedWizard = useAppSelector(selectUnfinishedWizard, shallowEqual);
  const shouldSuggestBackup = useAppSelector(selectShouldSuggestBackup);
  const isEmpty = useAppSelector(selectIsHomeEmpty);

  return (
    <HomeFrame
      header={
        <HomeHeader monthAmount={formatExact(monthCents)} yearAmount={formatExact(yearCents)} />
      }
    >
      <ReminderBanner style={styles.banner} />
      {unfinishedWizard && <ResumeWizardCard appeal={unfinishedWizard.appeal} />}
      {isEmpty ? (
        <HomeEmptyState />
      ) : (
        <>
          <NextDeadlines items={deadlineItems} today={today} />
          {shouldSuggestBackup && <BackupBanner style={styles.banner} />}
          <OpenAppeals appeals={openAppeals} today={today} />
        </>
      )}
    </HomeFrame>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md },
});
