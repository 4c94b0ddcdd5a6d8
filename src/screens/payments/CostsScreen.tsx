import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../features/store/hooks';
import { selectPayments } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { Screen } from '../../shared/ui/screen/Screen';
import { TabHeader } from '../../shared/ui/screen/TabHeader';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { CostsByMonth } from './CostsByMonth';
import { CostsByPrescription } from './CostsByPrescription';
import { StatementSheet } from './StatementSheet';

const VIEWS = ['month', 'prescription'] as const;

export const CostsScreen = () => {
  const navigation = useNavigation();
  const hasPayments = useAppSelector(state => selectPayments(state).length > 0);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [statementYear, setStatementYear] = useState<number | null>(null);
  const logAction = {
    label: t('payments.log'),
    onPress: () => navigation.navigate('PaymentEditor'),
  };
  return (
    <Screen>
      <TabHeader title={t('common.tabs.costs')} addAction={hasPayments ? logAction : undefined} />
      <View style={styles.viewControl}>
        <SegmentedControl
          label={t('payments.views.label')}
          options={VIEWS.map(value => ({ value, label: t(`payments.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'month' ? (
        <CostsByMonth onExport={setStatementYear} />
      ) : (
        <CostsByPrescription onExport={setStatementYear} />
      )}
      {statementYear !== null && (
        <StatementSheet year={statementYear} onClose={() => setStatementYear(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
