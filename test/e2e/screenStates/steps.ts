import type { Page } from '@playwright/test';
import { fillField, pressControl } from '../fixtures';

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
