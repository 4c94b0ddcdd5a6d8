import { expect, openPreview, pressControl, test } from './fixtures';

test('keeps the accepted disclaimer after a reload', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'I understand');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('loads a scenario into the phone frame from the toolbar', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);

  await pressControl(page, 'sample');

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Home' })).toBeVisible();
});
