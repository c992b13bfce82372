import { type Context, type MemberScope, type RequestContext, SYSTEM_ACTOR } from '../../src/infrastructure/context.ts';
import { runInTransaction } from '../../src/infrastructure/database/transaction.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import type { ChannelRow } from '../../src/modules/channels/channels.repository.ts';
import type { Company } from '../../src/modules/companies/companies.schemas.ts';
import type { Member } from '../../src/modules/members/members.schemas.ts';
import type { Team } from '../../src/modules/teams/teams.schemas.ts';
import type { MemberKey, TeamName } from './members.data.ts';

export type SeedMember = Member & { userId: string };

export interface Seed {
  runtime: Runtime;
  company: Company;
  members: Record<MemberKey, SeedMember>;
  teams: Record<TeamName, Team>;
  webchatChannel: ChannelRow;
  /** A second company, whose admin is also an agent of the first. */
  secondCompany: { admin: SeedMember; webchatChannel: ChannelRow };
  emailWithoutCompany: string;
  /** Each customer's latest conversation, by contact name. The steps that create conversations fill it. */
  conversationIds: Map<string, string>;
}

export function freezeClock(runtime: Runtime, time: Date): Runtime {
  return { ...runtime, clock: { now: () => time } };
}

export function createMemberScope({ id, name, role, companyId, userId }: SeedMember): MemberScope {
  return { companyId, userId, sessionId: id, actor: { type: 'member', id, name, role } };
}

/** Calls services as if `member` had done so at `time`. */
export function runAsMemberAt<TResult>(
  { runtime }: Seed,
  member: SeedMember,
  time: Date,
  operation: (context: RequestContext) => Promise<TResult>,
): Promise<TResult> {
  return runInTransaction(freezeClock(runtime, time), createMemberScope(member), operation);
}

export function runAsSystemAt<TResult>(
  { runtime }: Pick<Seed, 'runtime'>,
  companyId: string,
  time: Date,
  operation: (context: Context) => Promise<TResult>,
): Promise<TResult> {
  return runInTransaction(freezeClock(runtime, time), { companyId, actor: SYSTEM_ACTOR }, operation);
}
