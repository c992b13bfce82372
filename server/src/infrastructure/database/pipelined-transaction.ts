import type { ReservedSql } from 'postgres';
import { createPendingQuery, type Statement, type StatementResult } from './database.ts';

const BEGIN: Statement = { sql: 'begin', parameters: [] };
const COMMIT: Statement = { sql: 'commit', parameters: [] };
const ROLLBACK: Statement = { sql: 'rollback', parameters: [] };

/**
 * Sends the statements of one transaction in order, in as few round trips as possible.
 * When a statement fails, the rest of its round trip is skipped, and every caller in it receives that error.
 */
export class PipelinedTransaction {
  readonly #connection: ReservedSql;
  readonly #queuedStatements = [BEGIN];
  #nextResults: Promise<StatementResult[]> | undefined;
  #hasEnded = false;

  constructor(connection: ReservedSql) {
    this.#connection = connection;
  }

  /** The statement is sent with the next executed one, at the latest with the commit. Returns its index there. */
  queueStatement(statement: Statement): number {
    if (this.#hasEnded) throw new Error('The transaction has ended.');
    return this.#queuedStatements.push(statement) - 1;
  }

  async executeStatement(statement: Statement): Promise<StatementResult> {
    const index = this.queueStatement(statement);
    return (await this.#scheduleRoundTrip())[index] as StatementResult;
  }

  async flushStatements(): Promise<void> {
    if (this.#queuedStatements.length > 0) await this.#scheduleRoundTrip();
  }

  /** Does nothing when the transaction has ended. */
  async commit(): Promise<void> {
    if (this.#hasEnded) return;
    const pendingResult = this.executeStatement(COMMIT);
    this.#hasEnded = true;
    // PostgreSQL answers the commit of a failed transaction with ROLLBACK instead of an error.
    const { command } = await pendingResult;
    if (command !== 'COMMIT') throw new Error('A database error was caught outside a savepoint.');
  }

  /** Never rejects: a rollback fails only on a lost connection, which has the same effect. */
  async rollBack(): Promise<void> {
    this.#hasEnded = true;
    await Promise.allSettled([this.#nextResults]);
    await Promise.allSettled([createPendingQuery(this.#connection, ROLLBACK)]);
  }

  #scheduleRoundTrip(): Promise<StatementResult[]> {
    // Sending after the current synchronous code lets the queries of one Promise.all() share a round trip.
    this.#nextResults ??= Promise.resolve().then(() => this.#sendQueuedStatements());
    return this.#nextResults;
  }

  #sendQueuedStatements(): Promise<StatementResult[]> {
    const statements = this.#queuedStatements.splice(0);
    this.#nextResults = undefined;
    return this.#connection.batch(statements.map((statement) => createPendingQuery(this.#connection, statement)));
  }
}
