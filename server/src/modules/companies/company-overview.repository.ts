import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { CompanyOverview } from './companies.schemas.ts';

function countRows(tableName: keyof DB, condition = sql`true`): RawBuilder<number> {
  return sql`(select count(*)::int from ${sql.table(tableName)} where company_id = companies.id and ${condition})`;
}

function hasRow(tableName: keyof DB, condition = sql`true`): RawBuilder<boolean> {
  return sql`exists (select from ${sql.table(tableName)} where company_id = companies.id and ${condition})`;
}

export function selectCompanyOverview(context: Context): Promise<CompanyOverview> {
  return context.database
    .selectFrom('companies')
    .select([
      countRows('members', sql`status = 'active'`).as('activeMemberCount'),
      countRows('invitations', sql`accepted_at is null and expires_at > ${context.clock.now()}`).as(
        'pendingInvitationCount',
      ),
      countRows('teams').as('teamCount'),
      countRows('channels', sql`disconnected_at is null`).as('channelCount'),
      countRows('channels', sql`coalesce(inbound_fault, outbound_fault) is not null`).as('brokenChannelCount'),
      hasRow('conversations').as('hasConversation'),
      hasRow('domainEvents', sql`type = 'conversation.reply_sent' and actor_type = 'member'`).as('hasReply'),
    ])
    .where('id', '=', context.companyId)
    .executeTakeFirstOrThrow();
}
