import { sql } from 'kysely';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberDataSource } from './member-data-source.ts';

type MemberOwnedTable = { [TTable in keyof DB]: 'memberId' extends keyof DB[TTable] ? TTable : never }[keyof DB];

/** Deletes the rows of `tableName` whose `member_id` is the erased member. */
export function createOwnedRowsSource(tableName: MemberOwnedTable): MemberDataSource {
  return {
    eraseRecords: async (context, member) => {
      await sql`delete from ${sql.table(tableName)} where member_id = ${member.id}`.execute(context.database);
    },
  };
}
