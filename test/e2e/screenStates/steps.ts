import type { Page } from '@playwright/test';
import type { Services } from '../../../src/shared/services/services';
import { fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

/** One action on the page. The functions below return a step, which `navigate` runs later. */
export type Step = (page: Page) => Promise<unknown>;

export const chainSteps =
  (steps: Step[]): Step =>
  async page => {
    for (const runStep of steps) {
      await runStep(page);
    }
  };

export const clickControl =
  (name: string | RegExp, role?: Parameters<typeof pressControl>[2]): Step =>
  page =>
    pressControl(page, name, role);

export const enterText =
  (label: string, text: string): Step =>
  page =>
    fillField(page, label, text);

export const scrollToHeading =
  (name: string): Step =>
  page =>
    page.getByRole('heading', { name, exact: true }).evaluate(heading => heading.scrollIntoView());

/** Makes every later call of one service method reject, or never settle. */
export const injectFault =
  (serviceName: keyof Services, methodName: string, fault: 'failed' | 'stalled'): Step =>
  page =>
    page.evaluate(
      options => {
        window.previewServices![options.serviceName][options.methodName] = () =>
          options.fault === 'failed'
            ? Promise.reject(new Error('Injected'))
            : new Promise(() => undefined);
      },
      { serviceName, methodName, fault },
    );

export const failWrites = injectFault('database', 'executeBatch', 'failed');

/** Opens `scenario`, accepts the disclaimer if it is `empty`, then runs `steps`. */
export const defineScenarioState = (
  name: string,
  steps: Step[],
  scenario = 'sample',
): ScreenState => ({
  name,
  parameters: { scenario },
  navigate: chainSteps(scenario === 'empty' ? [clickControl('I understand'), ...steps] : steps),
});
