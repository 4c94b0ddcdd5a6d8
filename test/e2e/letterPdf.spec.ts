import type { Page } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { renderLetterHtml } from '../../src/features/letters/letterHtml';
import { generateLetter } from '../../src/features/letters/template/generateLetter';
import type { Appeal } from '../../src/features/appeals/appeal';
import { buildAnsweredAppeal } from '../support/buildAnsweredAppeal';
import { buildCaseAppeal } from '../support/denialCases';
import { expect, test } from './fixtures';

const POINTS_PER_INCH = 72;

/** Prints the appeal's letter and returns each page's size, text and horizontal text extent. */
const printLetter = async (page: Page, appeal: Appeal) => {
  await page.setContent(renderLetterHtml(generateLetter(appeal, '2027-01-10')));
  const data = new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
  const pdf = await getDocument({ data }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, pageIndex) => {
      const pdfPage = await pdf.getPage(pageIndex + 1);
      const items = (await pdfPage.getTextContent()).items.filter(item => 'str' in item);
      return {
        size: pdfPage.view.slice(2),
        text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
        left: Math.min(...items.map(({ transform }) => transform[4])),
        right: Math.max(...items.map(({ transform, width }) => transform[4] + width)),
      };
    }),
  );
};

const LONG_TOKEN = 'W'.repeat(200);
const longHistory = `${`Start ${LONG_TOKEN} `.padEnd(7985, 'I took it for a month. ')} END-OF-HISTORY`;

test('prints a typical letter on one US Letter page', async ({ page }) => {
  const pages = await printLetter(page, buildCaseAppeal('wegovy-medical-necessity'));

  expect(pages.map(({ size }) => size)).toEqual([[8.5 * POINTS_PER_INCH, 11 * POINTS_PER_INCH]]);
});

test('prints accented characters', async ({ page }) => {
  const [firstPage] = await printLetter(
    page,
    buildAnsweredAppeal({ patientName: 'José Muñoz-Nguyễn' }),
  );

  expect(firstPage?.text).toContain('José Muñoz-Nguyễn');
});

// https://github.com/christopherdro/react-native-html-to-pdf/issues/208
test('prints "#" and the text after it', async ({ page }) => {
  const appeal = buildAnsweredAppeal({ address: '12 Oak St #3' }, { referenceNo: 'PA#40417' });

  const [firstPage] = await printLetter(page, appeal);

  expect(firstPage?.text).toMatch(/PA#40417.*12 Oak St #3/s);
});

// https://github.com/fighthealthinsurance/fighthealthinsurance/pull/1020
test('prints markup characters and line breaks literally', async ({ page }) => {
  const numbers = 'A1C <7 & BMI >30 <see labs>\nsecond line';

  const [firstPage] = await printLetter(page, buildAnsweredAppeal({ numbers }));

  expect(firstPage?.text).toContain(numbers);
});

// https://github.com/osTicket/osTicket/issues/2644
test('prints all of an 8,000-character answer over several pages', async ({ page }) => {
  const pages = await printLetter(page, buildAnsweredAppeal({ priorTreatments: longHistory }));

  const printedText = pages.map(({ text }) => text).join('');
  expect(pages.length).toBeGreaterThan(2);
  expect(printedText.replace(/\s/g, '')).toContain(longHistory.replace(/\s/g, ''));
});

test('wraps a 200-character token inside one-inch margins', async ({ page }) => {
  const pages = await printLetter(page, buildAnsweredAppeal({ priorTreatments: longHistory }));

  expect(Math.min(...pages.map(({ left }) => left))).toBeCloseTo(POINTS_PER_INCH, 0);
  expect(Math.max(...pages.map(({ right }) => right))).toBeLessThanOrEqual(
    7.5 * POINTS_PER_INCH + 1,
  );
});

test('keeps the signature block on one page with the last paragraph, at any page offset', async ({
  page,
}) => {
  // Each added line moves the block down, until it has crossed the end of the first page.
  const pageCounts = new Set<number>();
  for (let lineCount = 8; lineCount <= 22; lineCount += 1) {
    const priorTreatments = 'One treatment\n'.repeat(lineCount);

    const pages = await printLetter(
      page,
      buildAnsweredAppeal({ priorTreatments, address: '12 Oak St\nSalem' }),
    );

    expect(pages.at(-1)?.text).toMatch(
      /next\.\nSincerely,\nSignature: _+\nMaya Torres\n12 Oak St\nSalem\n202-555-0143/,
    );
    pageCounts.add(pages.length);
  }
  expect([...pageCounts]).toEqual([1, 2]);
});
