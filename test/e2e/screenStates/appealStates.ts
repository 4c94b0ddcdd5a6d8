import type { Page } from '@playwright/test';
import { answerWizard } from '../answerWizard';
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
import type { ScreenState } from './screenState';
import { chainSteps, failWrites, fill, press, type Step } from './steps';

const defineState = (
  name: string,
  steps: Step[],
  parameters?: ScreenState['parameters'],
): ScreenState => ({
  name: `appeals-${name}`,
  parameters,
  navigate: chainSteps(steps),
});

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

const openReady = openByStatus('Ready to send');
const openUnderReview = openByStatus('Under review');
const openDenied = [openUnderReview, (page: Page) => markDenied(page, '1/8/2027')];
const openEscalated = [...openDenied, (page: Page) => escalateAppeal(page, 'External review')];
const closeWizard = [press('Save and close'), press('Dismiss')];

const openPartDReady = [
  press('I understand'),
  openAppealsTab,
  press('New appeal'),
  (page: Page) => answerWizard(page, { planType: 'medicare_part_d' }),
  press('Generate letter'),
  press('Save version'),
  press('Dismiss'),
  press('Back'),
];
const openPartDSubmitted = [
  ...openPartDReady,
  (page: Page) => markSubmitted(page, 'Fax', '12/28/2026'),
];

const deferWrites: Step = page =>
  page.evaluate(() => {
    const { database } = window.previewServices!;
    const { executeBatch } = database;
    const resumed = new Promise(resolve => window.addEventListener('resume-writes', resolve));
    database.executeBatch = statements => resumed.then(() => executeBatch(statements));
  });
const resumeWrites: Step = page =>
  page.evaluate(() => window.dispatchEvent(new Event('resume-writes')));

const EMPTY = { scenario: 'empty' };
const EXTREME = { scenario: 'extreme' };

export const appealStates: ScreenState[] = [
  defineState('list', [openAppealsTab]),
  defineState('list-empty', [press('I understand'), openAppealsTab], EMPTY),
  defineState('list-no-matches', [openReady, page => markSubmitted(page, 'Fax'), press('Back')]),
  defineState(
    'list-only-unfinished',
    [
      press('I understand'),
      openAppealsTab,
      press('New appeal'),
      fill('Drug name', 'Wegovy'),
      ...closeWizard,
    ],
    EMPTY,
  ),
  defineState('list-unfinished', [
    openAppealsTab,
    press('New appeal'),
    page => answerWizard(page, { storedPrescription: 'Zepbound' }, { until: 'plan' }),
    ...closeWizard,
  ]),
  defineState('list-crowded', [openAppealsTab], { scenario: 'large' }),
  defineState('list-extreme', [openAppealsTab], EXTREME),

  defineState('detail-draft', [openByStatus('Draft')], EXTREME),
  defineState(
    'detail-unanswered',
    [
      press('I understand'),
      openAppealsTab,
      press('New appeal'),
      page => answerWizard(page, {}, { until: 'diagnosis' }),
      ...closeWizard,
      openByStatus('Draft'),
    ],
    EMPTY,
  ),
  defineState('detail-ready', [openReady]),
  defineState('detail-permission-denied', [openReady], { notifications: 'denied' }),
  defineState('detail-overdue', [openReady], EXTREME),
  defineState('detail-under-review', [openUnderReview]),
  defineState('detail-timeline', [openUnderReview, scrollTo('Timeline')]),
  defineState('detail-facts', [openUnderReview, scrollTo('Calls and messages')]),
  defineState('detail-facts-extreme', [openReady, scrollTo('The denial')], EXTREME),
  defineState('detail-answer-late', openPartDSubmitted, EMPTY),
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
  // Deletion closes appeal detail, unless a form with unsaved text blocks the navigation.
  defineState('detail-missing', [
    openReady,
    deferWrites,
    pickAction('Delete appeal'),
    press('Delete'),
    press(/^Log a call/),
    fill('What was said', 'The fax arrived.'),
    resumeWrites,
    press('Keep editing'),
    press('Dismiss'),
    press('Back'),
    press('Discard'),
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
  defineState('approve-no-prescription', [
    press('Prescriptions', 'tab'),
    press(/^Wegovy/),
    press('Delete prescription'),
    press('Delete'),
    press('Dismiss'),
    openUnderReview,
    pickStatus('Approved'),
  ]),
  defineState('escalate', [
    ...openDenied,
    press('Appeal again'),
    press(/^External review/, 'radio'),
  ]),
  defineState(
    'escalate-part-d',
    [...openPartDSubmitted, page => markDenied(page, '1/5/2027'), press('Appeal again')],
    EMPTY,
  ),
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
