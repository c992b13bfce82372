import { sql } from 'kysely';
import type { Context, UnscopedContext } from '../../../infrastructure/context.ts';
import type { ChannelRow } from '../../channels/channels.repository.ts';

export interface MailboxCursor {
  mailboxKey: string;
  lastUid: number;
  lastReceivedAt: Date;
}

/** Renews the instance's leases, takes the free and expired ones, and returns the channels that it now holds. */
export async function acquireMailboxLeases(
  context: UnscopedContext,
  instanceId: string,
  durationSeconds: number,
): Promise<ChannelRow[]> {
  const { rows } = await sql<ChannelRow>`
    with leases as (
      insert into mailbox_leases (company_id, channel_id, instance_id, expires_at)
      select company_id, id, ${instanceId}, now() + make_interval(secs => ${durationSeconds}) from channels
      where type = 'email' and disconnected_at is null and settings ->> 'imap' is not null
      -- One lock order for all instances.
      order by id
      on conflict (channel_id) do update set instance_id = excluded.instance_id, expires_at = excluded.expires_at
      where mailbox_leases.instance_id = excluded.instance_id or mailbox_leases.expires_at < now()
      returning channel_id
    )
    select channels.* from channels join leases on leases.channel_id = channels.id
  `.execute(context.database);
  return rows;
}

export async function deleteMailboxLeases(context: UnscopedContext, instanceId: string): Promise<void> {
  await context.database.deleteFrom('mailboxLeases').where('instanceId', '=', instanceId).execute();
}

export async function findMailboxCursor(context: Context, channelId: string): Promise<MailboxCursor | undefined> {
  const row = await context.database
    .selectFrom('mailboxCursors')
    .select(['mailboxKey', 'lastUid', 'lastReceivedAt'])
    .where('companyId', '=', context.companyId)
    .where('channelId', '=', channelId)
    .executeTakeFirst();
  return row && { ...row, lastUid: Number(row.lastUid) };
}

export async function saveMailboxCursor(context: Context, channelId: string, cursor: MailboxCursor): Promise<void> {
  await context.database
    .insertInto('mailboxCursors')
    .values({ ...cursor, companyId: context.companyId, channelId })
    .onConflict((conflict) => conflict.column('channelId').doUpdateSet(cursor))
    .execute();
}
