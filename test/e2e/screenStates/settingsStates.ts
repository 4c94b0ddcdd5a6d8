import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { expectConsoleError, fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';
import { injectFault } from './steps';

const backupText = readFileSync('test/fixtures/backup-v1.json', 'utf8');

const openSettings = (page: Page) => pressControl(page, 'Settings');

const openSettingsRow = async (page: Page, name: string | RegExp) => {
  await openSettings(page);
  await pressControl(page, name);
};

const openBackup = (page: Page) => openSettingsRow(page, /^Backup and restore/);

const chooseBackupFile = async (page: Page, text: string) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, /^(Restore from a backup|Choose a backup file)/);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
};

const previewRestore = async (page: Page) => {
  await openBackup(page);
  await chooseBackupFile(page, backupText);
};

// Intl.NumberFormat throws on this locale, which the app reads when it returns to the foreground.
const causeRenderError = async (page: Page) => {
  await page.getByRole('heading', { name: 'Next deadlines' }).waitFor();
  await page.evaluate(() => {
    window.previewServices!.locale.getLanguageTag = () => 'not a locale';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectConsoleError(page, /RangeError/);
};

export const settingsStates: ScreenState[] = [
  { name: 'settings-welcome', parameters: { scenario: 'empty' } },
  { name: 'settings-disclaimer', navigate: page => openSettingsRow(page, /^Disclaimer/) },
  { name: 'settings-typical', navigate: openSettings },
  {
    name: 'settings-permission-denied',
    parameters: { notifications: 'denied' },
    navigate: openSettings,
  },
  {
    name: 'settings-reminders-off',
    navigate: async page => {
      await openSettings(page);
      await pressControl(page, /^Reminders/, 'switch');
    },
  },
  { name: 'settings-currency-sheet', navigate: page => openSettingsRow(page, /^Currency/) },
  { name: 'settings-lead-days', navigate: page => openSettingsRow(page, /^Deadline reminders/) },
  {
    name: 'settings-lead-days-invalid',
    navigate: async page => {
      await openSettingsRow(page, /^Deadline reminders/);
      await fillField(page, 'Other days before', '10, 90');
      await pressControl(page, 'Save');
    },
  },
  { name: 'settings-delete-all', navigate: page => openSettingsRow(page, 'Delete all data') },
  {
    name: 'settings-delete-all-invalid',
    navigate: async page => {
      await openSettingsRow(page, 'Delete all data');
      await pressControl(page, 'Delete everything');
    },
  },
  { name: 'settings-backup', navigate: openBackup },
  {
    name: 'settings-backup-empty',
    parameters: { scenario: 'empty' },
    navigate: async page => {
      await pressControl(page, 'I understand');
      await openBackup(page);
    },
  },
  { name: 'settings-backup-never', parameters: { scenario: 'large' }, navigate: openBackup },
  {
    name: 'settings-backup-made',
    navigate: async page => {
      await openBackup(page);
      await page.evaluate(() => {
        window.previewServices!.documentPicker.saveFile = async () => true;
      });
      await pressControl(page, 'Save a backup');
    },
  },
  {
    name: 'settings-backup-progress',
    navigate: async page => {
      await openBackup(page);
      await injectFault('fileStorage', 'writeTextToCache', 'stalled')(page);
      await pressControl(page, 'Save a backup');
    },
  },
  {
    name: 'settings-backup-failed',
    navigate: async page => {
      await openBackup(page);
      await injectFault('shareSheet', 'shareFile', 'failed')(page);
      await pressControl(page, 'Share a backup');
    },
  },
  { name: 'settings-restore-preview', parameters: { scenario: 'large' }, navigate: previewRestore },
  {
    name: 'settings-restore-preview-empty',
    parameters: { scenario: 'empty' },
    navigate: async page => {
      await pressControl(page, 'I understand');
      await previewRestore(page);
    },
  },
  {
    name: 'settings-restore-rejected',
    navigate: async page => {
      await openBackup(page);
      await chooseBackupFile(page, backupText.slice(0, 500));
    },
  },
  { name: 'settings-launch-loading', parameters: { database: 'stalled' } },
  { name: 'settings-recovery-database', parameters: { database: 'failing' } },
  { name: 'settings-recovery-render', navigate: causeRenderError },
];
