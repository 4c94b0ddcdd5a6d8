import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const phone = { width: 390, height: 844 };
const smallPhone = { width: 320, height: 568 };

const layouts = [
  { name: 'phone', viewport: phone, parameters: { insets: '' } },
  { name: 'small', viewport: smallPhone, parameters: {} },
  { name: 'text200', viewport: phone, parameters: { insets: '', fontScale: '2' } },
];

// Light theme only. The tall viewports show content that a phone reaches by scrolling.
const extraLayouts = [
  { name: 'tall', viewport: { ...phone, height: 1600 }, parameters: {} },
  {
    name: 'tall-text200',
    viewport: { ...smallPhone, height: 1600 },
    parameters: { fontScale: '2' },
  },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, parameters: {} },
];

const createProject = ({ name, viewport, parameters }, colorScheme) => ({
  name: `${name}-${colorScheme}`,
  use: { viewport, colorScheme },
  metadata: { parameters },
});

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  reporter: 'dot',
  globalTeardown: './writeContactSheets.ts',
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: [
    ...layouts.flatMap(layout => [createProject(layout, 'light'), createProject(layout, 'dark')]),
    ...extraLayouts.map(layout => createProject(layout, 'light')),
  ],
});
