import type { ScreenState } from './screenState';
import { chainSteps, clickControl, defineScenarioState, enterText, failWrites } from './steps';

const openTab = clickControl('Prescriptions', 'tab');
const openNewPrescription = chainSteps([openTab, clickControl('Add a prescription')]);
const openZepbound = chainSteps([openTab, clickControl(/^Zepbound.*Active/)]);
const openPlans = chainSteps([clickControl('Settings'), clickControl(/^Insurance plans/)]);
const openPlanEditor = chainSteps([openPlans, clickControl(/^Harbor Health.*Member ID/)]);
const openNewPlan = chainSteps([openPlans, clickControl('Add a plan')]);
const openTypeSheet = clickControl(/^How you get this plan/);
const searchSemaglutide = chainSteps([
  openNewPrescription,
  enterText('Drug name', 'sema'),
  page => page.getByRole('button', { name: 'Rybelsus' }).waitFor(),
]);

const savePlanType = (label: RegExp) =>
  chainSteps([openTypeSheet, clickControl(label, 'radio'), clickControl('Save')]);

export const prescriptionStates: ScreenState[] = [
  defineScenarioState('prescriptions-empty', [openTab], 'empty'),
  defineScenarioState('prescriptions-typical', [openTab]),
  defineScenarioState('prescriptions-crowded', [openTab], 'large'),
  defineScenarioState('prescriptions-extreme', [openTab], 'extreme'),
  defineScenarioState(
    'prescriptions-no-payments-approval-ended',
    [
      openNewPrescription,
      enterText('Drug name', 'Test drug'),
      enterText('Approved through', '1/2/2027'),
      clickControl('Save'),
    ],
    'empty',
  ),
  defineScenarioState('prescriptions-editor-new', [openNewPrescription], 'empty'),
  defineScenarioState('prescriptions-editor-suggestions', [searchSemaglutide]),
  defineScenarioState('prescriptions-editor-tablet-strengths', [
    searchSemaglutide,
    clickControl('Wegovy semaglutide'),
    clickControl('9 mg', 'radio'),
  ]),
  defineScenarioState('prescriptions-editor-invalid', [
    openNewPrescription,
    enterText('Start date', '2/30/2026'),
    clickControl('Save'),
  ]),
  defineScenarioState('prescriptions-editor-typical', [openZepbound]),
  defineScenarioState(
    'prescriptions-editor-extreme',
    [openTab, clickControl(/^Compounded.*Active/)],
    'extreme',
  ),
  defineScenarioState('prescriptions-editor-plan-sheet', [openZepbound, clickControl(/^Plan, /)]),
  defineScenarioState('prescriptions-editor-link-payments', [
    openPlanEditor,
    clickControl('Delete plan'),
    clickControl('Delete'),
    clickControl('Back'),
    clickControl('Back'),
    openZepbound,
    clickControl('Add a plan'),
    enterText('Insurer', 'Summit Mutual'),
    savePlanType(/^Through a job/),
    page => page.getByRole('switch').scrollIntoViewIfNeeded(),
  ]),
  defineScenarioState('prescriptions-editor-save-failed', [
    openZepbound,
    failWrites,
    clickControl('Save'),
  ]),
  defineScenarioState('prescriptions-delete-dialog', [
    openZepbound,
    clickControl('Delete prescription'),
  ]),
  defineScenarioState('prescriptions-appeal-dialog', [
    openZepbound,
    clickControl('15 mg', 'radio'),
    clickControl('Save'),
  ]),
  defineScenarioState('plans-empty', [openPlans], 'empty'),
  defineScenarioState('plans-typical', [openPlans]),
  defineScenarioState('plans-crowded', [openPlans], 'large'),
  defineScenarioState('plans-extreme', [openPlans], 'extreme'),
  defineScenarioState('plans-editor-typical', [openPlanEditor]),
  defineScenarioState('plans-editor-invalid', [openNewPlan, clickControl('Save')]),
  defineScenarioState('plans-editor-type-sheet', [openNewPlan, openTypeSheet]),
  defineScenarioState('plans-window-dialog', [openPlanEditor, savePlanType(/^Medicare/)]),
  defineScenarioState('plans-no-default-window-dialog', [
    openPlanEditor,
    savePlanType(/^Medicaid, straight/),
  ]),
  defineScenarioState('plans-appeal-dialog', [
    openPlanEditor,
    enterText('Insurer', 'Summit Mutual'),
    clickControl('Save'),
  ]),
  defineScenarioState('plans-delete-dialog', [openPlanEditor, clickControl('Delete plan')]),
];
