import { sql } from 'kysely';
import { server } from './test-server.ts';

/** Searches every row of every table, the job queue included, for the terms as text or as bytes. */
export async function listTablesContaining(terms) {
  const { database } = server.runtime;
  const pattern = terms.flatMap((term) => [term, Buffer.from(term).toString('hex')]).join('|');
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')
  `.execute(database);

  const searches = tables.map(
    ({ schemaname, tablename }) => sql`
      select ${sql.lit(tablename)} as name
      where exists (select from ${sql.id(schemaname, tablename)} candidate where candidate::text ~* ${pattern})`,
  );
  const { rows } = await sql`${sql.join(searches, sql` union all `)}`.execute(database);
  return rows.map(({ name }) => name);
}
