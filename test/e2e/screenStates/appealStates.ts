import type { Page } from '@playwright/test';
import {
  chooseMenuAction,
  chooseStatus,
  escalateAppeal,
  markApproved,
  markDenied,
  markSubmitted,
  openAppeal,
  openAppealsTab,
} from '../appealSteps';
import { fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

type Step = (page: Page) => Promise<unknown>;

const defineState = (
  name: string,
  steps: Step[],
  parameters?: ScreenState['parameters'],
): ScreenState => ({
  name: `appeals-${name}`,
  parameters,
  navigate: async page => {
    for (const runStep of steps) {
      await runStep(page);
    }
  },
});

const press =
  (name: string | RegExp, role?: 'radio'): Step =>
  page =>
    pressControl(page, name, role);
const fill =
  (label: string, text: string): Step =>
  page =>
    fillField(page, label, text);
const openByStatus =
  (statusLabel: string): Step =>
  page =>
    openAppeal(page, statusLabel);
const pickStatus =
  (statusLabel: string): Step =>
  page =>
    chooseStatus(page, statusLabel);
const pickAction =
  (label: string): Step =>
  page =>
    chooseMenuAction(page, label);
const scrollTo =
  (heading: string): Step =>
  page =>
    page
      .getByRole('heading', { name: heading, exact: true })
      .evaluate(element => element.scrollIntoView());

const failWrites: Step = page =>
  page.evaluate(() => {
    if (window.previewServices) {
      window.previewServices.database.executeBatch = () => Promise.reject(new Error('Injected'));
    }
  });

const openReady = openByStatus('Ready to send');
const openUnderReview = openByStatus('Under review');
const openDenied = [openUnderReview, (page: Page) => markDenied(page, '1/8/2027')];
const openEscalated = [...openDenied, (page: Page) => escalateAppeal(page, 'External review')];

const EMPTY = { scenario: 'empty' };
const EXTREME = { scenario: 'extreme' };

export const appealStates: ScreenState[] = [
  defineState('list', [openAppealsTab]),
  defineState('list-empty', [press('I understand'), openAppealsTab], EMPTY),
  defineState('list-no-matches', [openReady, page => markSubmitted(page, 'Fax'), press('Back')]),
  defineState('list-crowded', [openAppealsTab], { scenario: 'large' }),
  defineState('list-extreme', [openAppealsTab], EXTREME),

  defineState('detail-draft', [openByStatus('Draft')], EXTREME),
  defineState('detail-ready', [openReady]),
  defineState('detail-permission-denied', [openReady], { notifications: 'denied' }),
  defineState('detail-overdue', [openReady], EXTREME),
  defineState('detail-under-review', [openUnderReview]),
  defineState('detail-timeline', [openUnderReview, scrollTo('Timeline')]),
  defineState('detail-facts', [openUnderReview, scrollTo('Calls and messages')]),
  defineState('detail-facts-extreme', [openReady, scrollTo('The denial')], EXTREME),
  defineState('detail-denied', openDenied),
  defineState('detail-escalated', openEscalated),
  defineState('detail-escalation-sent', [...openEscalated, page => markSubmitted(page, 'Mail')]),
  defineState('detail-approved', [
    openReady,
    page => markSubmitted(page, 'Fax'),
    page => markApproved(page, '7/31/2027', 'AU-7731'),
  ]),
  defineState('detail-approved-no-date', [openByStatus('Approved')]),
  defineState('detail-withdrawn', [openByStatus('Withdrawn')], EXTREME),
  defineState('detail-undone', [
    openUnderReview,
    pickAction('Undo'),
    press('Undo'),
    scrollTo('Timeline'),
  ]),

  defineState('menu', [openUnderReview, press('More actions')]),
  defineState('status-sheet', [openUnderReview, press('Record the answer')]),
  defineState('withdraw-dialog', [openReady, pickStatus('Withdrawn')]),
  defineState('undo-dialog', [openUnderReview, pickAction('Undo')]),
  defineState('delete-dialog', [openReady, pickAction('Delete appeal')]),

  defineState('submit', [openReady, press('Mark as submitted')]),
  defineState('submit-invalid', [
    openReady,
    press('Mark as submitted'),
    fill('Date sent', '1/1/2026'),
    press('Save'),
  ]),
  defineState('submit-late', [openReady, press('Mark as submitted')], EXTREME),
  defineState('submit-failed', [
    openReady,
    press('Mark as submitted'),
    press('Fax', 'radio'),
    failWrites,
    press('Save'),
  ]),
  defineState('submit-correction', [openUnderReview, pickAction('Edit how it was sent')]),
  defineState('deny', [openUnderReview, pickStatus('Denied')]),
  defineState('approve', [openUnderReview, pickStatus('Approved')]),
  defineState('escalate', [
    ...openDenied,
    press('Appeal again'),
    press(/^External review/, 'radio'),
  ]),
  defineState('escalate-invalid', [...openDenied, press('Appeal again'), press('Save')]),
  defineState('denial-editor', [openReady, press('Edit the denial')]),
  defineState('denial-editor-passed', [
    openReady,
    press('Edit the denial'),
    fill('Days to appeal', '60'),
  ]),
  defineState('call-invalid', [openReady, press(/^Log a call/), press('Save')]),
  defineState('call-editor', [openUnderReview, press(/^Call with Denise/)]),
  defineState('call-delete-dialog', [
    openUnderReview,
    press(/^Call with Denise/),
    press('Delete call'),
  ]),
];
