import type { Page } from '@playwright/test';
import { fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

const LARGE = { scenario: 'large' };
const EXTREME = { scenario: 'extreme' };

const pressControls = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) {
    await pressControl(page, name);
  }
};

const openTab = (page: Page) => pressControl(page, 'Prescriptions', 'tab');

/** Returns a `navigate` function that opens the tab, then presses each named button. */
const createTabPath =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    await openTab(page);
    await pressControls(page, ...names);
  };

const openNewPrescription = createTabPath('Add a prescription');
const openZepbound = createTabPath(/^Zepbound.*Active/);
const openPlans = createTabPath('Settings', /^Insurance plans/);
const openPlanEditor = createTabPath('Settings', /^Insurance plans/, /^Harbor Health.*Member ID/);

const searchSemaglutide = async (page: Page) => {
  await openNewPrescription(page);
  await fillField(page, 'Drug name', 'sema');
  await page.getByRole('button', { name: 'Rybelsus' }).waitFor();
};

const choosePlanType = async (page: Page, label: RegExp) => {
  await pressControl(page, /^How you get this plan/);
  await pressControl(page, label, 'radio');
};

const createTypeChangePath = (label: RegExp) => async (page: Page) => {
  await openPlanEditor(page);
  await choosePlanType(page, label);
  await pressControl(page, 'Save');
};

const createFreshInstallState = (name: string, navigate: ScreenState['navigate']): ScreenState => ({
  name,
  parameters: { scenario: 'empty' },
  navigate: async page => {
    await pressControl(page, 'I understand');
    await navigate(page);
  },
});

export const prescriptionStates: ScreenState[] = [
  createFreshInstallState('prescriptions-empty', openTab),
  { name: 'prescriptions-typical', navigate: openTab },
  { name: 'prescriptions-crowded', parameters: LARGE, navigate: openTab },
  { name: 'prescriptions-extreme', parameters: EXTREME, navigate: openTab },
  createFreshInstallState('prescriptions-no-payments-approval-ended', async page => {
    await openNewPrescription(page);
    await fillField(page, 'Drug name', 'Test drug');
    await fillField(page, 'Approved through', '1/2/2027');
    await pressControl(page, 'Save');
  }),
  createFreshInstallState('prescriptions-editor-new', openNewPrescription),
  { name: 'prescriptions-editor-suggestions', navigate: searchSemaglutide },
  {
    name: 'prescriptions-editor-tablet-strengths',
    navigate: async page => {
      await searchSemaglutide(page);
      await pressControl(page, 'Wegovy semaglutide');
      await pressControl(page, '9 mg', 'radio');
    },
  },
  {
    name: 'prescriptions-editor-invalid',
    navigate: async page => {
      await openNewPrescription(page);
      await fillField(page, 'Start date', '2/30/2026');
      await pressControl(page, 'Save');
    },
  },
  { name: 'prescriptions-editor-typical', navigate: openZepbound },
  {
    name: 'prescriptions-editor-extreme',
    parameters: EXTREME,
    navigate: createTabPath(/^Compounded.*Active/),
  },
  {
    name: 'prescriptions-editor-plan-sheet',
    navigate: createTabPath(/^Zepbound.*Active/, /^Plan, /),
  },
  {
    name: 'prescriptions-editor-link-payments',
    navigate: async page => {
      await openPlanEditor(page);
      await pressControls(
        page,
        'Delete plan',
        'Delete',
        'Back',
        'Back',
        /^Zepbound.*Active/,
        'Add a plan',
      );
      await fillField(page, 'Insurer', 'Summit Mutual');
      await choosePlanType(page, /^Through a job/);
      await pressControl(page, 'Save');
      await page.getByRole('switch').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'prescriptions-editor-save-failed',
    navigate: async page => {
      await openZepbound(page);
      await page.evaluate(() => {
        window.previewServices.database.executeBatch = () => Promise.reject(new Error('disk I/O'));
      });
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'prescriptions-delete-dialog',
    navigate: createTabPath(/^Zepbound.*Active/, 'Delete prescription'),
  },
  createFreshInstallState('plans-empty', openPlans),
  { name: 'plans-typical', navigate: openPlans },
  { name: 'plans-crowded', parameters: LARGE, navigate: openPlans },
  { name: 'plans-extreme', parameters: EXTREME, navigate: openPlans },
  { name: 'plans-editor-typical', navigate: openPlanEditor },
  {
    name: 'plans-editor-invalid',
    navigate: createTabPath('Add a prescription', 'Add another plan', 'Save'),
  },
  {
    name: 'plans-editor-type-sheet',
    navigate: createTabPath('Add a prescription', 'Add another plan', /^How you get this plan/),
  },
  { name: 'plans-window-dialog', navigate: createTypeChangePath(/^Medicare/) },
  { name: 'plans-no-default-window-dialog', navigate: createTypeChangePath(/^Medicaid, straight/) },
  {
    name: 'plans-delete-dialog',
    navigate: async page => {
      await openPlanEditor(page);
      await pressControl(page, 'Delete plan');
    },
  },
];
