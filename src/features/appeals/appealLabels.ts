import { t } from '../../shared/i18n/translate';
import type { Tone } from '../../shared/theme/colors';
import type { PlanType } from '../plans/plan';
import type { AppealLevel, AppealStatus, DenialReason, SubmitMethod } from './appeal';

const statusTones: Record<AppealStatus, Tone> = {
  draft: 'neutral',
  ready: 'accent',
  submitted: 'review',
  under_review: 'review',
  approved: 'success',
  denied: 'error',
  escalated: 'warning',
  withdrawn: 'neutral',
};

export const getStatusTone = (status: AppealStatus): Tone => statusTones[status];

export const getStatusLabel = (status: AppealStatus): string => t(`appeals.statuses.${status}`);

/** The reason in the patient's words, such as "Try another drug first". */
export const getReasonLabel = (reason: DenialReason): string =>
  t(`appeals.reasons.${reason}.label`);

/** The insurer's term, such as "Step therapy". */
export const getReasonTerm = (reason: DenialReason): string => t(`appeals.reasons.${reason}.term`);

export const getReasonDescription = (reason: DenialReason): string =>
  t(`appeals.reasons.${reason}.description`);

export const getLevelLabel = (level: AppealLevel): string => t(`appeals.levels.${level}.label`);

export const getLevelDescription = (level: AppealLevel, planType: PlanType | null): string =>
  planType === 'medicare_part_d' && level !== 'second_appeal'
    ? t(`appeals.partDLevelDescriptions.${level}`)
    : t(`appeals.levels.${level}.description`);

export const getMethodLabel = (method: SubmitMethod): string =>
  t(`appeals.methods.${method}.label`);
