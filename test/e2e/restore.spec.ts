import { readFileSync } from 'node:fs';
import { expect, openPreview, pressControl, test } from './fixtures';

test('restores an application/octet-stream file, and keeps it after a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await pressControl(page, 'I understand');
  await pressControl(page, 'Restore from a backup');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a backup file');
  const buffer = readFileSync('test/fixtures/backup-v1.json');
  await (
    await fileChooser
  ).setFiles({ name: 'download', mimeType: 'application/octet-stream', buffer });

  await pressControl(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Open appeals')).toBeVisible();
});
