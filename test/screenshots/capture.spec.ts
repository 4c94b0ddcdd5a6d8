import { test } from '../e2e/fixtures';
import { allStates, openScreenState } from '../e2e/screenStates/allStates';

for (const state of allStates) {
  test(state.name, async ({ page }, { project }) => {
    await openScreenState(page, state, project.metadata.parameters);
    await page.screenshot({ path: `screenshots/${project.name}/${state.name}.png` });
  });
}
