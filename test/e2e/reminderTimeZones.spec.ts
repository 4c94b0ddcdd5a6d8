import type { Page } from '@playwright/test';
import { createTimeZoneSetter } from './createTimeZoneSetter';
import { expect, fillField, openPreview, pressControl, test } from './fixtures';

test.use({ timezoneId: '' });

const addFollowUp = async (page: Page, now: string, dueDate: string) => {
  await openPreview(page, { scenario: 'sample', now });
  await pressControl(page, 'See all');
  await pressControl(page, 'Add follow-up');
  await fillField(page, 'What needs doing?', 'Time zone check');
  await fillField(page, 'Due date', dueDate);
  await pressControl(page, 'Save');
};

const resumeApp = (page: Page, now: string) =>
  page.evaluate(time => {
    window.previewServices.clock.now = () => new Date(time);
    document.dispatchEvent(new Event('visibilitychange'));
  }, now);

const expectTriggersOn = (page: Page, date: string, expectedTimes: string[]) =>
  expect
    .poll(async () => {
      const times = await page.evaluate(() =>
        window.previewServices.notifier.getScheduled().map(({ date }) => date.toISOString()),
      );
      return times.filter(time => time.startsWith(date));
    })
    .toEqual(expectedTimes);

test('a reminder stays at 9:00 local time after a move from New York to Los Angeles', async ({
  page,
}) => {
  const setTimeZone = await createTimeZoneSetter(page);
  await setTimeZone('America/New_York');
  await addFollowUp(page, '2026-06-14T12:00', '2026-06-19');
  await expectTriggersOn(page, '2026-06-19', ['2026-06-19T13:00:00.000Z']);

  await setTimeZone('America/Los_Angeles');
  await resumeApp(page, '2026-06-15T12:00');

  await expectTriggersOn(page, '2026-06-19', ['2026-06-19T16:00:00.000Z']);
});

test.describe('across the start of daylight saving time in New York', () => {
  test.beforeEach(async ({ page }) => {
    const setTimeZone = await createTimeZoneSetter(page);
    await setTimeZone('America/New_York');
    await addFollowUp(page, '2026-03-07T23:30', '2026-03-09');
  });

  for (const [now, label] of [
    ['2026-03-07T23:30', 'In 2 days'],
    ['2026-03-09T23:59', 'Today'],
    ['2026-03-10T00:00', '1 day late'],
  ]) {
    test(`2026-03-09 reads "${label}" at ${now}`, async ({ page }) => {
      await resumeApp(page, now);
      await expect(page.getByRole('button', { name: /Time zone check Follow-up/ })).toContainText(
        label,
      );
    });
  }

  test('the reminder uses the daylight saving offset', async ({ page }) => {
    await expectTriggersOn(page, '2026-03-09', ['2026-03-09T13:00:00.000Z']);
  });
});
