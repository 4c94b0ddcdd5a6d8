import { expect, openPreview, pressControl, test } from './fixtures';

test('replaces the suggested amount with the first keystroke', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await pressControl(page, 'Log payment');
  const amountField = page.getByRole('textbox', { name: 'Amount paid' });
  await expect(amountField).toHaveJSProperty('selectionEnd', '499.00'.length);
  await expect(amountField).toHaveJSProperty('selectionStart', 0);

  await page.keyboard.type('25');

  await expect(amountField).toHaveValue('25');
});
