import { t } from '../../shared/i18n/translate';
import type { Plan } from './plan';
import { describePlan } from './planTypeOptions';

/** One option per plan, then "No plan" with the value null. */
export const buildPlanOptions = (plans: Plan[]) => [
  ...plans.map(plan => ({ value: plan.id, label: plan.insurer, description: describePlan(plan) })),
  { value: null, label: t('plans.none') },
];
