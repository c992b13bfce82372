import { type Compilable, CompiledQuery, type Expression, type Kysely, type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Context, deferQuery, type UnscopedContext } from '../context.ts';
import { queryBuilder, type Statement } from './database.ts';
import type { DB, MemberRole } from './schema.generated.ts';

const MAX_VARIANT_COUNT = 200;

/** A query's parameter: its value, or the placeholder that stands for it. */
export type Operand<TValue> = TValue | Expression<TValue>;

/** Has a placeholder for each value of `TInput` that is not undefined. */
export type Placeholders<TInput> = { [Name in keyof TInput]: RawBuilder<Exclude<TInput[Name], undefined>> };

/** What building a query reads of a context. A `Context` is one, so prepared and other queries share their parts. */
export interface QueryContext {
  database: Kysely<DB>;
  companyId: Operand<string>;
  actor: { id: Operand<string | null> };
  clock: { now: () => Operand<Date> };
}

export interface MemberQueryContext extends QueryContext {
  actor: { id: Operand<string>; role: MemberRole };
}

type ExecutionContext = UnscopedContext & Partial<Context>;
type ParameterGetter = (context: ExecutionContext, input: Record<string, unknown>) => unknown;

type QueryFactory<TInput, TRow, TOptions extends unknown[]> = (
  context: MemberQueryContext,
  input: Placeholders<TInput>,
  ...options: TOptions
) => Compilable<TRow> | RawBuilder<TRow>;

class Placeholder {
  readonly getValue: ParameterGetter;

  constructor(getValue: ParameterGetter) {
    this.getValue = getValue;
  }
}

function createPlaceholder<TValue>(getValue: ParameterGetter): RawBuilder<TValue> {
  return sql.val(new Placeholder(getValue)).$castTo<TValue>();
}

function createPlaceholderContext(role: MemberRole): MemberQueryContext {
  return {
    database: queryBuilder,
    companyId: createPlaceholder(({ companyId }) => companyId),
    actor: { id: createPlaceholder(({ actor }) => actor?.id), role },
    clock: { now: () => createPlaceholder(({ clock }) => clock.now()) },
  };
}

/**
 * A query of a busy route, which Kysely builds and compiles once instead of on every request.
 * `buildQuery` receives placeholders for the context and the input. It runs again for each new combination of
 * input names, options and actor's role, so it may branch on those.
 */
export class PreparedQuery<TInput extends object, TRow, TOptions extends unknown[] = []> {
  readonly #buildQuery: QueryFactory<TInput, TRow, TOptions>;
  readonly #variants = new LRUCache<string, CompiledQuery>({ max: MAX_VARIANT_COUNT });

  constructor(buildQuery: QueryFactory<TInput, TRow, TOptions>) {
    this.#buildQuery = buildQuery;
  }

  async execute(context: ExecutionContext, input: TInput, ...options: TOptions): Promise<TRow[]> {
    const { sql: text, parameters } = this.#bindStatement(context, input, options);
    return (await context.database.executeQuery<TRow>(CompiledQuery.raw(text, parameters))).rows;
  }

  async executeTakeFirst(context: ExecutionContext, input: TInput, ...options: TOptions): Promise<TRow | undefined> {
    return (await this.execute(context, input, ...options))[0];
  }

  async executeTakeFirstOrThrow(context: ExecutionContext, input: TInput, ...options: TOptions): Promise<TRow> {
    const [row] = await this.execute(context, input, ...options);
    if (row === undefined) throw new Error('The query returned no row.');
    return row;
  }

  /** See `deferQuery`. */
  executeDeferred(context: Context, input: TInput, ...options: TOptions): void {
    deferQuery(context, this.#bindStatement(context, input, options));
  }

  #bindStatement(context: ExecutionContext, input: TInput, options: TOptions): Statement & { parameters: unknown[] } {
    const values = input as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const variant = this.#getVariant(names, options, context.actor?.type === 'member' ? context.actor.role : 'member');
    const parameters = variant.parameters.map((parameter) =>
      parameter instanceof Placeholder ? parameter.getValue(context, values) : parameter,
    );
    return { sql: variant.sql, parameters };
  }

  #getVariant(names: string[], options: TOptions, role: MemberRole): CompiledQuery {
    const key = `${role} ${names.join()} ${JSON.stringify(options)}`;
    const cachedVariant = this.#variants.get(key);
    if (cachedVariant) return cachedVariant;

    const entries = names.map((name) => [name, createPlaceholder((_context, values) => values[name])]);
    const input = Object.fromEntries(entries) as Placeholders<TInput>;
    const variant = this.#buildQuery(createPlaceholderContext(role), input, ...options).compile(queryBuilder);
    this.#variants.set(key, variant);
    return variant;
  }
}
