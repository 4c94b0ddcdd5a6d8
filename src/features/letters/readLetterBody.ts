import type { Database } from '../../shared/services/database';

/** Bodies are not in the store. Rejects if `table` has no row with this `id`. */
export const readLetterBody = async (
  database: Database,
  table: 'letterVersions' | 'letterDrafts',
  id: string,
): Promise<string> => {
  const [row] = await database.query(`SELECT body FROM ${table} WHERE id = ?`, [id]);
  if (!row) {
    throw new Error(`${table} has no row with id ${id}`);
  }
  return String(row.body);
};
