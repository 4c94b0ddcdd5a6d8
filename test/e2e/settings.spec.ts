import { readFileSync } from 'node:fs';
import { expect, openPreview, pressControl, test } from './fixtures';

test('scrolls the disclaimer and accepts it at 200% text on a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'empty', fontScale: '2' });
  const lastNotice = page.getByText('No account. We collect nothing.');
  await lastNotice.scrollIntoViewIfNeeded();
  await expect(lastNotice).toBeInViewport({ ratio: 0.95 });

  await pressControl(page, 'I understand');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('shows “I got a denial” without scrolling on a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'empty' });

  await pressControl(page, 'I understand');

  await expect(page.getByRole('button', { name: 'I got a denial' })).toBeInViewport({ ratio: 1 });
});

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
