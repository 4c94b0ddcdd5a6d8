import * as v from 'valibot';
import type { PickedFile } from '../../shared/services/files';
import { timestampColumn } from '../../shared/validation/columnSchemas';
import { TABLE_NAMES, tableSchemas } from '../database/tables';
import { settingsSchema } from '../settings/settings';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import type { BackupProblem } from './backupProblem';
import { findInconsistentRow } from './findInconsistentRow';

export type BackupParseResult = { backup: Backup } | { problem: BackupProblem };

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampColumn,
  data: v.object({
    ...Object.fromEntries(TABLE_NAMES.map(table => [table, v.array(tableSchemas[table])])),
    settings: settingsSchema,
  }),
});

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const toBackupProblem = ({ path }: v.BaseIssue<unknown>): BackupProblem => {
  const [, tableKey, rowIndex] = path?.map(({ key }) => key) ?? [];
  const table = TABLE_NAMES.find(name => name === tableKey);
  return table && typeof rowIndex === 'number'
    ? { cause: 'invalidRow', table, rowIndex }
    : { cause: 'damaged' };
};

/** Validates the whole of `fileText`: header, then every value, then the rows against each other. */
export const parseBackup = (fileText: string): BackupParseResult => {
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') {
    return { problem: { cause: 'empty' } };
  }
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) {
    return { problem: { cause: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup' } };
  }
  if (json.version > BACKUP_VERSION) {
    return { problem: { cause: 'newerVersion' } };
  }
  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    return { problem: toBackupProblem(result.issues[0]) };
  }
  // Object.fromEntries erases the table names from the inferred type.
  const backup = { createdAt: result.output.createdAt, data: result.output.data } as Backup;
  const problem = findInconsistentRow(backup.data);
  return problem ? { problem } : { backup };
};

export const readBackupFile = async (file: PickedFile): Promise<BackupParseResult> => {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    return { problem: { cause: 'tooLarge' } };
  }
  return file.readText().then(parseBackup, () => ({ problem: { cause: 'unreadable' } }));
};
