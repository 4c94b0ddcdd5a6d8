import { buildDataset, type DatasetOverrides } from '../../dev/scenarios/buildRows';
import { serializeBackup } from '../../src/features/backup/backupFormat';
import {
  exportBackupFile,
  restoreBackup,
  writeBackupFile,
} from '../../src/features/backup/backupThunks';
import { parseBackup } from '../../src/features/backup/parseBackup';
import type { createTestStore } from './createTestStore';

type TestStore = Awaited<ReturnType<typeof createTestStore>>;

export const BACKUP_CREATED_AT = '2027-01-04T12:00:00.000Z';

export const buildBackupText = (dataset?: DatasetOverrides): string =>
  serializeBackup({ createdAt: BACKUP_CREATED_AT, data: buildDataset(dataset) });

export const exportBackupText = async ({ store, services }: TestStore): Promise<string> => {
  const backupFile = await store.dispatch(writeBackupFile());
  await store.dispatch(exportBackupFile(backupFile!, 'saveAs'));
  return services.documentPicker.savedFiles.at(-1)!.content;
};

export const restoreBackupText = ({ store }: Pick<TestStore, 'store'>, text: string) => {
  const result = parseBackup(text);
  if ('problem' in result) {
    throw new Error(`text must be a valid backup, received ${JSON.stringify(result.problem)}`);
  }
  return store.dispatch(restoreBackup(result.backup));
};
