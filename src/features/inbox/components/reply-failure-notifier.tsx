import { use, useEffect, useEffectEvent } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/overlays/toast.store';
import { createConversationQuery } from '@/domains/conversations/conversation-queries';
import type { StackParams } from '@/domains/routes/route-params';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { playFailureHaptic } from '@/infrastructure/haptics';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { subscribeToOutboxFailures } from '@/infrastructure/outbox/outbox-failures';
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
  const navigationContainer = use(NavigationContainerRefContext);

  const reportFailure = useEffectEvent((entry: OutboxEntry) => {
    const conversationId = entry.threadId;
    const route = navigationContainer?.getCurrentRoute();
    const isOnScreen =
      route?.name === 'Conversation' && (route.params as StackParams['Conversation']).conversationId === conversationId;
    if (isOnScreen) return playFailureHaptic();

    const name = findContactName(conversationId) ?? t('messaging.failureNotice.unknownContact');
    showToast({
      message: t(`messaging.failureNotice.${hasReplyConflict(entry) ? 'conflict' : 'failure'}`, { name }),
      isError: true,
      action: {
        label: t('messaging.conflict.review'),
        onPress: () => navigation.navigate('Conversation', { conversationId }),
      },
    });
  });

  useEffect(() => subscribeToOutboxFailures(replyOutboxKind, (entry) => reportFailure(entry)), []);
  return null;
}
