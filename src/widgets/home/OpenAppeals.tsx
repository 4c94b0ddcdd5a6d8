import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { memo, useCallback } from 'react';
import type { Appeal } from '../../features/appeals/appeal';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { AppealRow } from '../appeals/AppealRow';

const MAX_ROW_COUNT = 5;

type OpenAppealsProps = { appeals: Appeal[]; today: CalendarDate };

/** The most urgent open appeals. The Appeals tab lists the rest. */
export const OpenAppeals = memo(({ appeals, today }: OpenAppealsProps) => {
  const navigation = useNavigation();
  const openAppeal = useCallback(
    (appealId: string) => navigation.navigate('AppealDetail', { appealId }),
    [navigation],
  );
  const seeAllAction = {
    label: t('home.appeals.seeAll', { openCount: appeals.length }),
    onPress: () => navigation.navigate('Tabs', { screen: 'Appeals' }),
  };

  return (
    <>
      <SectionHeader
        title={t('home.appeals.title')}
        action={appeals.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      <Card hasRows>
        {appeals.slice(0, MAX_ROW_COUNT).map(appeal => (
          <AppealRow key={appeal.id} appeal={appeal} today={today} onPress={openAppeal} />
        ))}
        {appeals.length === 0 && (
          <ListRow
            title={t('home.appeals.emptyTitle')}
            subtitle={t('home.appeals.emptyMessage')}
            leading={<IconTile icon={FilePenLine} />}
            hasChevron
            onPress={() => navigation.navigate('Wizard')}
          />
        )}
      </Card>
    </>
  );
});
