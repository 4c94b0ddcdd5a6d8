import { createWizardDriver } from './createWizardDriver';
import { fillField, pressControl } from './renderApp';

/** Walks the open wizard. See `createWizardDriver` for the parameters. */
export const answerWizard = createWizardDriver({
  pressControl,
  fillField,
  pressContinue: () => pressControl('Continue'),
});
