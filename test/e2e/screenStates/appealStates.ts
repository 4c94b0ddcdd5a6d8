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
import { answerWizard } from '../wizardSteps';
import type { ScreenState } from './screenState';
import {
  chainSteps,
  clickControl,
  enterText,
  failWrites,
  scrollToHeading,
  type Step,
} from './steps';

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

const openReady = openByStatus('Ready to send');
const openUnderReview = openByStatus('Under review');
const openDenied = [openUnderReview, (page: Page) => markDenied(page, '1/8/2027')];
const openEscalated = [...openDenied, (page: Page) => escalateAppeal(page, 'External review')];
const closeWizard = [clickControl('Save and close'), clickControl('Dismiss')];

const openPartDReady = [
  clickControl('I understand'),
  openAppealsTab,
  clickControl('New appeal'),
  (page: Page) => answerWizard(page, { planType: 'medicare_part_d' }),
  clickControl('Generate letter'),
  clickControl('Save version'),
  clickControl('Dismiss'),
  clickControl('Back'),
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
  defineState('list-empty', [clickControl('I understand'), openAppealsTab], EMPTY),
  defineState('list-no-matches', [
    openReady,
    page => markSubmitted(page, 'Fax'),
    clickControl('Back'),
  ]),
  defineState(
    'list-only-unfinished',
    [
      clickControl('I understand'),
      openAppealsTab,
      clickControl('New appeal'),
      enterText('Drug name', 'Wegovy'),
      ...closeWizard,
    ],
    EMPTY,
  ),
  defineState('list-unfinished', [
    openAppealsTab,
    clickControl('New appeal'),
    page => answerWizard(page, { storedPrescription: 'Zepbound' }, { until: 'plan' }),
    ...closeWizard,
  ]),
  defineState('list-crowded', [openAppealsTab], { scenario: 'large' }),
  defineState('list-extreme', [openAppealsTab], EXTREME),

  defineState('detail-draft', [openByStatus('Draft')], EXTREME),
  defineState(
    'detail-unanswered',
    [
      clickControl('I understand'),
      openAppealsTab,
      clickControl('New appeal'),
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
  defineState('detail-timeline', [openUnderReview, scrollToHeading('Timeline')]),
  defineState('detail-facts', [openUnderReview, scrollToHeading('Calls and messages')]),
  defineState('detail-facts-extreme', [openReady, scrollToHeading('The denial')], EXTREME),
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
    clickControl('Undo'),
    scrollToHeading('Timeline'),
  ]),
  // Deletion closes appeal detail, unless a form with unsaved text blocks the navigation.
  defineState('detail-missing', [
    openReady,
    deferWrites,
    pickAction('Delete appeal'),
    clickControl('Delete'),
    clickControl(/^Log a call/),
    enterText('What was said', 'The fax arrived.'),
    resumeWrites,
    clickControl('Keep editing'),
    clickControl('Dismiss'),
    clickControl('Back'),
    clickControl('Discard'),
  ]),

  defineState('menu', [openUnderReview, clickControl('More actions')]),
  defineState('status-sheet', [openUnderReview, clickControl('Record the answer')]),
  defineState('withdraw-dialog', [openReady, pickStatus('Withdrawn')]),
  defineState('undo-dialog', [openUnderReview, pickAction('Undo')]),
  defineState('delete-dialog', [openReady, pickAction('Delete appeal')]),

  defineState('submit', [openReady, clickControl('Mark as submitted')]),
  defineState('submit-invalid', [
    openReady,
    clickControl('Mark as submitted'),
    enterText('Date sent', '1/1/2026'),
    clickControl('Save'),
  ]),
  defineState('submit-late', [openReady, clickControl('Mark as submitted')], EXTREME),
  defineState('submit-failed', [
    openReady,
    clickControl('Mark as submitted'),
    clickControl('Fax', 'radio'),
    failWrites,
    clickControl('Save'),
  ]),
  defineState('submit-correction', [openUnderReview, pickAction('Edit how it was sent')]),
  defineState('deny', [openUnderReview, pickStatus('Denied')]),
  defineState('approve', [openUnderReview, pickStatus('Approved')]),
  defineState('approve-no-prescription', [
    clickControl('Prescriptions', 'tab'),
    clickControl(/^Wegovy/),
    clickControl('Delete prescription'),
    clickControl('Delete'),
    clickControl('Dismiss'),
    openUnderReview,
    pickStatus('Approved'),
  ]),
  defineState('escalate', [
    ...openDenied,
    clickControl('Appeal again'),
    clickControl(/^External review/, 'radio'),
  ]),
  defineState(
    'escalate-part-d',
    [...openPartDSubmitted, page => markDenied(page, '1/5/2027'), clickControl('Appeal again')],
    EMPTY,
  ),
  defineState('escalate-invalid', [
    ...openDenied,
    clickControl('Appeal again'),
    clickControl('Save'),
  ]),
  defineState('denial-editor', [openReady, clickControl('Edit the denial')]),
  defineState('denial-editor-passed', [
    openReady,
    clickControl('Edit the denial'),
    enterText('Days to appeal', '60'),
  ]),
  defineState('call-invalid', [openReady, clickControl(/^Log a call/), clickControl('Save')]),
  defineState('call-editor', [openUnderReview, clickControl(/^Call with Denise/)]),
  defineState('call-delete-dialog', [
    openUnderReview,
    clickControl(/^Call with Denise/),
    clickControl('Delete call'),
  ]),
];
