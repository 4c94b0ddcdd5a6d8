import type { TestOptions } from './createTestServices';
import { createWizardDriver } from './createWizardDriver';
import { fillField, pressControl, renderApp } from './renderApp';

/** Launches the app, by default without records, and opens the wizard from Home. */
export const openWizard = async (options?: TestOptions) => {
  const services = await renderApp({ dataset: {}, ...options });
  await pressControl('New appeal');
  return services;
};

/** Answers the open wizard. See `createWizardDriver` for the parameters. */
export const answerWizard = createWizardDriver({
  pressControl,
  fillField,
  pressContinue: () => pressControl('Continue'),
});
