import { useTranslation } from 'react-i18next';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { findCachedThread } from '@/domains/chat/chat-queries';
import { useSendFailureToast } from '@/domains/messaging/hooks/use-send-failure-toast.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';

/** Tells a member who has moved to another screen that a queued chat message was not sent. */
export function ChatFailureNotifier(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  useSendFailureToast(chatMessageOutboxKind, {
    threadRouteName: 'ChatThread',
    getMessage: ({ threadId }) => {
      const thread = findCachedThread(threadId);
      return thread
        ? t('chat.failedMessages.toast', { name: getThreadTitle(thread) })
        : t('chat.failedMessages.banner', { count: 1 });
    },
    openThread: (threadId) => navigation.navigate('ChatThread', { threadId }),
  });
  return null;
}
