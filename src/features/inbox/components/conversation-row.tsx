import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { Avatar } from '@/components/display/avatar';
import { CountBadge } from '@/components/display/count-badge';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import { SelectionMark } from '@/components/lists/selection-mark';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { formatMessagePreview } from '@/domains/attachments/attachment-format';
import { getDeliveryFailureTitle } from '@/domains/channels/delivery-failure-title';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useFollowUpStatus } from '@/domains/follow-ups/use-follow-up-status.hook';
import { useDraftOnFocus } from '@/domains/messaging/hooks/use-draft-on-focus.hook';
import { useReplyStatus } from '@/domains/reply-target/use-reply-status.hook';
import { useProfile } from '@/domains/session/session.store';
import { TagPills } from '@/domains/tags/components/tag-pills';
import { useTags } from '@/domains/tags/use-tags.hook';
import { getPreviewText } from '@/domains/whatsapp/displayed-text';
import type { Conversation } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { replyOutboxKind } from '../replies.service';
import { isConversationUnread } from '../triage/conversation-actions.service';
import { useStyles } from './conversation-row.styles';

const MAX_TAG_PILL_COUNT = 2;

type GestureProps = Pick<PressableProps, 'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'>;

interface ConversationRowProps extends GestureProps {
  conversation: Conversation;
  /** Set only while the list is in selection mode. */
  isSelected: boolean | undefined;
}

function AssigneeMark({ assigneeId, assigneeName }: Pick<Conversation, 'assigneeId' | 'assigneeName'>): ReactElement {
  const { t } = useTranslation();
  if (assigneeId && assigneeName) return <Avatar id={assigneeId} name={assigneeName} size={24} />;
  return (
    <AppText variant="caption" color="textMuted">
      {t('inbox.unassigned')}
    </AppText>
  );
}

export function ConversationRow({ conversation, isSelected, ...gestureProps }: ConversationRowProps): ReactElement {
  const { id, channel, contactId, contactName, contactOrg, assigneeId, assigneeName, unreadCount } = conversation;
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormatters().formatTimeOrDay(conversation.lastMessageAt);
  const isOwnMessage = conversation.lastMessageAuthorId === useProfile().member.id;
  const replyStatus = useReplyStatus(conversation.waitingSince);
  const unsentStates = useOutboxEntries(replyOutboxKind, id).map(({ state }) => state);
  const queuedLabel = !useIsOnline() && unsentStates.includes('queued') ? t('inbox.queuedReply') : null;
  const draft = collapseWhitespace(useDraftOnFocus(getReplyDraftKey(id)));
  const followUp = useFollowUpStatus(conversation);
  const tags = useTags(conversation.tagIds);

  const ticketLabel = conversation.linkedTicket && t('tickets.numbered', { number: conversation.linkedTicket.number });
  const isUnread = isConversationUnread(conversation);
  const messagePreview = formatMessagePreview(
    t,
    getPreviewText(t, conversation),
    conversation.lastMessageAttachmentKind,
  );
  // A reply has text or a file until it is deleted.
  const isDeletedReply = messagePreview === '' && conversation.lastMessageDirection === 'out';
  const previewText = isDeletedReply ? t('messaging.deleted') : messagePreview;
  const preview = isOwnMessage ? t('inbox.ownPreview', { text: previewText }) : previewText;
  // A draft never hides a customer message that the member has not read.
  const isDraftPreviewed = draft !== '' && unreadCount === 0;
  const failureLabel = unsentStates.includes('failed')
    ? t('messaging.status.failed')
    : conversation.lastMessageFailureReason && getDeliveryFailureTitle(t, conversation.lastMessageFailureReason);
  const hasStatusPill = [failureLabel, queuedLabel, replyStatus, followUp, ticketLabel].some(Boolean);
  const hasPillLine = hasStatusPill || conversation.tagIds.length > 0 || contactOrg !== null;
  const assigneeMark = <AssigneeMark assigneeId={assigneeId} assigneeName={assigneeName} />;
  const accessibilityLabel = [
    contactName,
    isUnread && (unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('triage.markedUnread')),
    failureLabel,
    queuedLabel,
    followUp?.accessibilityLabel,
    draft && `${t('triage.draft')} ${draft}`,
    preview,
    time,
    replyStatus?.label,
    ticketLabel,
    ...tags.map(({ name }) => name),
    t(`inbox.channels.${channel}`),
    assigneeName ? t('inbox.assignedTo', { name: assigneeName }) : t('inbox.unassigned'),
  ];

  return (
    <Touchable
      {...gestureProps}
      feedback="highlight"
      aria-label={accessibilityLabel.filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isSelected ? (
        <SelectionMark />
      ) : (
        <ChannelAvatar contactId={contactId} contactName={contactName} channel={channel} />
      )}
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
            {isDraftPreviewed && (
              <AppText variant="bodySmall" weight="semibold" color="danger">{`${t('triage.draft')} `}</AppText>
            )}
            {isDraftPreviewed ? draft : preview}
          </AppText>
          <CountBadge count={unreadCount} />
          {isUnread && unreadCount === 0 && <View style={styles.unreadDot} />}
          {!hasPillLine && assigneeMark}
        </Row>
        {hasPillLine && (
          <Row style={styles.footer}>
            <Row gap="xs" isFlexible style={styles.pills}>
              {failureLabel !== null && <Pill icon="alert-circle-outline" tone="danger" label={failureLabel} />}
              {queuedLabel !== null && <Pill icon="cloud-offline-outline" tone="primary" label={queuedLabel} />}
              {replyStatus && <Pill {...replyStatus} />}
              {followUp && (
                <Pill
                  icon={conversation.status === 'snoozed' ? 'moon-outline' : 'alarm-outline'}
                  tone={followUp.isDue ? 'primary' : 'neutral'}
                  label={followUp.label}
                />
              )}
              {ticketLabel !== null && <Pill icon="help-buoy-outline" tone="violet" label={ticketLabel} />}
              <TagPills tags={tags} maxCount={hasStatusPill ? 1 : MAX_TAG_PILL_COUNT} />
              {tags.length === 0 && !hasStatusPill && contactOrg !== null && <Pill label={contactOrg} />}
            </Row>
            {assigneeMark}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}
