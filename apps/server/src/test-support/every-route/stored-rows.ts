import { sql } from 'kysely';
import type { Connection } from '../../db/connection';

/** Looks straight into every table that holds organisations' rows, including tables added later. */
export async function inspectRows({ db }: Connection): Promise<{
  /** Each row as text. */
  dump(orgId: string): Promise<string[]>;
  /** The number of rows in each table. */
  count(orgId: string): Promise<unknown>;
}> {
  const tables = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'org_id'))
    .map(({ name }) => name);
  return {
    async dump(orgId) {
      const lines: string[] = [];
      for (const name of tables) {
        const { rows } = await sql`select * from ${sql.table(name)} where org_id = ${orgId}`.execute(db);
        lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
      }
      return lines.sort();
    },
    async count(orgId) {
      const counts = tables.map(
        (name) => `(select count(*) from ${name} where org_id = organisations.id) as ${name}`,
      );
      return (await sql`select ${sql.raw(counts.join())} from organisations where id = ${orgId}`.execute(db))
        .rows[0];
    },
  };
}
