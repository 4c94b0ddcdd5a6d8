import type { Appeal, AppealLevel } from '../appeals/appeal';

/** In fee-for-service Medicaid, the first appeal is the state hearing. */
export const getLetterLevel = ({ level, planSnapshot }: Appeal): AppealLevel =>
  level === 'first_appeal' && planSnapshot.planType === 'medicaid_fee_for_service'
    ? 'hearing'
    : level;

/** A hearing can be the first step, so only a recorded escalation proves that an appeal preceded it. */
export const hasEarlierAppeal = ({ level, escalation }: Appeal): boolean =>
  escalation !== null || level === 'second_appeal' || level === 'external_review';

export const isOutsideReview = (level: AppealLevel): boolean =>
  level === 'external_review' || level === 'hearing';
