import type { Appeal, AppealStatus } from '../appeals/appeal';
import { calculateDeadline } from '../appeals/deadline';
import { type Dataset, TABLE_NAMES, type TableName } from '../database/tables';
import type { Prescription } from '../prescriptions/prescription';
import type { RowProblem } from './backupProblem';

// A rule belongs here only if every write upholds it; otherwise the app could export a backup that
// it cannot restore. No rule reads the clock, because a clock change leaves future-dated rows.

type AnyRow = Record<string, unknown>;

const parentTablesByColumn: Record<string, TableName> = {
  planId: 'plans',
  prescriptionId: 'prescriptions',
  appealId: 'appeals',
};

/** The schema's UNIQUE constraints, besides each table's primary key. */
const uniqueColumnsByTable: Partial<Record<TableName, string[]>> = {
  letterVersions: ['appealId', 'version'],
  letterDrafts: ['appealId'],
  wizardDrafts: ['appealId'],
};

const SENT_STATUSES: AppealStatus[] = [
  'submitted',
  'under_review',
  'approved',
  'denied',
  'escalated',
];

/** As in SQL, a key that contains null equals no other key. */
const findDuplicateIndex = (rows: AnyRow[], columns: string[]): number => {
  const seenKeys = new Set<string>();
  return rows.findIndex(row => {
    const values = columns.map(column => row[column]);
    const key = values.join(':');
    const isDuplicate = seenKeys.has(key) && !values.includes(null);
    seenKeys.add(key);
    return isDuplicate;
  });
};

const findDuplicateRows = (dataset: Dataset): RowProblem[] =>
  TABLE_NAMES.flatMap(table =>
    [['id'], uniqueColumnsByTable[table]]
      .filter(columns => columns !== undefined)
      .map(columns => ({
        cause: 'duplicateRow',
        table,
        rowIndex: findDuplicateIndex(dataset[table], columns),
      })),
  );

const findOrphanRows = (dataset: Dataset): RowProblem[] =>
  Object.entries(parentTablesByColumn).flatMap(([column, parentTable]) => {
    const parentIds = new Set(dataset[parentTable].map(({ id }) => id));
    const isOrphan = (row: AnyRow) => {
      const parentId = row[column];
      return typeof parentId === 'string' && !parentIds.has(parentId);
    };
    return TABLE_NAMES.map(table => ({
      cause: 'missingParent',
      table,
      rowIndex: dataset[table].findIndex(isOrphan),
    }));
  });

const isContradictoryPrescription = ({ startDate, endDate }: Prescription): boolean =>
  endDate !== null && endDate < startDate;

const isContradictoryAppeal = (appeal: Appeal): boolean =>
  appeal.deadline !== calculateDeadline(appeal.denialDate, appeal.appealWindowDays) ||
  (SENT_STATUSES.includes(appeal.status) &&
    (appeal.submittedAt === null || appeal.submitMethod === null)) ||
  (appeal.status === 'escalated' && appeal.escalation === null);

const findContradictoryRows = ({ prescriptions, appeals }: Dataset): RowProblem[] => [
  {
    cause: 'contradictoryRow',
    table: 'prescriptions',
    rowIndex: prescriptions.findIndex(isContradictoryPrescription),
  },
  {
    cause: 'contradictoryRow',
    table: 'appeals',
    rowIndex: appeals.findIndex(isContradictoryAppeal),
  },
];

/** Returns the first duplicate, orphan or self-contradictory row of a schema-valid `dataset`. */
export const findInconsistentRow = (dataset: Dataset): RowProblem | undefined =>
  [
    ...findDuplicateRows(dataset),
    ...findOrphanRows(dataset),
    ...findContradictoryRows(dataset),
  ].find(({ rowIndex }) => rowIndex !== -1);
