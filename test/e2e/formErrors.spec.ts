import { expect, fillField, openPreview, pressControl, test } from './fixtures';

test('scrolls the error of the last field into sight on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'sample' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Deadline reminders/);
  await fillField(page, 'Other days before', '90');

  await pressControl(page, 'Save');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
