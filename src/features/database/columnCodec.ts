import type * as v from 'valibot';
import type { SqlValue } from '../../shared/services/database';

/** Booleans are stored as 0 or 1, and objects as JSON text. */
export const encodeColumn = (value: unknown): SqlValue => {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
};

type ColumnSchema = v.GenericSchema & { wrapped?: v.GenericSchema };
type ColumnDecoder = (value: SqlValue) => unknown;

const decodeBoolean: ColumnDecoder = value => value === 1;
const decodeJson: ColumnDecoder = value => (value === null ? null : JSON.parse(String(value)));

const decodersBySchemaType: Record<string, ColumnDecoder> = {
  boolean: decodeBoolean,
  object: decodeJson,
  record: decodeJson,
};

/** Returns the inverse of `encodeColumn`, or undefined if SQLite stores the value unchanged. */
export const getColumnDecoder = (schema: ColumnSchema): ColumnDecoder | undefined =>
  decodersBySchemaType[(schema.wrapped ?? schema).type];
