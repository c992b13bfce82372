import { type RawBuilder, sql } from 'kysely';
import type { Operand } from './prepared-query.ts';

type ParameterType = 'date' | 'integer' | 'text[]' | 'timestamptz' | 'uuid' | 'uuid[]';

/** Hides a parameter's value from the planner. When it can see the value, it plans some queries on every execution. */
export function buildOpaqueParameter<TValue>(value: Operand<TValue>, type: ParameterType): RawBuilder<TValue> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

/** The right side of `id = any(ids)`. */
export function buildAnyId(ids: Operand<readonly string[]>): RawBuilder<string> {
  return sql`any(${buildOpaqueParameter(ids, 'uuid[]')}::uuid[])`;
}

export function buildAnyText(values: Operand<readonly string[]>): RawBuilder<string> {
  return sql`any(${buildOpaqueParameter(values, 'text[]')}::text[])`;
}
