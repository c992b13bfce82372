import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createContactConversationsQuery } from '../contact-activity-queries';

/** Continues an unfinished conversation, or else starts one. A web chat visitor has no address to start one with. */
export function useMessageAction({ id, phone, email }: ContactDetail): () => void {
  const navigation = useAppNavigation();
  const conversations = useQuery(createContactConversationsQuery(id)).data?.items ?? [];
  const hasAddress = phone !== null || email !== null;
  const conversation = conversations.find(({ status }) => status !== 'closed' || !hasAddress);

  return () => {
    if (conversation) navigation.push('Conversation', { conversationId: conversation.id });
    else navigation.navigate('NewConversation', { contactId: id });
  };
}
