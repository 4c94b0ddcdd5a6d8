import { t } from '../../shared/i18n/translate';
import { PLAN_TYPES, type PlanType } from './plan';

/** The short name for a metadata line, such as "Employer plan". */
export const getPlanTypeLabel = (planType: PlanType): string => t(`plans.types.${planType}.name`);

/** The answers to "Where does your coverage come from?", in the user's words. */
export const PLAN_TYPE_OPTIONS = PLAN_TYPES.map(planType => ({
  value: planType,
  label: t(`plans.types.${planType}.label`),
  description: t(`plans.types.${planType}.description`),
}));
