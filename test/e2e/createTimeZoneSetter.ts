import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/**
 * Returns a function that changes the time zone of the running page. Chromium rejects a second
 * override, so the test file must disable Playwright's with `test.use({ timezoneId: '' })`.
 */
export const createTimeZoneSetter = async (page: Page) => {
  const session = await page.context().newCDPSession(page);
  return async (timezoneId: string) => {
    await session.send('Emulation.setTimezoneOverride', { timezoneId });
    const appliedZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
    expect(appliedZone).toBe(timezoneId);
  };
};
