import type { ChannelType } from '../../src/infrastructure/database/schema.generated.ts';
import { requireRecord } from '../../src/infrastructure/http/api-error.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import type { ChannelRow } from '../../src/modules/channels/channels.repository.ts';
import logins from '../logins.json' with { type: 'json' };

/** Returns the sample company's first channel of `type`. */
export async function getSampleChannel({ database }: Runtime, type: ChannelType): Promise<ChannelRow> {
  const channel = await database
    .selectFrom('channels')
    .innerJoin('members', 'members.companyId', 'channels.companyId')
    .selectAll('channels')
    .where('members.email', '=', String(logins[0]?.email))
    .where('channels.type', '=', type)
    .orderBy('channels.createdAt')
    .executeTakeFirst();
  return requireRecord(channel, `Sample ${type} channel`);
}
