import type { Sql } from 'postgres';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createPendingQuery } from '../database/database.ts';
import { hashSecretToken } from '../secret-token.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

interface CounterQuery {
  text: string;
  values: unknown[];
}

/** Counts in PostgreSQL, outside the request's transaction, so that limits hold across instances and rollbacks. */
export class RateLimiter {
  readonly #pool: Sql;
  readonly #counters = new Map<string, RateLimiterPostgres>();

  constructor(pool: Sql) {
    this.#pool = pool;
  }

  /** Counts attempts for `key`, and throws `rate_limited` when they exceed the limit. */
  async consumeAttempt(limit: RateLimit, key: string, attemptCount = 1): Promise<void> {
    try {
      // Hashing bounds the key's length and keeps email addresses out of the table.
      await this.#getCounter(limit).consume(hashSecretToken(key), attemptCount);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError('rate_limited', `Limit of ${limit.maxCount} per ${limit.windowSeconds} seconds exceeded.`, {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      });
    }
  }

  async resetAttempts(limit: RateLimit, key: string): Promise<void> {
    await this.#getCounter(limit).delete(hashSecretToken(key));
  }

  /** The library expects the `query` method of node-postgres. */
  async #executeQuery({ text, values }: CounterQuery): Promise<{ rows: unknown[]; rowCount: number }> {
    const rows = await createPendingQuery(this.#pool, { sql: text, parameters: values });
    return { rows, rowCount: rows.count };
  }

  #getCounter({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    const counter =
      this.#counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: { query: (query: CounterQuery) => this.#executeQuery(query) },
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        // The retention module deletes expired rows, in batches.
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
    this.#counters.set(name, counter);
    return counter;
  }
}
