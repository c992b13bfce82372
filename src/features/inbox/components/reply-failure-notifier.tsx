import { useTranslation } from 'react-i18next';
import { createConversationQuery } from '@/domains/conversations/conversation-queries';
import { useSendFailureToast } from '@/domains/messaging/hooks/use-send-failure-toast.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { findListedConversation } from '../conversations.service';
import { replyOutboxKind } from '../replies.service';
import { hasReplyConflict } from '../reply-conflict.service';

function findContactName(conversationId: string): string | undefined {
  const cachedConversation = getQueryController(createConversationQuery(conversationId)).getData();
  return (cachedConversation ?? findListedConversation(conversationId))?.contactName;
}

/** Tells an agent who has moved to another screen that a queued reply was not sent. */
export function ReplyFailureNotifier(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  useSendFailureToast(replyOutboxKind, {
    threadRouteName: 'Conversation',
    getMessage: (entry) => {
      const name = findContactName(entry.threadId) ?? t('messaging.failureNotice.unknownContact');
      return t(`messaging.failureNotice.${hasReplyConflict(entry) ? 'conflict' : 'failure'}`, { name });
    },
    openThread: (conversationId) => navigation.navigate('Conversation', { conversationId }),
  });
  return null;
}
