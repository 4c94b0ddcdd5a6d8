import type { Page } from '@playwright/test';
import { fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

type Step = (page: Page) => Promise<unknown>;

const createPressStep =
  (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Step =>
  page =>
    page.getByRole(role, { name, exact: true }).first().click();

const createFillStep =
  (label: string, text: string): Step =>
  page =>
    fillField(page, label, text);

/** Opens the Costs tab in `scenario`, then runs `steps`. */
const createState = (name: string, scenario: string, ...steps: Step[]): ScreenState => ({
  name: `costs-${name}`,
  parameters: { scenario },
  navigate: async page => {
    if (scenario === 'empty') {
      await pressControl(page, 'I understand');
    }
    await pressControl(page, 'Costs', 'tab');
    for (const runStep of steps) {
      await runStep(page);
    }
  },
});

const showByPrescription = createPressStep('By prescription', 'tab');
const showLastYear = createPressStep('2026', 'radio');
const openFirstRow = createPressStep(/\d payments?/);
const openFirstPayment = createPressStep(/28 days/);
const openEditor = createPressStep('Log payment');
const openStatement = createPressStep('Export');
const pressSave = createPressStep('Save');
const pressSaveAndAdd = createPressStep('Save and add another');
const pressDelete = createPressStep('Delete payment');
const exportPdf = createPressStep(/^PDF/);

const logZeroPayment = [
  openEditor,
  createPressStep('Add a prescription'),
  createFillStep('Drug name', 'Test drug'),
  pressSave,
  createFillStep('Amount paid', '0'),
  pressSave,
  createPressStep('Dismiss'),
];

const stallPdfRenderer: Step = page =>
  page.evaluate(() => {
    window.previewServices!.pdfRenderer.renderPdf = () => new Promise(() => undefined);
  });

const failPdfRenderer: Step = page =>
  page.evaluate(() => {
    window.previewServices!.pdfRenderer.renderPdf = () => Promise.reject(new Error('Injected'));
  });

const failDatabaseWrites: Step = page =>
  page.evaluate(() => {
    window.previewServices!.database.executeBatch = () => Promise.reject(new Error('Injected'));
  });

export const costStates: ScreenState[] = [
  createState('by-month', 'sample'),
  createState('by-month-bar-selected', 'sample', createPressStep(/^June 2026/, 'radio')),
  createState('by-month-crowded', 'large'),
  createState('by-month-empty', 'empty'),
  createState('by-month-extreme', 'extreme'),
  createState('by-month-zero', 'empty', ...logZeroPayment),
  createState('by-prescription', 'sample', showByPrescription, showLastYear),
  createState('by-prescription-crowded', 'large', showByPrescription, showLastYear),
  createState('by-prescription-extreme', 'extreme', showByPrescription),
  createState('by-prescription-zero', 'empty', ...logZeroPayment, showByPrescription),
  createState('editor', 'sample', openEditor),
  createState('editor-add-another', 'sample', openEditor, pressSaveAndAdd),
  createState('editor-duplicate', 'sample', openEditor, pressSaveAndAdd, pressSave),
  createState('editor-edit', 'sample', openFirstRow, openFirstPayment),
  createState('editor-extreme', 'extreme', openEditor),
  createState('editor-failed', 'sample', openEditor, failDatabaseWrites, pressSave),
  createState(
    'editor-invalid',
    'sample',
    openEditor,
    createFillStep('Amount paid', '-5'),
    createFillStep('Fill date', '02/30/2026'),
    createFillStep('Days’ supply', '0'),
    pressSave,
  ),
  createState('editor-no-prescription', 'empty', openEditor),
  createState('editor-prescription-sheet', 'sample', openEditor, createPressStep(/^Prescription,/)),
  createState('insights', 'sample', showByPrescription, openFirstRow),
  createState('insights-extreme', 'extreme', showByPrescription, openFirstRow),
  createState('month-crowded', 'large', openFirstRow),
  createState('month-deleted', 'sample', openFirstRow, openFirstPayment, pressDelete),
  createState('month-extreme', 'extreme', openFirstRow),
  createState('statement', 'sample', openStatement),
  createState('statement-failed', 'sample', openStatement, failPdfRenderer, exportPdf),
  createState('statement-preparing', 'sample', openStatement, stallPdfRenderer, exportPdf),
];
