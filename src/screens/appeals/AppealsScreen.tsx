import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Appeal,
  APPEAL_STATUSES,
  type AppealStatus,
  isAppealOpen,
} from '../../features/appeals/appeal';
import { getStatusLabel } from '../../features/appeals/appealLabels';
import {
  selectHasWizardWithoutAppeal,
  selectSortedAppeals,
} from '../../features/appeals/appealSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { selectToday } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { CardList, type CardSection } from '../../shared/ui/CardList';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { EmptyState } from '../../shared/ui/EmptyState';
import type { Option } from '../../shared/ui/option';
import { Screen } from '../../shared/ui/screen/Screen';
import { TabHeader } from '../../shared/ui/screen/TabHeader';
import { AppealRow } from '../../widgets/appeals/AppealRow';

type StatusFilter = AppealStatus | 'all';

/** Offers the statuses in use. The selected one stays after its last appeal has moved on. */
const buildFilterOptions = (appeals: Appeal[], filter: StatusFilter): Option<StatusFilter>[] => {
  const offeredStatuses = new Set([filter, ...appeals.map(({ status }) => status)]);
  return [
    { value: 'all', label: t('appeals.list.all') },
    ...APPEAL_STATUSES.filter(status => offeredStatuses.has(status)).map(status => ({
      value: status,
      label: getStatusLabel(status),
    })),
  ];
};

const buildSections = (appeals: Appeal[], filter: StatusFilter): CardSection<Appeal>[] => {
  const matches = filter === 'all' ? appeals : appeals.filter(({ status }) => status === filter);
  return [
    { key: 'open', title: t('appeals.list.open'), data: matches.filter(isAppealOpen) },
    {
      key: 'closed',
      title: t('appeals.list.closed'),
      data: matches.filter(appeal => !isAppealOpen(appeal)),
    },
  ];
};

export const AppealsScreen = () => {
  const navigation = useNavigation();
  const appeals = useAppSelector(selectSortedAppeals);
  const today = useAppSelector(selectToday);
  const hasUnfinishedWizard = useAppSelector(selectHasWizardWithoutAppeal);
  const [filter, setFilter] = useState<StatusFilter>('all');
  const sections = useMemo(() => buildSections(appeals, filter), [appeals, filter]);

  const openAppeal = useCallback(
    (appealId: string) => navigation.navigate('AppealDetail', { appealId }),
    [navigation],
  );
  const openWizard = () => navigation.navigate('Wizard');
  const newAppealAction = { label: t('appeals.list.newAppeal'), onPress: openWizard };
  const resumeAction = { label: t('appeals.list.unfinished.action'), onPress: openWizard };
  const hasAppeals = appeals.length > 0;
  const hasMatches = sections.some(({ data }) => data.length > 0);

  const emptyState =
    hasAppeals && filter !== 'all' ? (
      <EmptyState
        illustration="appeals"
        title={t('appeals.list.noMatches.title')}
        message={t('appeals.list.noMatches.message', { status: getStatusLabel(filter) })}
        actions={[
          { label: t('appeals.list.noMatches.action'), onPress: () => setFilter('all') },
          newAppealAction,
        ]}
      />
    ) : (
      <EmptyState
        illustration="appeals"
        title={t(`appeals.list.${hasUnfinishedWizard ? 'unfinished' : 'empty'}.title`)}
        message={t(`appeals.list.${hasUnfinishedWizard ? 'unfinished' : 'empty'}.message`)}
        actions={[hasUnfinishedWizard ? resumeAction : newAppealAction]}
      />
    );

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.appeals')}
        addAction={hasMatches ? newAppealAction : undefined}
      />
      {hasAppeals && (
        <ChoiceChips
          isFilterBar
          label={t('appeals.list.filter')}
          options={buildFilterOptions(appeals, filter)}
          value={filter}
          onChange={setFilter}
        />
      )}
      <CardList
        // A new filter starts at the top of the list.
        key={filter}
        sections={sections}
        getKey={({ id }) => id}
        renderRow={appeal => (
          <AppealRow appeal={appeal} today={today} onPress={openAppeal} hasDate />
        )}
        initialCellCount={8}
        header={
          hasAppeals && hasUnfinishedWizard ? (
            <Banner
              icon={FilePenLine}
              title={t('appeals.list.unfinished.title')}
              message={t('appeals.list.unfinished.message')}
              actions={[resumeAction]}
              style={styles.banner}
            />
          ) : undefined
        }
        emptyState={emptyState}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
});
