import { createWizardDriver } from '../support/createWizardDriver';
import { getDenialCase } from '../support/denialCases';
import { expect, fillField, openPreview, pressControl, test } from './fixtures';
import { answerWizard, pressContinue, startFirstAppeal } from './wizardSteps';

const MAX_TAP_COUNT = 30;
// The system's notification prompt, which the preview does not show.
const PERMISSION_TAP_COUNT = 1;

test('turns a medical-necessity denial into a letter and a deadline on a fresh install', async ({
  page,
}) => {
  const denialCase = getDenialCase('wegovy-medical-necessity');
  await openPreview(page);
  await startFirstAppeal(page);
  await answerWizard(page, { ...denialCase, insurer: 'Example Health Plan' });

  await pressControl(page, 'Generate letter');
  await expect(page.getByText(denialCase.numbers).filter({ visible: true })).toBeVisible();
  await pressControl(page, 'Back');

  await expect(page.getByText('Due May 30, 2027', { exact: true }).last()).toBeVisible();
});

test(`reaches an exported letter from a fresh install in at most ${MAX_TAP_COUNT} taps`, async ({
  page,
}) => {
  let tapCount = 0;
  const tapControl = (name: string | RegExp, role?: 'button' | 'radio') => {
    tapCount += 1;
    return pressControl(page, name, role);
  };
  const answerCountingTaps = createWizardDriver({
    pressControl: tapControl,
    pressContinue: () => {
      tapCount += 1;
      return pressContinue(page);
    },
    // A field that did not focus itself takes a tap.
    fillField: async (label, text) => {
      const field = page.getByRole('textbox', { name: label, exact: true });
      tapCount += Number(await field.evaluate(input => input !== document.activeElement));
      await field.fill(text);
    },
  });
  await openPreview(page);

  await tapControl('I understand');
  await tapControl('I got a denial');
  await answerCountingTaps();
  await tapControl('Generate letter');
  await tapControl('Export PDF');

  await expect(page.getByRole('dialog')).toBeVisible();
  expect(tapCount + PERMISSION_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('resumes at the same question after a reload', async ({ page }) => {
  await openPreview(page);
  await startFirstAppeal(page);
  await answerWizard(page, {}, { until: 'diagnosis' });
  await fillField(page, 'Diagnosis', 'Sleep apnea');
  await pressControl(page, 'Save and close');
  await expect(page.getByText(/^Saved\./)).toBeVisible();

  await page.reload();
  await pressControl(page, 'New appeal');

  await expect(page.getByRole('textbox', { name: 'Diagnosis' })).toHaveValue('Sleep apnea');
});
