import type { Page } from '@playwright/test';
import { fillField, pressControl } from '../fixtures';
import type { ScreenState } from './screenState';
import { injectFault } from './steps';

const acceptDisclaimer = (page: Page) => pressControl(page, 'I understand');
const openDeadlines = (page: Page) => pressControl(page, 'See all');

const pressInDeadlines =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    await openDeadlines(page);
    for (const name of names) {
      await pressControl(page, name);
    }
  };

const openCompleted = (page: Page) => pressControl(page, 'Done', 'tab');

/** Edits the stored rows with `sql`, then relaunches. */
const relaunchAfterSql = async (page: Page, ...sql: string[]) => {
  await page.evaluate(async statements => {
    const { database } = window.previewServices;
    await database.executeBatch(statements.map(text => ({ sql: text, parameters: [] })));
    await database.compact();
  }, sql);
  await page.reload();
  await page.getByRole('heading', { name: 'Next deadlines' }).waitFor();
};

const withdrawAllAppeals = (page: Page) =>
  relaunchAfterSql(page, "UPDATE appeals SET status = 'withdrawn'");

export const homeStates: ScreenState[] = [
  { name: 'home-typical' },
  { name: 'home-empty', parameters: { scenario: 'empty' }, navigate: acceptDisclaimer },
  { name: 'home-nothing-due', navigate: withdrawAllAppeals },
  { name: 'home-crowded', parameters: { scenario: 'large' } },
  {
    name: 'home-scrolled',
    parameters: { scenario: 'large' },
    navigate: async page => {
      await page.getByRole('heading', { name: 'Next deadlines' }).hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  { name: 'home-extreme', parameters: { scenario: 'extreme' } },
  { name: 'home-permission-denied', parameters: { notifications: 'denied' } },
  {
    name: 'home-reminders-failed',
    navigate: async page => {
      await injectFault('notifier', 'getScheduledIds', 'failed')(page);
      await pressInDeadlines(/^Mark done: Call/, 'Back')(page);
    },
  },
  {
    name: 'home-backup-suggested',
    navigate: page =>
      relaunchAfterSql(
        page,
        `INSERT OR REPLACE INTO settings VALUES ('firstChangeSinceBackupAt', '"2026-11-01T12:00:00.000Z"')`,
      ),
  },
  {
    name: 'home-unfinished-wizard',
    navigate: page =>
      relaunchAfterSql(
        page,
        "INSERT INTO wizardDrafts VALUES ('draft', NULL, 'prescription', '{}')",
      ),
  },

  { name: 'deadlines-typical', navigate: openDeadlines },
  {
    name: 'deadlines-empty',
    navigate: async page => {
      await withdrawAllAppeals(page);
      await openDeadlines(page);
    },
  },
  {
    name: 'deadlines-renewal',
    navigate: async page => {
      await relaunchAfterSql(page, "UPDATE prescriptions SET approvedThrough = '2027-01-15'");
      await openDeadlines(page);
    },
  },
  { name: 'deadlines-crowded', parameters: { scenario: 'large' }, navigate: openDeadlines },
  { name: 'deadlines-extreme', parameters: { scenario: 'extreme' }, navigate: openDeadlines },
  {
    name: 'deadlines-permission-denied',
    parameters: { notifications: 'denied' },
    navigate: openDeadlines,
  },
  {
    name: 'deadlines-completed',
    navigate: async page => {
      await pressInDeadlines(/^Mark done: Call/)(page);
      await openCompleted(page);
    },
  },
  {
    name: 'deadlines-completed-empty',
    navigate: async page => {
      await openDeadlines(page);
      await openCompleted(page);
    },
  },
  { name: 'deadlines-snooze-follow-up', navigate: pressInDeadlines(/^Snooze: Call/) },
  { name: 'deadlines-snooze-upcoming', navigate: pressInDeadlines(/^Snooze: Plan/) },
  { name: 'deadlines-snooze-filing', navigate: pressInDeadlines(/^Snooze: Send/) },
  { name: 'deadlines-editor-new', navigate: pressInDeadlines('Add follow-up') },
  {
    name: 'deadlines-editor-edit',
    navigate: pressInDeadlines(/Call the plan for a status Follow/),
  },
  {
    name: 'deadlines-editor-invalid',
    navigate: async page => {
      await pressInDeadlines('Add follow-up')(page);
      await fillField(page, 'Due date', '02/30/2027');
      await pressControl(page, 'Save');
    },
  },
];
