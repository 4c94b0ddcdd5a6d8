import type { ScreenState } from './screenState';
import {
  clickControl,
  defineScenarioState,
  enterText,
  failWrites,
  injectFault,
  type Step,
} from './steps';

const clickFirst =
  (name: string | RegExp): Step =>
  page =>
    page.getByRole('button', { name }).first().click();

/** Opens the Costs tab in `scenario`, then runs `steps`. */
const defineState = (name: string, scenario: string, ...steps: Step[]): ScreenState =>
  defineScenarioState(`costs-${name}`, [clickControl('Costs', 'tab'), ...steps], scenario);

const showByPrescription = clickControl('By prescription', 'tab');
const showLastYear = clickControl('2026', 'radio');
const openFirstRow = clickFirst(/\d payments?/);
const openFirstPayment = clickFirst(/28 days/);
const openEditor = clickControl('Log payment');
const openStatement = clickFirst('Export');
const clickSave = clickControl('Save');
const clickSaveAndAdd = clickControl('Save and add another');
const clickDelete = clickControl('Delete payment');
const exportPdf = clickControl(/^PDF/);
const stallPdfRenderer = injectFault('pdfRenderer', 'renderPdf', 'stalled');
const failPdfRenderer = injectFault('pdfRenderer', 'renderPdf', 'failed');

const logZeroPayment = [
  openEditor,
  clickControl('Add a prescription'),
  enterText('Drug name', 'Test drug'),
  clickSave,
  enterText('Amount paid', '0'),
  clickSave,
  clickControl('Dismiss'),
];

export const costStates: ScreenState[] = [
  defineState('by-month', 'sample'),
  defineState('by-month-bar-selected', 'sample', clickControl(/^June 2026/, 'radio')),
  defineState('by-month-crowded', 'large'),
  defineState('by-month-empty', 'empty'),
  defineState('by-month-extreme', 'extreme'),
  defineState('by-month-zero', 'empty', ...logZeroPayment),
  defineState('by-prescription', 'sample', showByPrescription, showLastYear),
  defineState('by-prescription-crowded', 'large', showByPrescription, showLastYear),
  defineState(
    'by-prescription-empty-year',
    'sample',
    openFirstRow,
    openFirstPayment,
    clickDelete,
    clickControl('Dismiss'),
    clickControl('Back'),
    showByPrescription,
    clickControl('2027', 'radio'),
  ),
  defineState('by-prescription-extreme', 'extreme', showByPrescription),
  defineState('by-prescription-zero', 'empty', ...logZeroPayment, showByPrescription),
  defineState('editor', 'sample', openEditor),
  defineState('editor-add-another', 'sample', openEditor, clickSaveAndAdd),
  defineState('editor-calendar', 'sample', openEditor, clickControl('Open calendar for Fill date')),
  defineState('editor-duplicate', 'sample', openEditor, clickSaveAndAdd, clickSave),
  defineState('editor-edit', 'sample', openFirstRow, openFirstPayment),
  defineState('editor-extreme', 'extreme', openEditor),
  defineState('editor-failed', 'sample', openEditor, failWrites, clickSave),
  defineState(
    'editor-invalid',
    'sample',
    openEditor,
    enterText('Amount paid', '-5'),
    enterText('Fill date', '02/30/2026'),
    enterText('Days’ supply', '0'),
    clickSave,
  ),
  defineState('editor-no-prescription', 'empty', openEditor),
  defineState('editor-prescription-sheet', 'sample', openEditor, clickControl(/^Prescription,/)),
  defineState('insights', 'sample', showByPrescription, openFirstRow),
  defineState('insights-extreme', 'extreme', showByPrescription, openFirstRow),
  defineState('month-crowded', 'large', openFirstRow),
  defineState('month-deleted', 'sample', openFirstRow, openFirstPayment, clickDelete),
  defineState('month-extreme', 'extreme', openFirstRow),
  defineState('statement', 'sample', openStatement),
  defineState('statement-failed', 'sample', openStatement, failPdfRenderer, exportPdf),
  defineState('statement-preparing', 'sample', openStatement, stallPdfRenderer, exportPdf),
];
