import type { Page } from '@playwright/test';
import { openPreview } from '../fixtures';
import { appealStates } from './appealStates';
import { costStates } from './costStates';
import { homeStates } from './homeStates';
import { letterStates } from './letterStates';
import { prescriptionStates } from './prescriptionStates';
import type { ScreenState } from './screenState';
import { settingsStates } from './settingsStates';
import { wizardStates } from './wizardStates';

export const allStates = [
  ...homeStates,
  ...prescriptionStates,
  ...costStates,
  ...appealStates,
  ...wizardStates,
  ...letterStates,
  ...settingsStates,
];

const LAYOUT_DELAY_MS = 400;

export const openScreenState = async (
  page: Page,
  state: ScreenState,
  extraParameters: Record<string, string> = {},
) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, { scenario: 'sample', ...extraParameters, ...state.parameters });
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await state.navigate?.(page);
  // Lists and charts render in later frames, and expose no completion signal.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
};
