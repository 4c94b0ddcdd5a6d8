import type { ScreenState } from './screenState';
import { chainSteps, defineScenarioState, failWrites, fill, press } from './steps';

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
  defineScenarioState('prescriptions-empty', [openTab], 'empty'),
  defineScenarioState('prescriptions-typical', [openTab]),
  defineScenarioState('prescriptions-crowded', [openTab], 'large'),
  defineScenarioState('prescriptions-extreme', [openTab], 'extreme'),
  defineScenarioState(
    'prescriptions-no-payments-approval-ended',
    [
      openNewPrescription,
      fill('Drug name', 'Test drug'),
      fill('Approved through', '1/2/2027'),
      press('Save'),
    ],
    'empty',
  ),
  defineScenarioState('prescriptions-editor-new', [openNewPrescription], 'empty'),
  defineScenarioState('prescriptions-editor-suggestions', [searchSemaglutide]),
  defineScenarioState('prescriptions-editor-tablet-strengths', [
    searchSemaglutide,
    press('Wegovy semaglutide'),
    press('9 mg', 'radio'),
  ]),
  defineScenarioState('prescriptions-editor-invalid', [
    openNewPrescription,
    fill('Start date', '2/30/2026'),
    press('Save'),
  ]),
  defineScenarioState('prescriptions-editor-typical', [openZepbound]),
  defineScenarioState(
    'prescriptions-editor-extreme',
    [openTab, press(/^Compounded.*Active/)],
    'extreme',
  ),
  defineScenarioState('prescriptions-editor-plan-sheet', [openZepbound, press(/^Plan, /)]),
  defineScenarioState('prescriptions-editor-link-payments', [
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
  defineScenarioState('prescriptions-editor-save-failed', [
    openZepbound,
    failWrites,
    press('Save'),
  ]),
  defineScenarioState('prescriptions-delete-dialog', [openZepbound, press('Delete prescription')]),
  defineScenarioState('prescriptions-appeal-dialog', [
    openZepbound,
    press('15 mg', 'radio'),
    press('Save'),
  ]),
  defineScenarioState('plans-empty', [openPlans], 'empty'),
  defineScenarioState('plans-typical', [openPlans]),
  defineScenarioState('plans-crowded', [openPlans], 'large'),
  defineScenarioState('plans-extreme', [openPlans], 'extreme'),
  defineScenarioState('plans-editor-typical', [openPlanEditor]),
  defineScenarioState('plans-editor-invalid', [openNewPlan, press('Save')]),
  defineScenarioState('plans-editor-type-sheet', [openNewPlan, openTypeSheet]),
  defineScenarioState('plans-window-dialog', [openPlanEditor, savePlanType(/^Medicare/)]),
  defineScenarioState('plans-no-default-window-dialog', [
    openPlanEditor,
    savePlanType(/^Medicaid, straight/),
  ]),
  defineScenarioState('plans-appeal-dialog', [
    openPlanEditor,
    fill('Insurer', 'Summit Mutual'),
    press('Save'),
  ]),
  defineScenarioState('plans-delete-dialog', [openPlanEditor, press('Delete plan')]),
];
