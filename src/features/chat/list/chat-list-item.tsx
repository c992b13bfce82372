import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { CountBadge } from '@/components/display/count-badge';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ChatThread } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { ThreadRow } from './thread-row';
import { useThreadPreview } from './use-thread-preview.hook';

export const ChatListItem = memo(function ChatListItem({ thread }: { thread: ChatThread }): ReactElement {
  const { id: threadId, unreadCount, isMuted } = thread;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useFormatters().formatTimeOrDay(thread.lastMessageAt);
  const { text, label, isTyping } = useThreadPreview(thread);
  const isEmphasized = unreadCount > 0 && !isMuted;
  const messageColor = isEmphasized ? 'text' : 'textMuted';
  const accessibilityLabel = [
    getThreadTitle(thread),
    unreadCount > 0 && t('inbox.unreadCount', { count: unreadCount }),
    label ? `${label.text} ${text}` : text,
    time,
    isMuted && t('chat.muted'),
  ];

  return (
    <ThreadRow
      thread={thread}
      accessibilityLabel={accessibilityLabel.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ChatThread', { threadId })}
      trailing={
        <AppText
          variant="caption"
          weight={isEmphasized ? 'semibold' : 'medium'}
          color={isEmphasized ? 'primary' : 'textMuted'}
        >
          {time}
        </AppText>
      }
    >
      <Row>
        <AppText variant="bodySmall" color={isTyping ? 'primary' : messageColor} numberOfLines={1} isFlexible>
          {label && <AppText variant="bodySmall" weight="semibold" color={label.color}>{`${label.text} `}</AppText>}
          {text}
        </AppText>
        {isMuted && <Icon name="notifications-off-outline" size={16} />}
        <CountBadge count={unreadCount} />
      </Row>
    </ThreadRow>
  );
});
