import { sql } from 'kysely';
import type { UnscopedContext } from '../../infrastructure/context.ts';

export async function pingDatabase(context: UnscopedContext): Promise<void> {
  await sql`select 1`.execute(context.database);
}
