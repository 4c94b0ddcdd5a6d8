import { formatDate, toCalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { getLevelLabel } from '../appeals/appealLabels';
import type { LoadedRow } from '../database/tables';

/** Returns the date on which the version was saved, and its level unless that is the first. */
export const describeLetterVersion = ({ createdAt, level }: LoadedRow<'letterVersions'>): string =>
  joinDetails(
    t('letters.savedOn', { date: formatDate(toCalendarDate(new Date(createdAt))) }),
    level !== 'first_appeal' && getLevelLabel(level),
  );
