import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { escapeHtml, renderPrintableDocument } from '../../shared/html';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import type { Appeal } from '../appeals/appeal';
import { getLevelLabel, getReasonTerm, getStatusLabel } from '../appeals/appealLabels';
import { getFilingDeadline } from '../appeals/deadline';
import type { TimelineEntry } from '../appeals/timeline';
import { formatPrescriptionLabel } from '../prescriptions/prescriptionLabel';
import { describeLetterVersion } from './describeLetterVersion';
import { LETTER_STYLES, renderLetterMarkup } from './letterHtml';
import { getLetterLevel } from './letterLevel';
import type { LetterVersion } from './letterVersion';

const SUMMARY_STYLES = `
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 1.5em 0 0; padding-bottom: 0.3em; border-bottom: 1.5pt solid; font-size: 12pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 10pt; }
tr { break-inside: avoid; }
th, td { padding: 0.35em 0; border-bottom: 0.5pt solid gainsboro; text-align: left; vertical-align: top; white-space: pre-wrap; }
th { width: 1.7in; color: dimgray; font-weight: normal; }
.caption { margin: 0; color: dimgray; font-size: 10pt; }
.attachment { break-before: page; }
.attachment > .caption { margin-bottom: 0.9em; border-bottom: 0.5pt solid gainsboro; font-size: 9pt; }`;

type TableRow = [label: string, value: string | null];

/** Omits rows without a value, and the whole section if none remains. */
const renderSection = (title: string, rows: TableRow[]): string => {
  const rowsHtml = rows
    .map(([label, value]) =>
      value
        ? `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`
        : '',
    )
    .join('');
  return rowsHtml && `<h2>${escapeHtml(title)}</h2><table>${rowsHtml}</table>`;
};

const getFactRows = ({ answers, planSnapshot, ...appeal }: Appeal): TableRow[] => [
  [t('letters.summary.patient'), answers.patientName],
  [
    t('letters.summary.representative'),
    joinDetails(answers.representative?.name, answers.representative?.relationship),
  ],
  [
    t('letters.summary.drug'),
    formatPrescriptionLabel({
      drugName: appeal.drugNameSnapshot,
      strength: appeal.strengthSnapshot,
    }),
  ],
  [t('letters.summary.prescriber'), joinDetails(answers.prescriberName, answers.prescriberContact)],
  [t('letters.summary.plan'), joinDetails(planSnapshot.insurer, planSnapshot.planName)],
  [t('letters.summary.memberId'), planSnapshot.memberId],
  [t('letters.summary.groupNumber'), planSnapshot.groupNumber],
  [t('letters.summary.denialDate'), formatDate(appeal.denialDate)],
  [t('letters.summary.referenceNo'), appeal.referenceNo],
  [t('letters.summary.reason'), getReasonTerm(appeal.denialReason)],
  [t('letters.summary.reasonText'), appeal.denialReasonText],
  [
    t('letters.summary.status'),
    joinDetails(
      getStatusLabel(appeal.status),
      getLevelLabel(getLetterLevel({ level: appeal.level, planSnapshot })),
    ),
  ],
];

const getDeadlineRow = (appeal: Appeal): TableRow => {
  const deadline = getFilingDeadline(appeal);
  return [t('letters.summary.deadline'), deadline && formatDate(deadline)];
};

const getTimelineRow = ({ date, title, details, note }: TimelineEntry): TableRow => [
  formatDate(date),
  `${joinDetails(title, details)}\n${note}`.trim(),
];

const getVersionTitle = ({ version }: LetterVersion): string => t('letters.version', { version });

const renderAttachment = (letter: LetterVersion): string => `<div class="attachment">
<p class="caption">${escapeHtml(joinDetails(getVersionTitle(letter), describeLetterVersion(letter)))}</p>
${renderLetterMarkup(letter.body)}
</div>`;

type CaseSummary = {
  appeal: Appeal;
  /** Status changes and calls, in the order to print. */
  timeline: TimelineEntry[];
  letters: LetterVersion[];
  today: CalendarDate;
};

/** The denial facts and the timeline, then each letter in full, starting on its own page. */
export const renderCaseSummaryHtml = ({ appeal, timeline, letters, today }: CaseSummary): string =>
  renderPrintableDocument({
    title: t('letters.summary.title'),
    styles: LETTER_STYLES + SUMMARY_STYLES,
    bodyHtml: [
      `<h1>${escapeHtml(t('letters.summary.title'))}</h1>`,
      `<p class="caption">${escapeHtml(t('letters.summary.preparedOn', { date: formatDate(today, 'long') }))}</p>`,
      renderSection(t('letters.summary.denial'), [...getFactRows(appeal), getDeadlineRow(appeal)]),
      renderSection(t('letters.summary.timeline'), timeline.map(getTimelineRow)),
      renderSection(
        t('letters.summary.letters'),
        letters.map(letter => [getVersionTitle(letter), describeLetterVersion(letter)]),
      ),
      ...letters.map(renderAttachment),
    ].join('\n'),
  });
