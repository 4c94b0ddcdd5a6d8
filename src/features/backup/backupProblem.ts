import { t } from '../../shared/i18n/translate';
import type { TableName } from '../database/tables';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';

export type RowProblem = {
  cause: 'invalidRow' | 'duplicateRow' | 'missingParent' | 'contradictoryRow';
  table: TableName;
  rowIndex: number;
};

/** Why a file cannot be restored. It never holds a stored value, which may be health data. */
export type BackupProblem =
  | { cause: 'tooLarge' | 'unreadable' | 'empty' | 'notBackup' | 'newerVersion' | 'damaged' }
  | RowProblem;

export const describeBackupProblem = (problem: BackupProblem): string =>
  t(`backup.problems.${problem.cause}`, {
    maxMegabytes: MAX_BACKUP_MEGABYTES,
    row:
      'table' in problem ? `${t(`backup.rowNames.${problem.table}`)} ${problem.rowIndex + 1}` : '',
  });
