import type { CalendarDate } from '../../shared/calendarDate';
import { getLetterLevel, isOutsideReview } from '../letters/letterLevel';
import type { PlanType } from '../plans/plan';
import { type Appeal, APPEAL_LEVELS, type AppealLevel } from './appeal';
import { calculateNextLevelDeadline } from './deadline';
import type { MoveFields } from './statusChange';

/** The decision that an escalation contests. */
export const getContestedDecision = (appeal: Appeal): { level: AppealLevel; date: CalendarDate } =>
  appeal.status === 'escalated' && appeal.escalation
    ? { level: appeal.escalation.priorLevel, date: appeal.escalation.priorDecisionDate }
    : { level: appeal.level, date: appeal.decisionDate ?? appeal.denialDate };

/** In Part D the plan decides once, and the second appeal is the external review. */
export const getPlanLevels = (planType: PlanType | null): AppealLevel[] =>
  APPEAL_LEVELS.filter(level => level !== 'second_appeal' || planType !== 'medicare_part_d');

/** Never includes the contested level, whose letter has already been denied. */
export const getEscalationLevels = (appeal: Appeal): AppealLevel[] => {
  const contestedLevel = getLetterLevel({ ...appeal, level: getContestedDecision(appeal).level });
  return getPlanLevels(appeal.planSnapshot.planType).filter(
    level =>
      level !== contestedLevel && (isOutsideReview(level) || contestedLevel === 'first_appeal'),
  );
};

/**
 * The known figures count from the plan's own decision, so a decision by an outside reviewer or
 * at a hearing has none.
 */
export const suggestEscalationDeadline = (
  appeal: Appeal,
  level: AppealLevel,
): CalendarDate | null => {
  const decision = getContestedDecision(appeal);
  const isPlanDecision = decision.level === 'first_appeal' || decision.level === 'second_appeal';
  return isPlanDecision
    ? calculateNextLevelDeadline(appeal.planSnapshot.planType, level, decision.date)
    : null;
};

export type NextLevel = { level: AppealLevel; deadline: CalendarDate };

export const toEscalationFields = (appeal: Appeal, { level, deadline }: NextLevel): MoveFields => {
  const decision = getContestedDecision(appeal);
  return {
    level,
    decisionDate: null,
    snoozedUntil: null,
    escalation: {
      priorLevel: decision.level,
      priorDecisionDate: decision.date,
      deadline,
      submittedAt: null,
      submitMethod: null,
      confirmationNumber: null,
    },
  };
};
