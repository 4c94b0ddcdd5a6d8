import type { Appeal, AppealLevel } from '../appeals/appeal';
import type { PlanType } from '../plans/plan';

/** In fee-for-service Medicaid, the first appeal is the state hearing. */
export const isHearingFirst = (planType: PlanType | null): boolean =>
  planType === 'medicaid_fee_for_service';

/** The level as letters and labels name it. The stored `level` is independent of the plan type. */
export const getLetterLevel = ({
  level,
  planSnapshot,
}: Pick<Appeal, 'level' | 'planSnapshot'>): AppealLevel =>
  level === 'first_appeal' && isHearingFirst(planSnapshot.planType) ? 'hearing' : level;

/** A hearing can be the first step, so only a recorded escalation proves that an appeal preceded it. */
export const hasEarlierAppeal = ({ level, escalation }: Appeal): boolean =>
  escalation !== null || level === 'second_appeal' || level === 'external_review';

export const isOutsideReview = (level: AppealLevel): boolean =>
  level === 'external_review' || level === 'hearing';
