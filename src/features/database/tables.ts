import type * as v from 'valibot';
import { appealSchema } from '../appeals/appeal';
import { callLogSchema } from '../appeals/callLog';
import { statusChangeSchema } from '../appeals/statusChange';
import { followUpSchema } from '../deadlines/followUp';
import { letterDraftSchema, letterVersionSchema } from '../letters/letterVersion';
import { paymentSchema } from '../payments/payment';
import { planSchema } from '../plans/plan';
import { prescriptionSchema } from '../prescriptions/prescription';
import type { Settings } from '../settings/settings';
import { wizardDraftSchema } from '../wizard/wizardDraft';

/** One schema per table, whose keys are the column names. Parents precede their children. */
export const tableSchemas = {
  plans: planSchema,
  prescriptions: prescriptionSchema,
  payments: paymentSchema,
  appeals: appealSchema,
  statusChanges: statusChangeSchema,
  callLogs: callLogSchema,
  followUps: followUpSchema,
  letterVersions: letterVersionSchema,
  letterDrafts: letterDraftSchema,
  wizardDrafts: wizardDraftSchema,
};

export type TableName = keyof typeof tableSchemas;
export const TABLE_NAMES = Object.keys(tableSchemas) as TableName[];

export type Row<Table extends TableName> = v.InferOutput<(typeof tableSchemas)[Table]>;

/** Letter text stays in SQLite until a screen reads it; the store holds every other column. */
export const DEFERRED_COLUMN = 'body';
export type LoadedRow<Table extends TableName> = Omit<Row<Table>, typeof DEFERRED_COLUMN>;

/** The whole content of the database. Rows are in insertion order. */
export type Dataset = { [Table in TableName]: Row<Table>[] } & { settings: Settings };

/** The part of the dataset that the store holds. */
export type Records = { [Table in TableName]: LoadedRow<Table>[] } & { settings: Settings };

export const getColumnNames = (table: TableName): string[] =>
  Object.keys(tableSchemas[table].entries);
