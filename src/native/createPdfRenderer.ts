import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { exists } from 'react-native-fs';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import { createId } from '../shared/createId';
import type { PdfRenderer } from '../shared/services/files';
import { assertFreeSpace } from './fileSystem';

export const TEMPORARY_PDF_PREFIX = 'covertrail-render-';

// iOS has no timeout of its own. Android's is 30 s, and it rejects new calls until then.
const RENDER_TIMEOUT_MS = 35_000;
const POINTS_PER_INCH = 72;
// eslint-disable-next-line no-restricted-syntax -- Paper is white in every theme; iOS defaults to cream.
const PAPER_COLOR = '#FFFFFF';

// Android takes its margins from the document's @page rule. iOS takes them from `padding`; whether
// WebKit also applies the rule depends on its version, so this resets it.
const PAGE_RULE_RESET = '<style>@page { size: auto; margin: auto; }</style>';

const buildPlatformOptions = (html: string): PDFOptions =>
  Platform.OS === 'ios'
    ? { html: html + PAGE_RULE_RESET, padding: POINTS_PER_INCH, bgColor: PAPER_COLOR }
    : { html };

const renderPdf = async (html: string): Promise<string> => {
  await assertFreeSpace(html.length);
  const { filePath } = await pTimeout(
    generatePDF({ ...buildPlatformOptions(html), fileName: TEMPORARY_PDF_PREFIX + createId() }),
    { milliseconds: RENDER_TIMEOUT_MS },
  );
  // iOS resolves even if the write failed.
  if (!(await exists(filePath))) {
    throw new Error(`generatePDF resolved, but no file exists at filePath ${filePath}`);
  }
  return filePath;
};

export const createPdfRenderer = (): PdfRenderer => {
  // A concurrent call rejects on Android, and on iOS leaves the first call pending forever.
  const enqueue = pLimit(1);
  return { renderPdf: html => enqueue(renderPdf, html) };
};
