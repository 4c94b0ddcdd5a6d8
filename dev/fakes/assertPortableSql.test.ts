import { assertPortableSql } from './assertPortableSql';

it.each([
  'INSERT INTO notes (id) VALUES (1) ON CONFLICT (id) DO NOTHING',
  'DELETE FROM notes RETURNING id',
  'SELECT sum(id) OVER (ORDER BY id) FROM notes',
  "SELECT json_extract(body, '$.name') FROM notes",
  "SELECT body ->> 'name' FROM notes",
  "SELECT name FROM pragma_table_info('notes')",
  'SELECT iif(id, 1, 0) FROM notes',
  'ALTER TABLE notes DROP COLUMN body',
  'ALTER TABLE notes RENAME COLUMN body TO content',
  'CREATE TABLE labels (id INTEGER) STRICT',
  'CREATE TABLE labels (id INTEGER, nextId INTEGER GENERATED ALWAYS AS (id + 1))',
  "SELECT id FROM notes WHERE (id, body) = (1, 'text')",
  'UPDATE notes SET id = TRUE',
  'SELECT id FROM notes ORDER BY id NULLS LAST',
  'SELECT 1 FROM notes RIGHT JOIN notes AS other',
  'SELECT name FROM sqlite_schema',
  '-- comment\nDELETE FROM notes',
  'WITH ids AS (SELECT 1) DELETE FROM notes',
  'SAVEPOINT restore',
  'DELETE FROM notes; VACUUM',
])('throws for %j', sql => {
  expect(() => assertPortableSql({ sql })).toThrow(SyntaxError);
});

it.each([
  'INSERT OR REPLACE INTO notes (id, body) VALUES (?, ?), (?, ?)',
  'UPDATE notes SET body = ? WHERE id IN (?, ?)',
  'ALTER TABLE notes ADD COLUMN title TEXT',
  'ALTER TABLE notes RENAME TO oldNotes',
])('accepts %j', sql => {
  expect(() => assertPortableSql({ sql })).not.toThrow();
});

it('throws for 1,000 parameters', () => {
  const parameters = Array(1000).fill(0);
  expect(() => assertPortableSql({ sql: 'SELECT 1', parameters })).toThrow(RangeError);
});
