import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import type { Currency } from '../../shared/money';
import {
  selectCurrency,
  selectLocale,
  selectPrescriptionsById,
  selectToday,
} from '../store/selectors';
import type { RootState } from '../store/store';
import type { Payment } from './payment';
import { selectPaymentsByYear } from './paymentSelectors';
import { sortOldestFirst, sumAmountCents } from './paymentTotals';

type StatementRow = Payment & { drugName: string };

export type Statement = {
  year: number;
  today: CalendarDate;
  locale: string;
  currency: Currency;
  /** Oldest first. */
  rows: StatementRow[];
  totalCents: number;
};

export const buildStatement = (state: RootState, year: number): Statement => {
  const prescriptionsById = selectPrescriptionsById(state);
  const rows = sortOldestFirst(selectPaymentsByYear(state).get(year)).map(payment => ({
    ...payment,
    drugName: prescriptionsById.get(payment.prescriptionId)?.drugName ?? '',
  }));
  return {
    year,
    today: selectToday(state),
    locale: selectLocale(state),
    currency: selectCurrency(state),
    rows,
    totalCents: sumAmountCents(rows),
  };
};

type CellFormatters = {
  formatFillDate: (fillDate: CalendarDate) => string;
  formatAmount: (amountCents: number) => string;
};

export type TextTable = { header: string[]; body: string[][]; footer: string[] };

/** The columns that the PDF and the CSV share, as unescaped text. */
export const buildPaymentTable = (
  { rows, totalCents, currency }: Statement,
  { formatFillDate, formatAmount }: CellFormatters,
): TextTable => {
  const yesLabel = t('payments.statement.yes');
  const noLabel = t('payments.statement.no');
  return {
    header: [
      t('payments.statement.columns.date'),
      t('payments.statement.columns.drug'),
      t('payments.statement.columns.strength'),
      t('payments.statement.columns.pharmacy'),
      t('payments.statement.columns.daysSupply'),
      t('payments.statement.columns.savingsCard'),
      t('payments.statement.columns.amount', { currency }),
    ],
    body: rows.map(row => [
      formatFillDate(row.fillDate),
      row.drugName,
      row.strength,
      row.pharmacy ?? '',
      String(row.daysSupply),
      row.savingsCardUsed ? yesLabel : noLabel,
      formatAmount(row.amountCents),
    ]),
    footer: [t('payments.statement.total'), '', '', '', '', '', formatAmount(totalCents)],
  };
};
