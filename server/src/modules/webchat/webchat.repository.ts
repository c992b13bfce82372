import type { Insertable } from 'kysely';
import type { Context, UnscopedContext } from '../../infrastructure/context.ts';
import { createBatchedLookup } from '../../infrastructure/database/batched-lookup.ts';
import { buildAnyText } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { WebchatSessions } from '../../infrastructure/database/schema.generated.ts';

export interface Visitor {
  id: string;
  companyId: string;
  channelId: string;
  name: string;
  email: string | null;
  channelSettings: unknown;
}

export function findWidgetChannel(
  context: UnscopedContext,
  widgetKey: string,
): Promise<{ companyId: string; companyName: string; settings: unknown } | undefined> {
  return context.database
    .selectFrom('channels')
    .innerJoin('companies', 'companies.id', 'channels.companyId')
    .select(['channels.companyId', 'companies.name as companyName', 'channels.settings'])
    .where('channels.disconnectedAt', 'is', null)
    .where('channels.widgetKey', '=', widgetKey)
    .executeTakeFirst();
}

export async function insertWebchatSession(
  context: UnscopedContext,
  values: Omit<Insertable<WebchatSessions>, 'createdAt'>,
): Promise<void> {
  await context.database
    .insertInto('webchatSessions')
    .values({ ...values, createdAt: context.clock.now() })
    .execute();
}

const visitorsQuery = new PreparedQuery((context, { tokenHashes }: Placeholders<{ tokenHashes: readonly string[] }>) =>
  context.database
    .selectFrom('webchatSessions as session')
    .innerJoin('channels', 'channels.id', 'session.channelId')
    .select(['session.id', 'session.companyId', 'session.channelId', 'session.name', 'session.email'])
    .select(['session.tokenHash', 'channels.settings as channelSettings'])
    .where('channels.disconnectedAt', 'is', null)
    .where('tokenHash', '=', buildAnyText(tokenHashes)),
);

export const findVisitorByToken = createBatchedLookup(
  (context, tokenHashes) => visitorsQuery.execute(context, { tokenHashes }),
  ({ tokenHash }) => tokenHash,
);

/** Looks up by identity, never by contact, so that merging contacts reveals no other conversation. */
export async function findVisitorConversationId(context: Context, visitorId: string): Promise<string | undefined> {
  const conversation = await context.database
    .selectFrom('contactIdentities')
    .innerJoin('conversations', 'conversations.identityId', 'contactIdentities.id')
    .select('conversations.id')
    .where('contactIdentities.companyId', '=', context.companyId)
    .where('contactIdentities.channel', '=', 'webchat')
    .where('contactIdentities.externalId', '=', visitorId)
    .executeTakeFirst();
  return conversation?.id;
}
