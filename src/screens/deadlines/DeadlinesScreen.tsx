import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeadlineItem } from '../../features/deadlines/deadlineItem';
import {
  selectCompletedSections,
  selectUpcomingSections,
} from '../../features/deadlines/deadlineSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { selectToday } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/metrics';
import { CardList } from '../../shared/ui/CardList';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { DoubleTapGuard } from '../../widgets/deadlines/DoubleTapGuard';
import { FilingCard } from '../../widgets/deadlines/FilingCard';
import { FollowUpCard } from '../../widgets/deadlines/FollowUpCard';
import { RenewalCard } from '../../widgets/deadlines/RenewalCard';
import { ReminderBanner } from '../../widgets/reminders/ReminderBanner';

const FILTERS = ['upcoming', 'completed'] as const;

export const DeadlinesScreen = ({ navigation }: RootScreenProps<'Deadlines'>) => {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('upcoming');
  const today = useAppSelector(selectToday);
  const sections = useAppSelector(
    filter === 'upcoming' ? selectUpcomingSections : selectCompletedSections,
  );
  const rowCount = sections.reduce((count, { data }) => count + data.length, 0);
  const addAction = {
    label: t('deadlines.actions.add'),
    onPress: () => navigation.navigate('FollowUpEditor'),
  };

  const renderItem = (item: DeadlineItem) => {
    switch (item.kind) {
      case 'filing':
        return <FilingCard item={item} today={today} />;
      case 'followUp':
        return <FollowUpCard item={item} today={today} />;
      case 'renewal':
        return <RenewalCard item={item} today={today} />;
    }
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('deadlines.title')}
        trailing={rowCount > 0 && <IconButton icon={Plus} color="accent" {...addAction} />}
      />
      <View style={styles.filter}>
        <SegmentedControl
          label={t('deadlines.views.label')}
          options={FILTERS.map(value => ({ value, label: t(`deadlines.views.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <DoubleTapGuard key={filter} rowCount={rowCount} style={styles.list}>
        <CardList
          sections={sections}
          getKey={item => item.key}
          renderRow={renderItem}
          layout="separate"
          initialCellCount={6}
          header={<ReminderBanner style={styles.banner} />}
          emptyState={
            <EmptyState
              illustration="deadlines"
              title={t(`deadlines.empty.${filter}.title`)}
              message={t(`deadlines.empty.${filter}.message`)}
              actions={[addAction]}
            />
          }
        />
      </DoubleTapGuard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  list: { flex: 1 },
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
});
