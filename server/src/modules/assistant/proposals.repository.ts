import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import type { Proposal, ProposedAction } from './proposals.schemas.ts';

export async function insertProposals(
  { database, companyId, actor }: RequestContext,
  messageId: string,
  actions: ProposedAction[],
): Promise<void> {
  const rows = actions.map((action, sortIndex) => ({
    id: randomUUID(),
    companyId,
    memberId: actor.id,
    messageId,
    sortIndex,
    action: JSON.stringify(action),
  }));
  await database.insertInto('assistantProposals').values(rows).execute();
}

export function findOwnProposalForUpdate(context: RequestContext, proposalId: string): Promise<Proposal | undefined> {
  return context.database
    .selectFrom('assistantProposals')
    .select(['id', 'status', sql<ProposedAction>`action`.as('action')])
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', context.actor.id)
    .where('id', '=', proposalId)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns undefined when no proposal has the id. */
export function updateProposalStatus(
  context: Context,
  proposalId: string,
  status: Proposal['status'],
): Promise<{ memberId: string } | undefined> {
  return context.database
    .updateTable('assistantProposals')
    .set({ status })
    .where('companyId', '=', context.companyId)
    .where('id', '=', proposalId)
    .returning('memberId')
    .executeTakeFirst();
}
