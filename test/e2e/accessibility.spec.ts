import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { allStates, openScreenState } from './screenStates/allStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const state of allStates) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${state.name} has no WCAG A or AA violation in the ${colorScheme} theme`, async ({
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
    });
  }
}
