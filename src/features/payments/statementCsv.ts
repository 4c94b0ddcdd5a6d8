import { unparse } from 'papaparse';
import { t } from '../../shared/i18n/translate';
import { formatAmountInput } from '../../shared/money';
import { buildPaymentTable, type Statement } from './statement';

// Without it, Excel decodes the file in the system code page and corrupts accents.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern does not match a value that contains a line break.
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

/** Returns RFC 4180 text with ISO dates and decimal points, in every locale. */
export const renderStatementCsv = (statement: Statement): string => {
  const { header, body, footer } = buildPaymentTable(statement, {
    formatFillDate: fillDate => fillDate,
    formatAmount: amountCents => formatAmountInput(amountCents, 'en-US'),
  });
  const records = [
    [...header, t('payments.statement.columns.note')],
    ...body.map((cells, index) => [...cells, statement.rows[index]?.note ?? '']),
    [...footer, ''],
  ];
  return BYTE_ORDER_MARK + unparse(records, { escapeFormulae: FORMULA_PREFIX });
};
