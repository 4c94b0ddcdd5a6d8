import { formatDate, toCalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';

export const formatLastBackupLabel = (lastBackupAt: string | null): string =>
  lastBackupAt === null
    ? t('backup.status.never')
    : t('backup.status.lastBackup', { date: formatDate(toCalendarDate(new Date(lastBackupAt))) });
