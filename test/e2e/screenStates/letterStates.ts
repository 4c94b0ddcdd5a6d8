import type { Page } from '@playwright/test';
import { chooseMenuAction, openAppeal } from '../appealSteps';
import { fillField, pressControl } from '../fixtures';
import { openLetter, typeLetter } from '../letterSteps';
import { answerWizard, startFirstAppeal } from '../wizardSteps';
import type { ScreenState } from './screenState';
import { failWrites, injectFault } from './steps';

const openLetterWithQueryFault = async (page: Page, fault: 'failed' | 'stalled') => {
  await openAppeal(page, 'Ready to send');
  await injectFault('database', 'query', fault)(page);
  await pressControl(page, 'Edit letter');
};

const openOutdatedAppeal = async (page: Page) => {
  await openAppeal(page, 'Ready to send');
  await pressControl(page, 'Edit the denial');
  await fillField(page, 'Reference number', 'PA-50001');
  await pressControl(page, 'Save');
  await pressControl(page, 'Dismiss');
};

const letterSteps: Record<string, (page: Page) => Promise<unknown>> = {
  preview: async () => undefined,
  end: page => page.getByText(/^Signature:/).evaluate(element => element.scrollIntoView()),
  editing: page => pressControl(page, 'Edit'),
  'too-long': page => typeLetter(page, 'I took it for a month. '.repeat(2200)),
  blank: page => typeLetter(page, ''),
  menu: page => pressControl(page, 'More actions'),
  enclosures: async page => {
    await pressControl(page, /^Papers to send/);
    await pressControl(page, 'Copy of the denial decision', 'checkbox');
  },
  saved: async page => {
    await typeLetter(page, 'Please reconsider your decision.\n\nSincerely,\n\nMaya Torres');
    await pressControl(page, 'Save version');
    await page.getByText('Saved as a new version').waitFor();
  },
  'regenerate-dialog': async page => {
    await typeLetter(page, 'My own words');
    await pressControl(page, 'Done');
    await chooseMenuAction(page, 'Regenerate the letter');
  },
  exported: async page => {
    await pressControl(page, 'Export PDF');
    await pressControl(page, 'Done');
    await page.getByText('Sign it, then send it').waitFor();
  },
  'export-failed': async page => {
    await injectFault('pdfRenderer', 'renderPdf', 'failed')(page);
    await pressControl(page, 'Export PDF');
    await page.getByText(/could not be shared/).waitFor();
  },
  'leave-dialog': async page => {
    await failWrites(page);
    await typeLetter(page, 'My own words');
    await page.getByText(/could not be saved/).waitFor();
    await pressControl(page, 'Dismiss');
    await pressControl(page, 'Back');
  },
  'stored-version': page => chooseMenuAction(page, 'Version 1'),
};

export const letterStates: ScreenState[] = [
  ...Object.entries(letterSteps).map(([name, runStep]) => ({
    name: `letters-${name}`,
    navigate: async (page: Page) => {
      await openLetter(page);
      await runStep(page);
    },
  })),
  {
    name: 'letters-extreme',
    parameters: { scenario: 'extreme' },
    navigate: page => openLetter(page, 'Draft'),
  },
  {
    name: 'letters-external-review',
    parameters: { scenario: 'large' },
    navigate: page => openLetter(page, 'Escalated'),
  },
  { name: 'letters-outdated-next-step', navigate: openOutdatedAppeal },
  {
    name: 'letters-outdated',
    navigate: async page => {
      await openOutdatedAppeal(page);
      await pressControl(page, 'Edit letter');
    },
  },
  {
    name: 'letters-outdated-version',
    navigate: async page => {
      await openOutdatedAppeal(page);
      await pressControl(page, 'Edit letter');
      await chooseMenuAction(page, 'Version 1');
    },
  },
  {
    name: 'letters-unseen-answers',
    parameters: { scenario: 'empty' },
    navigate: async page => {
      await startFirstAppeal(page);
      await answerWizard(page);
      await pressControl(page, 'Back');
      await pressControl(page, 'Save and close');
      await openAppeal(page, 'Draft');
      await pressControl(page, 'Build letter');
    },
  },
  {
    name: 'letters-earlier-version',
    parameters: { scenario: 'large' },
    navigate: async page => {
      await openLetter(page);
      await chooseMenuAction(page, 'Version 1');
    },
  },
  {
    name: 'letters-required-enclosure',
    parameters: { scenario: 'empty' },
    navigate: async page => {
      await startFirstAppeal(page);
      await answerWizard(page, { planType: 'tricare' });
      await pressControl(page, 'Generate letter');
      await pressControl(page, /^Papers to send with it/);
    },
  },
  {
    name: 'letters-missing-answers',
    parameters: { scenario: 'empty' },
    navigate: async page => {
      await startFirstAppeal(page);
      await answerWizard(page, {}, { until: 'diagnosis' });
      await pressControl(page, 'Save and close');
      await openAppeal(page, 'Draft');
      await pressControl(page, 'Build letter');
    },
  },
  {
    name: 'letters-loading',
    navigate: async page => {
      await openLetterWithQueryFault(page, 'stalled');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  { name: 'letters-load-failed', navigate: page => openLetterWithQueryFault(page, 'failed') },
];
