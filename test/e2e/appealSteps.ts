import type { Page } from '@playwright/test';
import { fillField, pressControl } from './fixtures';

// Each step after `openAppeal` starts and ends on appeal detail. Dates are typed as en-US text.

export const openAppealsTab = (page: Page) => pressControl(page, 'Appeals', 'tab');

/** Opens the first appeal whose status chip reads `statusLabel`. */
export const openAppeal = async (page: Page, statusLabel: string) => {
  await openAppealsTab(page);
  await pressControl(page, statusLabel, 'radio');
  await page
    .getByRole('button', { name: new RegExp(`(Due|Sent|Denied) .* ${statusLabel}`) })
    .first()
    .click();
};

export const chooseStatus = async (page: Page, statusLabel: string) => {
  await pressControl(page, 'Change status');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${statusLabel}`) })
    .click();
};

export const chooseMenuAction = async (page: Page, label: string) => {
  await pressControl(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
};

const saveForm = async (page: Page) => {
  await pressControl(page, 'Save');
  await page.getByRole('button', { name: 'More actions' }).waitFor();
  // The toast covers the header.
  await page.getByRole('alert').locator('..').getByRole('button', { name: 'Dismiss' }).click();
};

export const markSubmitted = async (page: Page, methodLabel: string, date?: string) => {
  await chooseStatus(page, 'Submitted');
  if (date) {
    await fillField(page, 'Date sent', date);
  }
  await pressControl(page, methodLabel, 'radio');
  await saveForm(page);
};

export const markDenied = async (page: Page, decisionDate: string) => {
  await chooseStatus(page, 'Denied');
  await fillField(page, 'Decision date', decisionDate);
  await saveForm(page);
};

/** Accepts the suggested deadline unless `deadline` is given. */
export const escalateAppeal = async (page: Page, levelLabel: string, deadline?: string) => {
  await pressControl(page, 'Appeal again');
  await pressControl(page, new RegExp(`^${levelLabel}`), 'radio');
  if (deadline) {
    await fillField(page, 'Deadline for this step', deadline);
  }
  await saveForm(page);
};

export const markApproved = async (
  page: Page,
  approvedThrough: string,
  authorizationNumber: string,
) => {
  await chooseStatus(page, 'Approved');
  await fillField(page, 'Approved through', approvedThrough);
  await fillField(page, 'Authorization number', authorizationNumber);
  await saveForm(page);
};
