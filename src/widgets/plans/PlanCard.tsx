import IdCard from 'lucide-react-native/icons/id-card';
import type { PlanYearSpending } from '../../features/payments/planYearSpending';
import type { Plan } from '../../features/plans/plan';
import { describePlan } from '../../features/plans/planTypeOptions';
import type { MoneyFormatter } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { Divider } from '../../shared/ui/Divider';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { PlanPhoneRow } from './PlanPhoneRow';
import { PlanYearSummary } from './PlanYearSummary';

type PlanCardProps = {
  plan: Plan;
  spending: PlanYearSpending | undefined;
  money: MoneyFormatter;
  onEdit: () => void;
};

export const PlanCard = ({ plan, spending, money, onEdit }: PlanCardProps) => (
  <>
    <ListRow
      leading={<IconTile icon={IdCard} tone="review" />}
      title={plan.insurer}
      subtitle={
        plan.memberId === ''
          ? describePlan(plan)
          : `${describePlan(plan)}\n${t('plans.memberId', { memberId: plan.memberId })}`
      }
      hasChevron
      onPress={onEdit}
    />
    <Divider />
    {spending && <PlanYearSummary plan={plan} spending={spending} money={money} />}
    {plan.phone !== '' && (
      <>
        <Divider />
        <PlanPhoneRow phone={plan.phone} />
      </>
    )}
  </>
);
