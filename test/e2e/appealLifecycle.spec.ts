import { escalateAppeal, markApproved, markDenied, markSubmitted, openAppeal } from './appealSteps';
import { expect, openPreview, pressControl, test } from './fixtures';

test('moves an appeal from ready to approved and lists its renewal', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await openAppeal(page, 'Ready to send');
  await expect(page.getByText('8 days left')).toBeVisible();

  await markSubmitted(page, 'Fax', '1/8/2027');
  await expect(page.getByText('Answer due Feb 7')).toBeVisible();

  await markDenied(page, '1/9/2027');
  await expect(page.getByText('Next: decide whether to appeal again')).toBeVisible();

  await escalateAppeal(page, 'External review');
  await expect(page.getByText('119 days left')).toBeVisible();

  await markSubmitted(page, 'Mail');
  await expect(page.getByText('Answer due Feb 24')).toBeVisible();

  await markApproved(page, '7/31/2027', 'AU-7731');
  await expect(page.getByText('Through Jul 31, 2027 · Authorization AU-7731')).toBeVisible();

  await pressControl(page, 'Back');
  await pressControl(page, 'Home', 'tab');
  await pressControl(page, /^See all/);
  await expect(page.getByRole('heading', { name: 'Deadlines', exact: true })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /July 31, 2027 Renew your approval/ }),
  ).toBeVisible();
});
