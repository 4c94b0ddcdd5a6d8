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

const HomeTotals = () => {
  const { formatExact } = useAppSelector(selectMoneyFormatter);
  const monthCents = useAppSelector(selectMonthToDateCents);
  const yearCents = useAppSelector(selectYearToDateCents);
  return <HomeHeader monthAmount={formatExact(monthCents)} yearAmount={formatExact(yearCents)} />;
};

const HomeSections = () => {
  const today = useAppSelector(selectToday);
  const deadlineItems = useAppSelector(selectDeadlineItems);
  const openAppeals = useAppSelector(selectOpenAppeals);
  const unfinishedWizard = useAppSelector(selectUnfinishedWizard, shallowEqual);
  const shouldSuggestBackup = useAppSelector(selectShouldSuggestBackup);
  const isEmpty = useAppSelector(selectIsHomeEmpty);
  return (
    <>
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
    </>
  );
};

export const HomeScreen = () => (
  <HomeFrame header={<HomeTotals />}>
    <ReminderBanner style={styles.banner} />
    <HomeSections />
  </HomeFrame>
);

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md },
});
