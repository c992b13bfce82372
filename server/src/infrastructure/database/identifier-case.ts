import { type IdentifierNode, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';

const quotedNames = new Map<string, string>();

function quoteAsSnakeCase(name: string): string {
  let quotedName = quotedNames.get(name);
  if (quotedName === undefined) {
    quotedName = pg.escapeIdentifier(name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
    quotedNames.set(name, quotedName);
  }
  return quotedName;
}

/**
 * Code uses camelCase and PostgreSQL snake_case. Kysely's CamelCasePlugin does the same conversion by copying every
 * query tree and every row, which costs as much as building the query.
 */
export class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override visitIdentifier({ name }: IdentifierNode): void {
    this.append(quoteAsSnakeCase(name));
  }
}
