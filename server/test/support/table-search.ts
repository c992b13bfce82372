import { sql } from 'kysely';
import { server } from './test-server.ts';

/** Searches every row of every table, the job queue included, for the terms as text or as bytes. */
export async function listTablesContaining(terms) {
  const { database } = server.runtime;
  const pattern = terms.flatMap((term) => [term, Buffer.from(term).toString('hex')]).join('|');
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')
  `.execute(database);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const query = sql`select 1 from ${sql.id(schemaname, tablename)} candidate where candidate::text ~* ${pattern}`;
    if ((await query.execute(database)).rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}
