import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import type { ChannelRow } from './channels.repository.ts';

export interface Delivery {
  channel: ChannelRow;
  conversation: ConversationRow;
  message: CustomerMessage;
  /** Counts from 1, and continues across the agent's retries. */
  attemptNumber: number;
}

/** Talks to one kind of outside service. `channel-errors.ts` has the errors that its calls throw. */
export interface ChannelClient {
  /** Runs outside a transaction, and resolves when the service accepts the settings and credentials. */
  testConnection: (context: Context, channel: ChannelRow) => Promise<void>;
  /** Runs in the transaction that stored the reply. An ApiError refuses the reply and rolls it back. */
  validateReply?: (context: Context, conversation: ConversationRow, message: CustomerMessage) => Promise<void>;
  /** Runs outside a transaction, and returns the service's id for the message. */
  sendMessage: (context: Context, delivery: Delivery) => Promise<{ externalId: string }>;
}

/** Web chat has no client: its replies are delivered by this server's own sockets. */
export type ChannelClients = Partial<Record<ChannelType, ChannelClient>>;

declare module '../../infrastructure/runtime.ts' {
  interface Dependencies {
    channelClients: ChannelClients;
  }
}
