import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Operand } from '../database/prepared-query.ts';

/** The LIKE pattern for a normalized text that contains `term`. */
export function buildLikePattern(term: Operand<string>): RawBuilder<string> {
  // Escaping follows normalization, which can itself produce a wildcard: "％" becomes "%".
  const escapedTerm = sql`regexp_replace(normalize_search_text(${term}), '[\\\\%_]', '\\\\\\&', 'g')`;
  return sql`'%' || ${escapedTerm} || '%'`;
}

/** Whether `searchText`, a result of `normalize_search_text()` or the name of a column of them, contains `term`. */
export function buildTextMatch(searchText: string | Expression<string>, term: Operand<string>): RawBuilder<boolean> {
  const operand = typeof searchText === 'string' ? sql.ref(searchText) : searchText;
  // The subquery computes the pattern once. A prepared statement's generic plan would compute it for every row.
  return sql<boolean>`${operand} like (select ${buildLikePattern(term)})`;
}
