import type { CalendarDate } from '../../shared/calendarDate';
import { getLetterLevel, isOutsideReview } from '../letters/letterLevel';
import { type Appeal, APPEAL_LEVELS, type AppealLevel } from './appeal';
import { calculateNextLevelDeadline } from './deadline';
import type { MoveFields } from './statusChange';

/** The decision that an escalation contests. */
export const getContestedDecision = (appeal: Appeal): { level: AppealLevel; date: CalendarDate } =>
  appeal.status === 'escalated' && appeal.escalation
    ? { level: appeal.escalation.priorLevel, date: appeal.escalation.priorDecisionDate }
    : { level: appeal.level, date: appeal.decisionDate ?? appeal.denialDate };

/** Never includes the contested level, whose letter has already been denied. */
export const getEscalationLevels = (appeal: Appeal): AppealLevel[] => {
  const contestedLevel = getLetterLevel({ ...appeal, level: getContestedDecision(appeal).level });
  const outsideLevels = APPEAL_LEVELS.filter(
    level => isOutsideReview(level) && level !== contestedLevel,
  );
  return contestedLevel === 'first_appeal' ? ['second_appeal', ...outsideLevels] : outsideLevels;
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
