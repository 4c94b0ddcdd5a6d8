import { expect, fillField, openPreview, pressControl, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('scrolls the error of the last field into the viewport', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Deadline reminders/);
  await fillField(page, 'Other days before', '90');

  await pressControl(page, 'Save');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('scrolls the disclaimer and accepts it at 200% text', async ({ page }) => {
  await openPreview(page, { scenario: 'empty', fontScale: '2' });
  const lastNotice = page.getByText('No account. We collect nothing.');
  await lastNotice.scrollIntoViewIfNeeded();
  await expect(lastNotice).toBeInViewport({ ratio: 0.95 });

  await pressControl(page, 'I understand');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('shows “I got a denial” without scrolling', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });

  await pressControl(page, 'I understand');

  await expect(page.getByRole('button', { name: 'I got a denial' })).toBeInViewport({ ratio: 1 });
});
