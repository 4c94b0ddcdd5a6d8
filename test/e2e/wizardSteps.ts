import type { Page } from '@playwright/test';
import { createWizardDriver } from '../support/createWizardDriver';
import { expect, fillField, pressControl } from './fixtures';

type DriverParameters = Parameters<ReturnType<typeof createWizardDriver>>;

/** Opens the wizard from the disclaimer of a fresh install. */
export const startFirstAppeal = async (page: Page) => {
  await pressControl(page, 'I understand');
  await pressControl(page, 'I got a denial');
};

/** Every question has a Continue button, so the next click must wait for the heading to change. */
export const pressContinue = async (page: Page) => {
  const questionHeading = page.getByRole('heading', { name: /\?$/ }).first();
  const answeredTitle = await questionHeading.innerText();
  await pressControl(page, 'Continue');
  await expect(questionHeading).not.toHaveText(answeredTitle);
};

/** Answers the open wizard. See `createWizardDriver` for the parameters. */
export const answerWizard = (page: Page, ...parameters: DriverParameters) =>
  createWizardDriver({
    pressControl: (name, role) => pressControl(page, name, role),
    fillField: (label, text) => fillField(page, label, text),
    pressContinue: () => pressContinue(page),
  })(...parameters);
