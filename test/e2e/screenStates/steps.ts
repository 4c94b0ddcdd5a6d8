import type { Page } from '@playwright/test';
import { fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

export type Step = (page: Page) => Promise<unknown>;

export const chainSteps =
  (steps: Step[]): Step =>
  async page => {
    for (const runStep of steps) {
      await runStep(page);
    }
  };

export const press =
  (name: string | RegExp, role?: Parameters<typeof pressControl>[2]): Step =>
  page =>
    pressControl(page, name, role);

export const fill =
  (label: string, text: string): Step =>
  page =>
    fillField(page, label, text);

export const failWrites: Step = page =>
  page.evaluate(() => {
    window.previewServices!.database.executeBatch = () => Promise.reject(new Error('Injected'));
  });

/** Opens `scenario`, accepts the disclaimer if it is `empty`, then runs `steps`. */
export const defineScenarioState = (
  name: string,
  steps: Step[],
  scenario = 'sample',
): ScreenState => ({
  name,
  parameters: { scenario },
  navigate: chainSteps(scenario === 'empty' ? [press('I understand'), ...steps] : steps),
});
