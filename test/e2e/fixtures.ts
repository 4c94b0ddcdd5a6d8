import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

const errorsByPage = new WeakMap<Page, string[]>();

/** Fails any test during which the page throws or logs an unexpected error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    errorsByPage.set(page, errors);
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Waits until `page` has logged exactly one error, matching `pattern`, and marks it as expected. */
export const expectConsoleError = async (page: Page, pattern: RegExp) => {
  const errors = errorsByPage.get(page);
  await expect.poll(() => errors).toEqual([expect.stringMatching(pattern)]);
  errors?.pop();
};

/** Opens the preview on 2027-01-10 with these query parameters. */
export const openPreview = (page: Page, parameters: Record<string, string> = {}) =>
  page.goto(`/?${new URLSearchParams({ now: '2027-01-10T12:00', ...parameters })}`);

export const pressControl = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) => page.getByRole(role, { name, exact: true }).click();

export const fillField = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);
