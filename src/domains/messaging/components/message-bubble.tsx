import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './message-bubble.styles';

export type DeliveryStatus = 'queued' | 'sending' | 'sent' | 'delivered' | 'read' | 'failed';

const STATUS_APPEARANCE = {
  queued: { variant: 'unsent', icon: 'time-outline' },
  sending: { variant: 'outgoing', icon: 'time-outline' },
  sent: { variant: 'outgoing', icon: 'checkmark' },
  delivered: { variant: 'outgoing', icon: 'checkmark-done' },
  read: { variant: 'outgoing', icon: 'checkmark-done-circle' },
  failed: { variant: 'failed', icon: 'alert-circle-outline' },
} as const satisfies Record<DeliveryStatus, { variant: string; icon: IconName }>;

interface MessageBubbleProps extends PropsWithChildren {
  body: string;
  sentAt: string;
  authorName?: string;
  /** Set for an outgoing message, which is drawn on the right. */
  deliveryStatus?: DeliveryStatus;
  /** Draws the bubble close to the one above it. */
  isGrouped?: boolean;
}

/** `children` go under the bubble. */
export function MessageBubble({
  body,
  sentAt,
  authorName,
  deliveryStatus,
  isGrouped,
  children,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const variant = deliveryStatus ? STATUS_APPEARANCE[deliveryStatus].variant : 'incoming';
  const captionColor = variant === 'outgoing' ? 'onFillMuted' : 'textMuted';
  const caption =
    deliveryStatus === 'queued'
      ? t('messaging.status.queued')
      : [authorName, formatTime(sentAt)].filter(Boolean).join(' · ');

  return (
    <View style={[styles.row, deliveryStatus && styles.outgoingRow, isGrouped && styles.groupedRow]}>
      <View style={[styles.bubble, styles[variant]]}>
        <AppText color={variant === 'outgoing' ? 'onFill' : 'text'} style={styles.body}>
          {body}
        </AppText>
        <Row gap="xs" style={styles.caption}>
          <AppText variant="caption" color={captionColor} numberOfLines={1} style={styles.captionText}>
            {caption}
          </AppText>
          {deliveryStatus && (
            <View accessible role="img" aria-label={t(`messaging.status.${deliveryStatus}`)}>
              <Icon name={STATUS_APPEARANCE[deliveryStatus].icon} size={15} color={captionColor} />
            </View>
          )}
        </Row>
      </View>
      {children}
    </View>
  );
}
