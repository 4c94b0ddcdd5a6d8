import type { Page } from '@playwright/test';
import { openAppeal } from './appealSteps';
import { fillField, pressControl } from './fixtures';

export const openLetter = async (page: Page, statusLabel = 'Ready to send') => {
  await openAppeal(page, statusLabel);
  await pressControl(page, /^(Build|Edit) letter$/);
  await page.getByRole('button', { name: 'Export PDF' }).waitFor();
};

export const typeLetter = async (page: Page, body: string) => {
  await pressControl(page, 'Edit');
  await fillField(page, 'Letter text', body);
};
