import { type IdentifierNode, PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import pg from 'pg';

// Code uses camelCase and PostgreSQL snake_case. Kysely's CamelCasePlugin does the same conversion by
// copying every query tree and every row, which costs as much as building the query.

function memoizeConversion(convertName: (name: string) => string): (name: string) => string {
  const convertedNames = new Map<string, string>();
  return (name) => {
    let convertedName = convertedNames.get(name);
    if (convertedName === undefined) {
      convertedName = convertName(name);
      convertedNames.set(name, convertedName);
    }
    return convertedName;
  };
}

const quoteAsSnakeCase = memoizeConversion((name) =>
  pg.escapeIdentifier(name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)),
);
const convertToCamelCase = memoizeConversion((name) =>
  name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

export class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override visitIdentifier({ name }: IdentifierNode): void {
    this.append(quoteAsSnakeCase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

export function buildCamelCaseRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): Record<string, unknown>[] {
  const propertyNames = fields.map(({ name }) => convertToCamelCase(name));
  // Copies of one template share a V8 shape; adding many properties one by one would make each row a hash table.
  const templateRow = Object.fromEntries(propertyNames.map((name) => [name, null]));
  return rows.map((values) => {
    const row: Record<string, unknown> = { ...templateRow };
    propertyNames.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}
