import { formatDate } from '../../shared/calendarDate';
import { groupItems } from '../../shared/collections';
import { escapeHtml, renderPrintableDocument } from '../../shared/html';
import { t } from '../../shared/i18n/translate';
import { formatMoney } from '../../shared/money';
import { sumAmountCents } from './paymentTotals';
import { buildPaymentTable, type Statement, type TextTable } from './statement';

// The total is a body row, because a <tfoot> would repeat on every page.
const STYLES = `
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 22pt 0 4pt; font-size: 12pt; break-after: avoid; }
p { margin: 2pt 0 0; font-size: 9.5pt; color: dimgray; }
.summary { display: flex; justify-content: space-between; align-items: baseline;
  margin-top: 16pt; padding: 10pt 12pt; border: 1pt solid silver; border-radius: 8pt; }
.summary strong { font-size: 18pt; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; }
tr { break-inside: avoid; }
th, td { padding: 3.5pt 8pt 3.5pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid black; font-size: 8.5pt; vertical-align: bottom; overflow-wrap: normal; }
td { border-bottom: 0.5pt solid gainsboro; }
th:last-child, td:last-child { padding-right: 0; text-align: right; white-space: nowrap; }
.payments td:first-child { white-space: nowrap; }
.payments th:nth-child(2) { width: 17%; }
.payments th:nth-child(4) { width: 27%; }
.drugs th:first-child { width: 65%; }
.total { break-before: avoid; font-weight: bold; }
.total td { border-top: 1pt solid black; border-bottom: 0; }`;

const renderCells = (tagName: 'th' | 'td', cells: string[]): string =>
  cells.map(text => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join('');

const renderTable = (className: string, { header, body, footer }: TextTable): string => `
<table class="${className}">
<thead><tr>${renderCells('th', header)}</tr></thead>
<tbody>
${body.map(cells => `<tr>${renderCells('td', cells)}</tr>`).join('\n')}
<tr class="total">${renderCells('td', footer)}</tr>
</tbody>
</table>`;

/** Groups by name, because the fills of one prescription can differ in strength. */
const buildDrugTable = (
  { rows, totalCents, currency }: Statement,
  formatAmount: (amountCents: number) => string,
): TextTable => ({
  header: [
    t('payments.statement.columns.drug'),
    t('payments.statement.payments'),
    t('payments.statement.columns.amount', { currency }),
  ],
  body: [...groupItems(rows, row => row.drugName)].map(([drugName, drugRows]) => [
    drugName,
    String(drugRows.length),
    formatAmount(sumAmountCents(drugRows)),
  ]),
  footer: [t('payments.statement.total'), String(rows.length), formatAmount(totalCents)],
});

const formatPeriod = ({ year, today }: Statement): string => {
  const yearEnd = `${year}-12-31`;
  return t('payments.statement.period', {
    startDate: formatDate(`${year}-01-01`, 'long'),
    endDate: formatDate(today < yearEnd ? today : yearEnd, 'long'),
    today: formatDate(today, 'long'),
  });
};

export const renderStatementHtml = (statement: Statement): string => {
  const { year, totalCents, locale, currency } = statement;
  const formatAmount = (amountCents: number) => formatMoney(amountCents, locale, currency);
  const paymentTable = buildPaymentTable(statement, { formatFillDate: formatDate, formatAmount });
  return renderPrintableDocument({
    title: t('payments.statement.title', { year }),
    styles: STYLES,
    bodyHtml: `
<h1>${t('payments.statement.heading', { year })}</h1>
<p>${formatPeriod(statement)}</p>
<p>${t('payments.statement.source')}</p>
<div class="summary">
${t('payments.statement.totalPaid')} <strong>${formatAmount(totalCents)}</strong>
</div>
<h2>${t('payments.statement.drugTotals')}</h2>
${renderTable('drugs', buildDrugTable(statement, formatAmount))}
<h2>${t('payments.statement.payments')}</h2>
${renderTable('payments', paymentTable)}`,
  });
};
