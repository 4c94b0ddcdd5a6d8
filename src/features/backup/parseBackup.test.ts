import {
  buildAppeal,
  buildDataset,
  buildLetterVersion,
  buildPayment,
  buildPrescription,
} from '../../../dev/scenarios/buildRows';
import { buildScenario } from '../../../dev/scenarios/buildScenario';
import { BACKUP_CREATED_AT, buildBackupText } from '../../../test/support/backupFiles';
import { buildFullDataset } from '../../../test/support/buildFullDataset';
import { TABLE_NAMES } from '../database/tables';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { describeBackupProblem } from './backupProblem';
import { parseBackup, readBackupFile } from './parseBackup';

const dataset = buildFullDataset();
const text = buildBackupText(dataset);
const json = JSON.parse(text);
const indentedText = JSON.stringify(json, null, 2);

describe('accepted files', () => {
  it.each([
    ['as exported', text],
    ['with a byte-order mark', `\uFEFF${text}`],
    ['re-indented with unescaped accents', indentedText],
    ['with CRLF line endings', `${indentedText}\n`.replaceAll('\n', '\r\n')],
    ['with timestamps at another UTC offset', text.replaceAll('T15:00:00.000Z', 'T20:30:00+05:30')],
    ['decoded as Latin-1', Buffer.from(text).toString('latin1')],
  ])('returns the same dataset for a file %s', (_name, fileText) => {
    expect(parseBackup(fileText)).toEqual({
      backup: { createdAt: BACKUP_CREATED_AT, data: dataset },
    });
  });

  it.each(['sample', 'extreme', 'large'])('accepts the %s scenario', name => {
    const data = buildScenario(name, '2027-01-10')!;
    expect(parseBackup(buildBackupText(data))).toHaveProperty('backup.data', data);
  });

  it('accepts a fillDate after createdAt, which a clock change can cause', () => {
    const payments = [{ ...dataset.payments[0]!, fillDate: '2031-06-01' }];
    expect(parseBackup(buildBackupText({ ...dataset, payments }))).toHaveProperty('backup');
  });

  it('accepts two wizard drafts whose appealId is null', () => {
    const wizardDrafts = ['first', 'second'].map(id => ({ ...dataset.wizardDrafts[0]!, id }));
    expect(parseBackup(buildBackupText({ wizardDrafts }))).toHaveProperty('backup');
  });
});

describe('rejected files', () => {
  const buildEditedText = (data: object) =>
    JSON.stringify({ ...json, data: { ...json.data, ...data } });

  it.each([
    ['whitespace', ' \n', 'empty'],
    ['a PDF', '%PDF-1.4', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['another app’s JSON', '{"format":"other","version":1}', 'notBackup'],
    ['a truncated backup', text.slice(0, -10), 'damaged'],
    ['a missing table', buildEditedText({ payments: undefined }), 'damaged'],
    ['repeated lead days', buildBackupText({ settings: { reminderLeadDays: [7, 7] } }), 'damaged'],
    ['version 0', JSON.stringify({ ...json, version: 0 }), 'damaged'],
    ['version 2', JSON.stringify({ format: json.format, version: 2 }), 'newerVersion'],
  ])('classifies %s', (_name, fileText, cause) => {
    expect(parseBackup(fileText)).toEqual({ problem: { cause } });
  });

  it.each([
    { amountCents: -5 },
    { amountCents: '2500' },
    { fillDate: '2025-02-30' },
    { id: '../x' },
    { note: undefined },
  ])('locates a payment with %p', fields => {
    expect(
      parseBackup(buildEditedText({ payments: [{ ...dataset.payments[0], ...fields }] })),
    ).toEqual({
      problem: { cause: 'invalidRow', table: 'payments', rowIndex: 0 },
    });
  });

  it.each(TABLE_NAMES)('rejects a repeated id in %s', table => {
    expect(
      parseBackup(buildEditedText({ [table]: [...dataset[table], ...dataset[table]] })),
    ).toEqual({
      problem: { cause: 'duplicateRow', table, rowIndex: 1 },
    });
  });

  it('rejects two letters with the same appealId and version', () => {
    const letterVersions = [
      ...dataset.letterVersions,
      buildLetterVersion({ appealId: dataset.appeals[0]!.id }),
    ];
    expect(parseBackup(buildEditedText({ letterVersions }))).toHaveProperty(
      'problem.cause',
      'duplicateRow',
    );
  });

  it.each([
    ['plans', 'prescriptions'],
    ['prescriptions', 'payments'],
    ['appeals', 'statusChanges'],
  ])('rejects references to emptied %s', (parentTable, table) => {
    expect(parseBackup(buildEditedText({ [parentTable]: [] }))).toEqual({
      problem: { cause: 'missingParent', table, rowIndex: 0 },
    });
  });

  it.each([
    [
      'a deadline other than denialDate plus appealWindowDays',
      { appeals: [buildAppeal({ deadline: '2030-01-01' })] },
    ],
    ['a submitted appeal without submittedAt', { appeals: [buildAppeal({ status: 'submitted' })] }],
    [
      'an escalated appeal without an escalation',
      {
        appeals: [
          buildAppeal({ status: 'escalated', submittedAt: '2026-12-05', submitMethod: 'fax' }),
        ],
      },
    ],
    [
      'an endDate before startDate',
      { prescriptions: [buildPrescription({ endDate: '2024-01-01' })] },
    ],
  ])('rejects %s', (_name, tables) => {
    expect(parseBackup(buildBackupText(buildDataset(tables)))).toHaveProperty(
      'problem.cause',
      'contradictoryRow',
    );
  });
});

describe('readBackupFile', () => {
  it('rejects a file over the size limit without reading it', async () => {
    const readText = jest.fn();
    const result = await readBackupFile({ sizeBytes: MAX_BACKUP_BYTES + 1, readText });
    expect(result).toEqual({ problem: { cause: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be decoded', async () => {
    const readText = () => Promise.reject(new Error('Invalid UTF-8'));
    expect(await readBackupFile({ sizeBytes: 10, readText })).toEqual({
      problem: { cause: 'unreadable' },
    });
  });
});

it('describes a row problem with a one-based row number', () => {
  const result = parseBackup(
    buildBackupText({ payments: [buildPayment({ prescriptionId: 'missing' })] }),
  );
  expect('problem' in result && describeBackupProblem(result.problem)).toContain(
    'payment 1 belongs',
  );
});
