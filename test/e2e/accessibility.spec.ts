import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { payments } from '../../src/shared/i18n/en/payments';
import { expect, test } from './fixtures';
import { allStates, openScreenState } from './screenStates/allStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

// Twelve month columns share the chart's width, and each has a full-size row below the chart.
// Calendar days are narrower only on a 320-point screen, which these tests do not use.
const MONTH_COLUMN_SELECTOR = `[aria-label="${payments.monthChart.label}"] > [role=radio]`;

const findSmallControls = (page: Page) =>
  page
    .locator(`:is(${CONTROL_SELECTOR}):not(${MONTH_COLUMN_SELECTOR}, [aria-hidden=true] *):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );

for (const state of allStates) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${state.name} has no WCAG A or AA violation and no small control in the ${colorScheme} theme`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await openScreenState(page, state);

      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .setLegacyMode()
        .analyze();

      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
        ),
      ).toEqual([]);
      expect(await findSmallControls(page)).toEqual([]);
    });
  }
}
