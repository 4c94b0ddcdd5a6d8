import { escapeHtml, renderPrintableDocument } from '../../shared/html';
import { ENCLOSURES_HEADING } from './template/enclosureList';

export const LETTER_STYLES = `
.letter { line-height: 1.3; }
.letter p { margin: 0 0 0.9em; min-height: 1.3em; white-space: pre-wrap; orphans: 2; widows: 2; }
.letter p:last-child { margin-bottom: 0; }
.letter .signature { margin-bottom: 0.9em; break-before: avoid; break-inside: avoid; }
.letter .signature:last-child { margin-bottom: 0; }
.letter .signature p + p { padding-top: 0.6em; }
.letter .enclosures { break-inside: avoid; }`;

// The user may have replaced the template's "Sincerely,".
const CLOSING_PATTERN =
  /^\s*(sincerely( yours)?|respectfully|(best |kind |warm )?regards|thank you|thanks|yours( truly)?|best),? *(\n|$)/i;

// A paragraph's first line, if it is the subject or a short label above more lines.
const HEADING_PATTERN = /^(Re: .+|[^:\n]{1,40}:(?=\n))/;

const renderParagraph = (paragraph: string): string => {
  const heading = HEADING_PATTERN.exec(paragraph)?.[0] ?? '';
  const text = escapeHtml(paragraph.slice(heading.length));
  return `<p>${heading && `<strong>${escapeHtml(heading)}</strong>`}${text}</p>`;
};

const renderParagraphs = (paragraphs: string[]): string =>
  paragraphs.map(renderParagraph).join('\n');

const renderBlock = (className: string, paragraphs: string[]): string =>
  paragraphs.length > 0 ? `<div class="${className}">${renderParagraphs(paragraphs)}</div>` : '';

/** Renders `body` as markup for `LETTER_STYLES`, keeping the signature block on one page. */
export const renderLetterMarkup = (body: string): string => {
  const paragraphs = body.replace(/\r\n?/g, '\n').trimEnd().split('\n\n');
  const enclosures = paragraphs.at(-1)?.startsWith(ENCLOSURES_HEADING) ? paragraphs.splice(-1) : [];
  const closingIndex = paragraphs.map(text => CLOSING_PATTERN.test(text)).lastIndexOf(true);
  const signature = closingIndex === -1 ? [] : paragraphs.splice(closingIndex);
  return `<div class="letter">
${renderParagraphs(paragraphs)}
${renderBlock('signature', signature)}
${renderBlock('enclosures', enclosures)}
</div>`;
};

export const renderLetterHtml = (body: string): string =>
  renderPrintableDocument({
    title: 'Appeal letter',
    styles: LETTER_STYLES,
    bodyHtml: renderLetterMarkup(body),
  });
