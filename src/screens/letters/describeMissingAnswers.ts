import type { Appeal } from '../../features/appeals/appeal';
import { findMissingAnswers, getRequiredAnswerLabel } from '../../features/letters/missingAnswers';
import { t } from '../../shared/i18n/translate';

export const describeMissingAnswers = (appeal: Appeal): string =>
  t('letters.missing.message', {
    answers: findMissingAnswers(appeal).map(getRequiredAnswerLabel).join('\n'),
  });
