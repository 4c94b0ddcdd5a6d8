import { chromium } from '@playwright/test';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { findChromium } from '../../scripts/findChromium';

const OUTPUT_DIRECTORY = 'screenshots';
const SHEET_DIRECTORY = `${OUTPUT_DIRECTORY}/contact-sheets`;
const COLUMN_COUNT = 5;

const renderFigure = (path: string) => `
  <figure style="margin: 0">
    <figcaption>${path.split('/').pop()}</figcaption>
    <img src="data:image/png;base64,${readFileSync(path, 'base64')}">
  </figure>`;

const renderSheet = (paths: string[]) => `
  <main style="display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
    gap: 8px; padding: 8px; font: 13px sans-serif; background: #c9c6dc">
    ${paths.map(renderFigure).join('')}
  </main>`;

/** Combines each project's screenshots into numbered contact sheets. */
export default async function writeContactSheets({ projects }) {
  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, use } of projects) {
    const directory = `${OUTPUT_DIRECTORY}/${name}`;
    const paths = existsSync(directory)
      ? readdirSync(directory).map(file => `${directory}/${file}`)
      : [];
    const imageCount = COLUMN_COUNT * (use.viewport.height < 1500 ? 2 : 1);
    for (let sheetNumber = 1; paths.length > 0; sheetNumber++) {
      await page.setContent(renderSheet(paths.splice(0, imageCount)));
      await page
        .locator('main')
        .screenshot({ path: `${SHEET_DIRECTORY}/${name}-${sheetNumber}.png` });
    }
  }
  await browser.close();
}
