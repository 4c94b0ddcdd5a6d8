import type { ScreenState } from './screenState';
import { defineScenarioState, failWrites, fill, press, type Step } from './steps';

const pressFirst =
  (name: string | RegExp): Step =>
  page =>
    page.getByRole('button', { name }).first().click();

/** Opens the Costs tab in `scenario`, then runs `steps`. */
const createState = (name: string, scenario: string, ...steps: Step[]): ScreenState =>
  defineScenarioState(`costs-${name}`, [press('Costs', 'tab'), ...steps], scenario);

const showByPrescription = press('By prescription', 'tab');
const showLastYear = press('2026', 'radio');
const openFirstRow = pressFirst(/\d payments?/);
const openFirstPayment = pressFirst(/28 days/);
const openEditor = press('Log payment');
const openStatement = pressFirst('Export');
const pressSave = press('Save');
const pressSaveAndAdd = press('Save and add another');
const pressDelete = press('Delete payment');
const exportPdf = press(/^PDF/);

const logZeroPayment = [
  openEditor,
  press('Add a prescription'),
  fill('Drug name', 'Test drug'),
  pressSave,
  fill('Amount paid', '0'),
  pressSave,
  press('Dismiss'),
];

const stallPdfRenderer: Step = page =>
  page.evaluate(() => {
    window.previewServices!.pdfRenderer.renderPdf = () => new Promise(() => undefined);
  });

const failPdfRenderer: Step = page =>
  page.evaluate(() => {
    window.previewServices!.pdfRenderer.renderPdf = () => Promise.reject(new Error('Injected'));
  });

export const costStates: ScreenState[] = [
  createState('by-month', 'sample'),
  createState('by-month-bar-selected', 'sample', press(/^June 2026/, 'radio')),
  createState('by-month-crowded', 'large'),
  createState('by-month-empty', 'empty'),
  createState('by-month-extreme', 'extreme'),
  createState('by-month-zero', 'empty', ...logZeroPayment),
  createState('by-prescription', 'sample', showByPrescription, showLastYear),
  createState('by-prescription-crowded', 'large', showByPrescription, showLastYear),
  createState(
    'by-prescription-empty-year',
    'sample',
    openFirstRow,
    openFirstPayment,
    pressDelete,
    press('Dismiss'),
    press('Back'),
    showByPrescription,
    press('2027', 'radio'),
  ),
  createState('by-prescription-extreme', 'extreme', showByPrescription),
  createState('by-prescription-zero', 'empty', ...logZeroPayment, showByPrescription),
  createState('editor', 'sample', openEditor),
  createState('editor-add-another', 'sample', openEditor, pressSaveAndAdd),
  createState('editor-calendar', 'sample', openEditor, press('Open calendar for Fill date')),
  createState('editor-duplicate', 'sample', openEditor, pressSaveAndAdd, pressSave),
  createState('editor-edit', 'sample', openFirstRow, openFirstPayment),
  createState('editor-extreme', 'extreme', openEditor),
  createState('editor-failed', 'sample', openEditor, failWrites, pressSave),
  createState(
    'editor-invalid',
    'sample',
    openEditor,
    fill('Amount paid', '-5'),
    fill('Fill date', '02/30/2026'),
    fill('Days’ supply', '0'),
    pressSave,
  ),
  createState('editor-no-prescription', 'empty', openEditor),
  createState('editor-prescription-sheet', 'sample', openEditor, press(/^Prescription,/)),
  createState('insights', 'sample', showByPrescription, openFirstRow),
  createState('insights-extreme', 'extreme', showByPrescription, openFirstRow),
  createState('month-crowded', 'large', openFirstRow),
  createState('month-deleted', 'sample', openFirstRow, openFirstPayment, pressDelete),
  createState('month-extreme', 'extreme', openFirstRow),
  createState('statement', 'sample', openStatement),
  createState('statement-failed', 'sample', openStatement, failPdfRenderer, exportPdf),
  createState('statement-preparing', 'sample', openStatement, stallPdfRenderer, exportPdf),
];
