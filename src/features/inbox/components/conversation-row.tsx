import { memo, type ReactElement } from 'react';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { CountBadge } from '@/components/display/count-badge';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { Conversation } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { replyOutboxKind } from '../replies.service';
import { useStyles } from './conversation-row.styles';

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { id, channel, contactId, contactName, assigneeId, assigneeName, followUpAt, unreadCount } = conversation;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const time = useFormatters().formatTimeOrDay(conversation.lastMessageAt);
  const isOwnMessage = conversation.lastMessageAuthorId === useProfile().member.id;
  const hasFailedReply = useOutboxEntries(replyOutboxKind, id).some(({ state }) => state === 'failed');

  const isUnread = unreadCount > 0;
  const isFollowUpDue = followUpAt !== null && !isFuture(followUpAt) && conversation.status !== 'closed';
  const preview = isOwnMessage
    ? t('inbox.ownPreview', { text: conversation.lastMessagePreview })
    : conversation.lastMessagePreview;
  const accessibilityLabel = [
    contactName,
    isUnread && t('inbox.unreadCount', { count: unreadCount }),
    hasFailedReply && t('messaging.status.failed'),
    isFollowUpDue && t('inbox.filters.follow_up_due'),
    preview,
    time,
    t(`inbox.channels.${channel}`),
    assigneeName ? t('inbox.assignedTo', { name: assigneeName }) : t('inbox.unassigned'),
  ];

  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <ChannelAvatar contactId={contactId} contactName={contactName} channel={channel} />
      <Column isFlexible style={styles.content}>
        <Row>
          <AppText variant="heading" numberOfLines={1} isFlexible>
            {contactName}
          </AppText>
          <AppText
            variant="caption"
            weight={isUnread ? 'semibold' : 'medium'}
            color={isUnread ? 'primary' : 'textMuted'}
          >
            {time}
          </AppText>
        </Row>
        <Row>
          <AppText variant="bodySmall" color={isUnread ? 'text' : 'textMuted'} numberOfLines={1} isFlexible>
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
        <Row style={styles.footer}>
          <Row gap="xs" isFlexible>
            {hasFailedReply && <Pill icon="alert-circle-outline" tone="danger" label={t('messaging.status.failed')} />}
            {isFollowUpDue && <Pill icon="alarm-outline" tone="primary" label={t('inbox.filters.follow_up_due')} />}
            {conversation.contactOrg !== null && <Pill label={conversation.contactOrg} />}
          </Row>
          {assigneeId && assigneeName ? (
            <Avatar id={assigneeId} name={assigneeName} size={24} />
          ) : (
            <AppText variant="caption" color="textMuted">
              {t('inbox.unassigned')}
            </AppText>
          )}
        </Row>
      </Column>
    </Touchable>
  );
});
