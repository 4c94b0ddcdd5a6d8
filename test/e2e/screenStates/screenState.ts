import type { Page } from '@playwright/test';

/** One route in one state. The screenshot script and the accessibility test visit each. */
export type ScreenState = {
  /** Unique, in kebab case. It becomes the file name. */
  name: string;
  /** Preview query parameters. `scenario` defaults to `sample`. */
  parameters?: Record<string, string>;
  /** Drives the app from its first screen to this state. */
  navigate?: (page: Page) => Promise<unknown>;
};
