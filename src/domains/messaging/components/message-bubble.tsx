import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { AttachmentFile } from '../../attachments/attachment-file';
import { AttachmentList } from '../../attachments/components/attachment-list';
import { UploadProgress } from '../../attachments/components/upload-progress';
import type { FormattedRange } from '../formatted-range';
import { useStyles } from './message-bubble.styles';
import { MessageText } from './message-text';
import { type Quote, QuotePreview } from './quote-preview';

export type DeliveryStatus = 'queued' | 'sending' | 'sent' | 'delivered' | 'read' | 'failed';

const STATUS_APPEARANCE = {
  queued: { variant: 'unsent', icon: 'time-outline' },
  sending: { variant: 'outgoing', icon: 'time-outline' },
  sent: { variant: 'outgoing', icon: 'checkmark' },
  delivered: { variant: 'outgoing', icon: 'checkmark-done' },
  read: { variant: 'outgoing', icon: 'checkmark-done-circle' },
  failed: { variant: 'failed', icon: 'alert-circle-outline' },
} as const satisfies Record<DeliveryStatus, { variant: string; icon: IconName }>;

export interface BubbleQuote extends Quote {
  onPress: () => void;
}

interface MessageBubbleProps extends PropsWithChildren {
  body: string;
  bodyRanges?: FormattedRange[];
  /** The first line inside the bubble, such as the author's name in a group. */
  heading?: ReactNode;
  quote?: BubbleQuote;
  /** Goes inside the bubble, above the text. */
  content?: ReactNode;
  attachments?: AttachmentFile[];
  /** Set for a queued message, which then shows the progress of its attachments. */
  onCancelUpload?: () => void;
  sentAt: string;
  /** Goes before the time, such as the name of the agent who replied. */
  captionPrefix?: string;
  /** Set for an outgoing message, which is drawn on the right. */
  deliveryStatus?: DeliveryStatus;
  /** Draws the bubble close to the one above it. */
  isGrouped?: boolean;
  isDeleted?: boolean;
  /** Called on a long press, and by the equivalent screen reader action. */
  onOpenMenu?: () => void;
}

/** `children` go under the bubble. */
export function MessageBubble({
  body,
  bodyRanges,
  heading,
  quote,
  content,
  attachments = [],
  onCancelUpload,
  sentAt,
  captionPrefix,
  deliveryStatus,
  isGrouped,
  isDeleted,
  onOpenMenu,
  children,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const statusVariant = deliveryStatus ? STATUS_APPEARANCE[deliveryStatus].variant : 'incoming';
  const variant = isDeleted ? 'deleted' : statusVariant;
  const isOnFill = variant === 'outgoing';
  const captionColor = isOnFill ? 'onFillMuted' : 'textMuted';
  const caption =
    deliveryStatus === 'queued'
      ? t('messaging.status.queued')
      : [captionPrefix, formatTime(sentAt)].filter(Boolean).join(' · ');

  const hasMenu = onOpenMenu !== undefined && !isDeleted;
  const menuActionProps = hasMenu && {
    accessibilityActions: [{ name: 'longpress', label: t('messaging.menu.title') }],
    onAccessibilityAction: () => onOpenMenu(),
  };

  function handleLongPress(): void {
    if (!hasMenu) return;
    playSelectionHaptic();
    onOpenMenu();
  }

  return (
    <View style={[styles.row, deliveryStatus && styles.outgoingRow, isGrouped && styles.groupedRow]}>
      <Pressable
        // An accessible container would hide its links, quote and attachments from VoiceOver.
        accessible={false}
        onLongPress={handleLongPress}
        style={({ pressed }) => [styles.bubble, styles[variant], pressed && hasMenu && styles.pressed]}
      >
        {heading}
        {quote && (
          <Touchable
            accessibilityHint={t('messaging.quote.jumpHint')}
            onPress={quote.onPress}
            onLongPress={handleLongPress}
            style={styles.quote}
          >
            <QuotePreview quote={quote} isOnFill={isOnFill} />
          </Touchable>
        )}
        {content}
        <AttachmentList files={attachments} isOnFill={isOnFill} onLongPress={handleLongPress} />
        {onCancelUpload && <UploadProgress files={attachments} isOnFill={isOnFill} onCancel={onCancelUpload} />}
        {isDeleted && (
          <Row gap="xs">
            <Icon name="ban-outline" size={15} />
            <AppText color="textMuted">{t('messaging.deleted')}</AppText>
          </Row>
        )}
        {body !== '' && (
          <MessageText
            {...menuActionProps}
            text={body}
            ranges={bodyRanges}
            isOnFill={isOnFill}
            onLongPressLink={handleLongPress}
          />
        )}
        <Row gap="xs" style={styles.caption}>
          <AppText
            {...menuActionProps}
            variant="caption"
            color={captionColor}
            numberOfLines={1}
            style={styles.captionText}
          >
            {caption}
          </AppText>
          {deliveryStatus && !isDeleted && (
            <View accessible role="img" aria-label={t(`messaging.status.${deliveryStatus}`)}>
              <Icon name={STATUS_APPEARANCE[deliveryStatus].icon} size={15} color={captionColor} />
            </View>
          )}
        </Row>
      </Pressable>
      {children}
    </View>
  );
}
