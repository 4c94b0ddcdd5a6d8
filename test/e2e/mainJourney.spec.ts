import { expect, fillField, openPreview, pressControl, test } from './fixtures';
import { answerWizard } from './wizardSteps';

test('keeps a prescription, payments, a letter and its deadline across a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'I understand');

  await pressControl(page, 'Add your first prescription');
  await fillField(page, 'Drug name', 'sema');
  await pressControl(page, /^Wegovy/);
  await pressControl(page, 'Save');

  for (const amount of ['$25', '499.99']) {
    await pressControl(page, 'Log payment');
    await fillField(page, 'Amount paid', amount);
    await pressControl(page, 'Save');
  }

  await pressControl(page, 'New appeal');
  await answerWizard(page, { storedPrescription: 'Wegovy', denialDate: '7/22/2026' });
  await pressControl(page, 'Generate letter');
  await pressControl(page, 'Export PDF');
  await expect(page.frameLocator('iframe').getByText('Maya Torres').first()).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /This month/ })).toContainText('$524.99');
  await expect(page.getByRole('button', { name: /Send your appeal/ })).toContainText('In 8 days');
  await expect(page.getByRole('button', { name: /Ready to send/ })).toContainText('Wegovy');
});
