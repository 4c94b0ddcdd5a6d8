import type { TestServices } from './createTestServices';
import { fillField, pressControl } from './renderApp';

export const openBackupScreen = async () => {
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
};

export const chooseBackupFile = async (services: TestServices, text: string) => {
  services.documentPicker.nextFileText = text;
  await pressControl(/^(Restore from a backup|Choose a backup file)/);
};

/** Starts on Settings or on the recovery screen. */
export const confirmDeleteAll = async () => {
  await pressControl(/^Delete all data/);
  await fillField('Type DELETE to confirm', 'delete');
  await pressControl('Delete everything');
};
