import Plus from 'lucide-react-native/icons/plus';
import { selectPlanYearSpendingByPlanId } from '../../features/payments/paymentSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter, selectPlans } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { CardList } from '../../shared/ui/CardList';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { PlanCard } from '../../widgets/plans/PlanCard';

export const PlansScreen = ({ navigation }: RootScreenProps<'Plans'>) => {
  const plans = useAppSelector(selectPlans);
  const spendingByPlanId = useAppSelector(selectPlanYearSpendingByPlanId);
  const money = useAppSelector(selectMoneyFormatter);
  const addAction = { label: t('plans.add'), onPress: () => navigation.navigate('PlanEditor') };

  return (
    <Screen>
      <ScreenHeader
        title={t('plans.title')}
        trailing={plans.length > 0 && <IconButton icon={Plus} color="accent" {...addAction} />}
      />
      <CardList
        layout="separate"
        initialCellCount={4}
        sections={[{ key: 'plans', data: plans }]}
        getKey={plan => plan.id}
        renderRow={plan => (
          <PlanCard
            plan={plan}
            spending={spendingByPlanId.get(plan.id)}
            money={money}
            onEdit={() => navigation.navigate('PlanEditor', { planId: plan.id })}
          />
        )}
        emptyState={
          <EmptyState
            illustration="plans"
            title={t('plans.empty.title')}
            message={t('plans.empty.message')}
            actions={[addAction]}
          />
        }
      />
    </Screen>
  );
};
