import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { type Plan, PLAN_TYPES, type PlanType } from './plan';

/** The short name for a metadata line, such as "Employer plan". */
export const getPlanTypeLabel = (planType: PlanType): string => t(`plans.types.${planType}.name`);

/** The options of "How you get this plan", in the user's words. */
export const PLAN_TYPE_OPTIONS = PLAN_TYPES.map(planType => ({
  value: planType,
  label: t(`plans.types.${planType}.label`),
  description: t(`plans.types.${planType}.description`),
}));

/** The line under an insurer's name, which tells two plans of one insurer apart. */
export const describePlan = ({ planName, planType }: Plan): string =>
  joinDetails(planName, getPlanTypeLabel(planType));
