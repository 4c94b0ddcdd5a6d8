import type { ScreenState } from './screenState';
import { chainSteps, failWrites, fill, press, type Step } from './steps';

const defineState = (name: string, steps: Step[], scenario = 'sample'): ScreenState => ({
  name,
  parameters: { scenario },
  navigate: chainSteps(scenario === 'empty' ? [press('I understand'), ...steps] : steps),
});

const openTab = press('Prescriptions', 'tab');
const openNewPrescription = chainSteps([openTab, press('Add a prescription')]);
const openZepbound = chainSteps([openTab, press(/^Zepbound.*Active/)]);
const openPlans = chainSteps([press('Settings'), press(/^Insurance plans/)]);
const openPlanEditor = chainSteps([openPlans, press(/^Harbor Health.*Member ID/)]);
const openNewPlan = chainSteps([openPlans, press('Add a plan')]);
const openTypeSheet = press(/^How you get this plan/);
const searchSemaglutide = chainSteps([
  openNewPrescription,
  fill('Drug name', 'sema'),
  page => page.getByRole('button', { name: 'Rybelsus' }).waitFor(),
]);

const savePlanType = (label: RegExp) =>
  chainSteps([openTypeSheet, press(label, 'radio'), press('Save')]);

export const prescriptionStates: ScreenState[] = [
  defineState('prescriptions-empty', [openTab], 'empty'),
  defineState('prescriptions-typical', [openTab]),
  defineState('prescriptions-crowded', [openTab], 'large'),
  defineState('prescriptions-extreme', [openTab], 'extreme'),
  defineState(
    'prescriptions-no-payments-approval-ended',
    [
      openNewPrescription,
      fill('Drug name', 'Test drug'),
      fill('Approved through', '1/2/2027'),
      press('Save'),
    ],
    'empty',
  ),
  defineState('prescriptions-editor-new', [openNewPrescription], 'empty'),
  defineState('prescriptions-editor-suggestions', [searchSemaglutide]),
  defineState('prescriptions-editor-tablet-strengths', [
    searchSemaglutide,
    press('Wegovy semaglutide'),
    press('9 mg', 'radio'),
  ]),
  defineState('prescriptions-editor-invalid', [
    openNewPrescription,
    fill('Start date', '2/30/2026'),
    press('Save'),
  ]),
  defineState('prescriptions-editor-typical', [openZepbound]),
  defineState('prescriptions-editor-extreme', [openTab, press(/^Compounded.*Active/)], 'extreme'),
  defineState('prescriptions-editor-plan-sheet', [openZepbound, press(/^Plan, /)]),
  defineState('prescriptions-editor-link-payments', [
    openPlanEditor,
    press('Delete plan'),
    press('Delete'),
    press('Back'),
    press('Back'),
    openZepbound,
    press('Add a plan'),
    fill('Insurer', 'Summit Mutual'),
    savePlanType(/^Through a job/),
    page => page.getByRole('switch').scrollIntoViewIfNeeded(),
  ]),
  defineState('prescriptions-editor-save-failed', [openZepbound, failWrites, press('Save')]),
  defineState('prescriptions-delete-dialog', [openZepbound, press('Delete prescription')]),
  defineState('prescriptions-appeal-dialog', [
    openZepbound,
    press('15 mg', 'radio'),
    press('Save'),
  ]),
  defineState('plans-empty', [openPlans], 'empty'),
  defineState('plans-typical', [openPlans]),
  defineState('plans-crowded', [openPlans], 'large'),
  defineState('plans-extreme', [openPlans], 'extreme'),
  defineState('plans-editor-typical', [openPlanEditor]),
  defineState('plans-editor-invalid', [openNewPlan, press('Save')]),
  defineState('plans-editor-type-sheet', [openNewPlan, openTypeSheet]),
  defineState('plans-window-dialog', [openPlanEditor, savePlanType(/^Medicare/)]),
  defineState('plans-no-default-window-dialog', [
    openPlanEditor,
    savePlanType(/^Medicaid, straight/),
  ]),
  defineState('plans-appeal-dialog', [
    openPlanEditor,
    fill('Insurer', 'Summit Mutual'),
    press('Save'),
  ]),
  defineState('plans-delete-dialog', [openPlanEditor, press('Delete plan')]),
];
