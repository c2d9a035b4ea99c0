import type { z } from 'zod';
import type { Sql } from './Database';

/** The owner of values that belong to the phone and to no account. */
export const THIS_DEVICE = '';

/**
 * A named value that stays on this phone. `read` gives undefined until one of the right shape is
 * written.
 */
export function localValue<Value>(name: string, schema: z.ZodType<Value>) {
  return {
    async read(sql: Sql, owner: string): Promise<Value | undefined> {
      const [row] = await sql.all<{ value: string }>(
        'SELECT value FROM local_values WHERE account_id = ? AND name = ?',
        owner,
        name,
      );
      return row && schema.safeParse(JSON.parse(row.value)).data;
    },
    async write(sql: Sql, owner: string, value: Value): Promise<void> {
      await sql.run(
        'INSERT OR REPLACE INTO local_values VALUES (?, ?, ?)',
        owner,
        name,
        JSON.stringify(value),
      );
    },
    async remove(sql: Sql, owner: string): Promise<void> {
      await sql.run('DELETE FROM local_values WHERE account_id = ? AND name = ?', owner, name);
    },
  };
}
