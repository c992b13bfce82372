import { type RawBuilder, sql } from 'kysely';
import type { Operand } from './prepared-query.ts';

/** The right side of `id = any(ids)`. The subquery hides the array's length, for which PostgreSQL would replan. */
export function buildAnyId(ids: Operand<readonly string[]>): RawBuilder<string> {
  return sql`any((select ${ids}::uuid[])::uuid[])`;
}
