import { parse } from 'papaparse';
import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildState } from '../../../test/support/buildState';
import type { Payment } from './payment';
import { buildStatement } from './statement';
import { renderStatementCsv } from './statementCsv';
import { renderStatementHtml } from './statementHtml';

const buildStatementWith = (fields: Partial<Payment> = {}, drugName = 'Zepbound') =>
  buildStatement(
    buildState({
      prescriptions: [buildPrescription({ id: 'a', drugName, strength: '10 mg' })],
      payments: [buildPayment({ prescriptionId: 'a', fillDate: '2026-03-01', ...fields })],
    }),
    2026,
  );

const parseRecords = (csv: string) => parse<Record<string, string>>(csv, { header: true }).data;

describe('CSV', () => {
  it('has a byte order mark, a header, the payments at their own strength, and a total', () => {
    const statement = buildStatementWith({ pharmacy: 'San José', amountCents: 134_902 });
    expect(renderStatementCsv(statement).split('\r\n')).toEqual([
      '\uFEFFDate,Drug,Strength,Pharmacy,Days’ supply,Savings card,Amount (USD),Note',
      '2026-03-01,Zepbound,5 mg,San José,28,No,1349.02,',
      'Total,,,,,,1349.02,',
    ]);
  });

  it('uses a decimal point in de-DE', () => {
    const csv = renderStatementCsv({ ...buildStatementWith(), locale: 'de-DE' });
    expect(parseRecords(csv)[0]['Amount (USD)']).toBe('25.00');
  });

  it('keeps commas, quotes and line breaks within one record', () => {
    const fields = { pharmacy: 'Corner Drug, Inc.', note: 'Said "call back"\nOn Monday' };
    expect(parseRecords(renderStatementCsv(buildStatementWith(fields)))).toMatchObject([
      { Pharmacy: fields.pharmacy, Note: fields.note },
      { Date: 'Total' },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
    'marks %j as text in every free-text column',
    text => {
      const statement = buildStatementWith({ strength: text, pharmacy: text, note: text }, text);
      const { Drug, Strength, Pharmacy, Note } = parseRecords(renderStatementCsv(statement))[0];
      expect([Drug, Strength, Pharmacy, Note]).toEqual(Array(4).fill(`'${text}`));
    },
  );
});

describe('HTML', () => {
  it('escapes every free-text column', () => {
    const statement = buildStatementWith({ strength: '<img>', pharmacy: '<img>' }, '<img>');
    expect(renderStatementHtml(statement)).not.toContain('<img>');
  });

  it('omits notes', () => {
    expect(renderStatementHtml(buildStatementWith({ note: 'Nausea' }))).not.toContain('Nausea');
  });

  it('ends the period today in the current year', () => {
    const html = renderStatementHtml({ ...buildStatementWith(), today: '2026-04-02' });
    expect(html).toContain('January 1, 2026 to April 2, 2026');
  });
});
