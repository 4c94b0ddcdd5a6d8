import type { Page } from '@playwright/test';
import { getDueStatus } from '../../src/features/deadlines/dueStatus';
import { addCalendarDays, formatDate, toCalendarDate } from '../../src/shared/calendarDate';
import { createTimeZoneSetter } from './createTimeZoneSetter';
import { expect, fillField, openPreview, pressControl, test } from './fixtures';

test.use({ timezoneId: '' });

const logFirstPayment = async (page: Page, fillDate: string) => {
  await openPreview(page, { now: '2026-03-15T12:00' });
  await pressControl(page, 'I understand');
  await pressControl(page, 'Costs', 'tab');
  await pressControl(page, 'Log payment');
  await pressControl(page, 'Add a prescription');
  await fillField(page, 'Drug name', 'Test drug');
  await pressControl(page, 'Save');
  await fillField(page, 'Amount paid', '25.00');
  await fillField(page, 'Fill date', fillDate);
  await pressControl(page, 'Save');
  await page.getByText('Payment saved').waitFor();
};

test('keeps a March 1 payment in March, west of UTC', async ({ page }) => {
  const setTimeZone = await createTimeZoneSetter(page);
  await setTimeZone('America/Los_Angeles');

  await logFirstPayment(page, '2026-03-01');

  await expect(page.getByRole('radio', { name: 'February 2026, $0.00' })).toBeVisible();
  await pressControl(page, 'March 1 payment $25.00');
  await expect(page.getByRole('img', { name: 'March 1, 2026' })).toBeVisible();
});

test('keeps a January 1 payment in its year after a relaunch further west', async ({ page }) => {
  const setTimeZone = await createTimeZoneSetter(page);
  await setTimeZone('America/New_York');
  await logFirstPayment(page, '2026-01-01');

  await setTimeZone('America/Anchorage');
  await page.reload();

  await pressControl(page, 'Costs', 'tab');
  await expect(page.getByRole('radio', { name: 'December 2025, $0.00' })).toBeVisible();
  await pressControl(page, 'January 1 payment $25.00');
  await expect(page.getByRole('img', { name: 'January 1, 2026' })).toBeVisible();
});

// Unlike Jest's sandbox, a Playwright worker applies an assignment to process.env.TZ.
test.describe('date arithmetic', () => {
  const originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  const setProcessTimeZone = (timeZone: string) => {
    process.env.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  };

  test.afterEach(() => {
    process.env.TZ = originalZone;
  });

  // New York's clocks advance on 2026-03-08.
  for (const [now, expectedLabel] of [
    ['2026-03-07T23:30', 'In 2 days'],
    ['2026-03-09T23:59', 'Today'],
    ['2026-03-10T00:00', '1 day late'],
  ]) {
    test(`labels 2026-03-09 "${expectedLabel}" at ${now} in New York`, () => {
      setProcessTimeZone('America/New_York');

      expect(getDueStatus('2026-03-09', toCalendarDate(new Date(now))).label).toBe(expectedLabel);
    });
  }

  // Santiago has no midnight on 2026-09-06. The other two zones are UTC+14 and UTC-11.
  for (const timeZone of ['America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    test(`adds and formats one day in ${timeZone}`, () => {
      setProcessTimeZone(timeZone);

      expect(formatDate(addCalendarDays('2026-09-05', 1))).toBe('Sep 6, 2026');
    });
  }
});
