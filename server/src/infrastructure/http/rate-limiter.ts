import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecretToken } from '../secret-token.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, outside the request's transaction, so that limits hold across instances and rollbacks. */
export class RateLimiter {
  readonly #pool: pg.Pool;
  readonly #counters = new Map<string, RateLimiterPostgres>();

  constructor(pool: pg.Pool) {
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

  #getCounter({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    const counter =
      this.#counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.#pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
    this.#counters.set(name, counter);
    return counter;
  }
}
