import fc from 'fast-check';
import { parse } from 'papaparse';
import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildState } from '../../../test/support/buildState';
import { addCalendarDays, getCalendarYear } from '../../shared/calendarDate';
import { formatMoney, MAX_AMOUNT_CENTS } from '../../shared/money';
import { selectRecentSpending, selectSpendingHistory } from './monthlySpending';
import {
  selectMonthToDateCents,
  selectYearToDateCents,
  selectYearToDateCentsByPrescriptionId,
} from './paymentSelectors';
import { selectSpendingYears, selectYearSpending } from './prescriptionSpending';
import { buildStatement } from './statement';
import { renderStatementCsv } from './statementCsv';
import { renderStatementHtml } from './statementHtml';

const prescriptions = ['a', 'b', 'c'].map(id => buildPrescription({ id }));

const buildPaymentState = (today: string, fills: [fillDate: string, amountCents: number][]) => {
  const payments = fills.map(([fillDate, amountCents]) =>
    buildPayment({ prescriptionId: 'a', fillDate, amountCents }),
  );
  return buildState({ prescriptions, payments }, today);
};

describe('for any set of payments', () => {
  const fillArbitrary = fc.record({
    prescriptionId: fc.constantFrom('a', 'b', 'c'),
    daysAgo: fc.nat(800),
    amountCents: fc.nat(MAX_AMOUNT_CENTS),
    note: fc.string(),
  });

  const caseArbitrary = fc
    .tuple(fc.nat(1500), fc.array(fillArbitrary, { maxLength: 60, size: 'max' }))
    .map(([dayCount, fills]) => {
      const today = addCalendarDays('2024-01-01', dayCount);
      const payments = fills.map(({ daysAgo, ...fields }) =>
        buildPayment({ ...fields, fillDate: addCalendarDays(today, -daysAgo) }),
      );
      const sumByDatePrefix = (prefix: string | number) =>
        sumValues(
          payments.filter(row => row.fillDate.startsWith(`${prefix}`)).map(row => row.amountCents),
        );
      return { today, state: buildState({ prescriptions, payments }, today), sumByDatePrefix };
    });

  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  const options = { seed: 1 };

  it('gives one yearly total by month, by prescription and in the statement', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ state, sumByDatePrefix }) => {
        for (const { year, months, totalCents } of selectSpendingHistory(state)) {
          const yearSpending = selectYearSpending(state, year);
          const totals = [
            totalCents,
            sumValues(months.map(row => row.totalCents)),
            yearSpending.totalCents,
            sumValues(yearSpending.prescriptions.map(row => row.totalCents)),
            buildStatement(state, year).totalCents,
          ];
          expect(totals).toEqual(totals.map(() => sumByDatePrefix(year)));
        }
      }),
      options,
    );
  });

  it('gives one year-to-date total on Home, on Prescriptions and in the statement', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ today, state, sumByDatePrefix }) => {
        const year = getCalendarYear(today);
        const totals = [
          selectYearToDateCents(state),
          sumValues([...selectYearToDateCentsByPrescriptionId(state).values()]),
          buildStatement(state, year).totalCents,
        ];
        expect(totals).toEqual(totals.map(() => sumByDatePrefix(year)));
      }),
      options,
    );
  });

  it('charts the total of each month', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ state, sumByDatePrefix }) => {
        for (const { month, totalCents } of selectRecentSpending(state).months) {
          expect(totalCents).toBe(sumByDatePrefix(month));
        }
      }),
      options,
    );
  });

  it('lists every payment in the history', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ state }) => {
        const months = selectSpendingHistory(state).flatMap(year => year.months);
        expect(sumValues(months.map(row => row.paymentCount))).toBe(state.records.payments.length);
      }),
      options,
    );
  });

  it('writes CSV amounts that add up to the total record and to the year to date', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ today, state }) => {
        const csv = renderStatementCsv(buildStatement(state, getCalendarYear(today)));
        const amounts = parse<Record<string, string>>(csv, { header: true }).data.map(record =>
          Number(record['Amount (USD)'].replace('.', '')),
        );
        const expectedCents = selectYearToDateCents(state);
        expect([amounts.pop(), sumValues(amounts)]).toEqual([expectedCents, expectedCents]);
      }),
      options,
    );
  });

  it('prints the year to date as the PDF total', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ today, state }) => {
        const html = renderStatementHtml(buildStatement(state, getCalendarYear(today)));
        const expectedTotal = formatMoney(selectYearToDateCents(state), 'en-US', 'USD');
        expect(html).toContain(`<strong>${expectedTotal}</strong>`);
      }),
      options,
    );
  });
});

describe('on the last day of April', () => {
  const state = buildPaymentState('2026-04-30', [
    ['2026-03-31', 10_000],
    ['2026-04-01', 2500],
    ['2026-04-30', 3000],
  ]);

  it('counts the first and last day in the month to date', () => {
    expect(selectMonthToDateCents(state)).toBe(5500);
  });

  it('charts March 31 under March', () => {
    expect(selectRecentSpending(state).months.slice(-2)).toEqual([
      { month: '2026-03', totalCents: 10_000, paymentCount: 1 },
      { month: '2026-04', totalCents: 5500, paymentCount: 2 },
    ]);
  });

  it('counts both months in the year to date', () => {
    expect(selectYearToDateCents(state)).toBe(15_500);
  });

  it('averages over the months since the first payment', () => {
    expect(selectRecentSpending(state).averageCents).toBe(7750);
  });
});

describe('on March 31', () => {
  const { months } = selectRecentSpending(buildPaymentState('2026-03-31', [['2026-02-28', 2500]]));

  it('charts 12 distinct months', () => {
    expect(months.map(({ month }) => month).join(' ')).toBe(
      '2025-04 2025-05 2025-06 2025-07 2025-08 2025-09 2025-10 2025-11 2025-12 2026-01 2026-02 2026-03',
    );
  });

  it('charts February once', () => {
    expect(months.filter(({ totalCents }) => totalCents > 0)).toEqual([
      { month: '2026-02', totalCents: 2500, paymentCount: 1 },
    ]);
  });
});

it('averages over 12 months when the first payment is older than the chart', () => {
  const state = buildPaymentState('2026-03-31', [
    ['2020-01-01', 99_900],
    ['2026-03-01', 12_000],
  ]);
  expect(selectRecentSpending(state).averageCents).toBe(1000);
});

it('offers the current year and each year with a payment, newest first', () => {
  const state = buildPaymentState('2027-01-10', [['2024-06-01', 2500]]);
  expect(selectSpendingYears(state)).toEqual([2027, 2024]);
});
