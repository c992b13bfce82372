import type { Statement } from './database/database.ts';
import type { PipelinedTransaction } from './database/pipelined-transaction.ts';
import type { MemberRole } from './database/schema.generated.ts';
import type { Runtime } from './runtime.ts';

export interface MemberActor {
  type: 'member';
  id: string;
  name: string;
  role: MemberRole;
}

export type Actor = MemberActor | { type: 'contact' | 'automation'; id: string } | { type: 'system'; id: null };

export const SYSTEM_ACTOR: Actor = { type: 'system', id: null };

/** Whose data a service call works on, and who is acting. */
export interface Scope {
  companyId: string;
  actor: Actor;
  /** Set while an automation acts. Domain events and jobs inherit it, so they belong to the run's causal chain. */
  causeId?: string;
  /** Set for a bulk write. Its domain events are stored, but no subscriber or automation reacts to them. */
  isHistoryOnly?: boolean;
}

export interface MemberScope extends Scope {
  actor: MemberActor;
  userId: string;
  sessionId: string;
}

export interface PendingDomainEvent {
  id: string;
  companyId: string;
  type: string;
  entityId: string;
  actorType: Actor['type'];
  actorId: string | null;
  causeId: string | undefined;
  isHistoryOnly: boolean;
  data: unknown;
  occurredAt: Date;
}

export interface PendingJob {
  name: string;
  payload: unknown;
  runAt: Date;
  jobKey?: string;
  maxAttempts?: number;
  /** For a frequent job without other options: it reaches the queue through the outbox, up to 50 ms later. */
  isBuffered?: boolean;
}

/** What a transaction has yet to write or emit. A rollback discards all of it. */
export interface PendingEffects {
  transaction: PipelinedTransaction;
  domainEvents: PendingDomainEvent[];
  jobs: PendingJob[];
  afterCommitCallbacks: (() => void)[];
}

/** The first parameter of every service and repository function. In a write, `database` is the transaction. */
export type Context<TScope extends Scope = Scope> = Runtime & TScope & { effects: PendingEffects | null };

/** The context of a request from a signed-in member. */
export type RequestContext = Context<MemberScope>;

/** The context of the few queries that run before a company is known. */
export type UnscopedContext = Pick<Runtime, 'database' | 'clock'>;

export function createContext<TScope extends Scope>(
  runtime: Runtime,
  scope: TScope,
  overrides: Partial<Pick<Context, 'database' | 'effects'>>,
): Context<TScope> {
  // A property comes first: Node 20 creates a new hidden class for each object that adds to a leading spread.
  return { effects: null, ...runtime, ...scope, ...overrides };
}

export function createReadContext<TScope extends Scope>(runtime: Runtime, scope: TScope): Context<TScope> {
  return createContext(runtime, scope, { effects: null });
}

export function getPendingEffects(context: Context): PendingEffects {
  if (!context.effects) throw new Error('Domain events, jobs and socket events require runInTransaction().');
  return context.effects;
}

export function getActorMemberId({ actor }: Context): string | null {
  return actor.type === 'member' ? actor.id : null;
}

export function getActorMemberName({ actor }: Context): string | null {
  return actor.type === 'member' ? actor.name : null;
}

export function runAfterCommit(context: Context, callback: () => void): void {
  getPendingEffects(context).afterCommitCallbacks.push(callback);
}

/**
 * For a write whose result is not needed. It keeps its order among the transaction's queries, but shares the round
 * trip of the next one, which also receives its error.
 */
export function deferQuery(context: Context, statement: Statement): void {
  getPendingEffects(context).transaction.queueStatement(statement);
}

/** For a caller that must handle the errors of the queries deferred so far. */
export function flushDeferredQueries(context: Context): Promise<void> {
  return getPendingEffects(context).transaction.flushStatements();
}
