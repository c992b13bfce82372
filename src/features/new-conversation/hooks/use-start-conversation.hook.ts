import { useState } from 'react';
import { randomUUID } from 'expo-crypto';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { type NewReply, startConversation } from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { playSuccessHaptic } from '@/infrastructure/haptics';
import type { Destination } from '../destinations';

type SendFirstMessage = (destination: Destination, message: Omit<NewReply, 'id'>) => Promise<void>;

/** Returns the function that sends the first message and opens its conversation. It rejects on a refusal. */
export function useStartConversation(contactId: string): SendFirstMessage {
  const navigation = useAppNavigation();
  // One id per destination: a retry after a lost response cannot send twice, or be taken for another recipient's.
  const [messageIds] = useState(() => new Map<string, string>());

  return async ({ key, channel, address }, message) => {
    const id = messageIds.get(key) ?? randomUUID();
    messageIds.set(key, id);
    const { conversationId } = await runMutation({
      request: startConversation({ body: { contactId, channelId: channel.id, address, message: { ...message, id } } }),
      changes: { resource: 'conversation' },
    });
    playSuccessHaptic();
    navigation.replace('Conversation', { conversationId });
  };
}
