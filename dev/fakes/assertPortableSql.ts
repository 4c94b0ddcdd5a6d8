import type { SqlStatement } from '../../src/shared/services/database';

const MAX_PARAMETER_COUNT = 999;

const unsupportedPatterns = {
  // Absent from SQLite 3.9, the version in Android API 24.
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'a window function or FILTER': /\)\s*(OVER|FILTER)\b/i,
  'a newer function': /\b(jsonb?(_\w+)?|pragma_\w+|iif|format|concat|string_agg|unixepoch)\s*\(/i,
  'a JSON operator': /->/,
  'RENAME or DROP COLUMN': /\bALTER\s+TABLE\s+\S+\s+(DROP|RENAME\s+(?!\s*TO\b))/i,
  STRICT: /\)\s*STRICT\b/i,
  'a generated column': /\bGENERATED\s+ALWAYS\b/i,
  'a row value': /(\b(WHERE|AND|OR|SET)\s*)\(\s*[\w"]+\s*,/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'RIGHT or FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  sqlite_schema: /\bsqlite_schema\b/i,
  // The Android module dispatches on the first word and runs only the first statement.
  'a leading comment or WITH': /^\s*(--|\/\*|WITH\b)/i,
  'a savepoint': /^\s*(SAVEPOINT|RELEASE|ROLLBACK\s+TO)\b/i,
  'a second statement': /^(?!\s*CREATE\s+TRIGGER)[^;]*;\s*\S/i,
};

/** Throws for SQL that the newer SQLite in sql.js accepts but a supported phone does not. */
export const assertPortableSql = ({ sql, parameters = [] }: SqlStatement): void => {
  for (const [featureName, pattern] of Object.entries(unsupportedPatterns)) {
    if (pattern.test(sql)) {
      throw new SyntaxError(`sql must not use ${featureName}, received ${sql}`);
    }
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new RangeError(
      `parameters.length must be at most ${MAX_PARAMETER_COUNT}, received ${parameters.length}`,
    );
  }
};
