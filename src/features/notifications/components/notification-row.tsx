import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { CountBadge } from '@/components/display/count-badge';
import { IconTile } from '@/components/display/icon-tile';
import { Column, Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { MemberNotification } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { getNotificationTexts } from '../notification-content';
import { openNotification } from '../notification-navigation';
import { NOTIFICATION_DEFINITIONS } from '../notification-types';
import { useStyles } from './notification-row.styles';

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: MemberNotification;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { type, preview, eventCount, createdAt, readAt } = notification;
  const time = useFormatters().formatTimeOrDay(createdAt);
  const { icon, tone, getTarget } = NOTIFICATION_DEFINITIONS[type];
  const { title, summary } = getNotificationTexts(notification);
  // Without a target screen, the row is the only view of the text.
  const maxPreviewLineCount = getTarget ? 2 : undefined;
  const isUnread = readAt === null;
  const titleLabel = isUnread ? t('common.withUnreadCount', { label: title, count: eventCount }) : title;

  return (
    <Touchable
      feedback="highlight"
      aria-label={[titleLabel, summary, preview, time].filter(Boolean).join(', ')}
      onPress={() => openNotification(navigation, notification)}
    >
      <Row gap="md" align="flex-start" style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible style={styles.content}>
          <Row>
            <AppText weight={isUnread ? 'semibold' : 'medium'} numberOfLines={1} isFlexible>
              {title}
            </AppText>
            <AppText variant="caption" color={isUnread ? 'primary' : 'textMuted'}>
              {time}
            </AppText>
          </Row>
          <Row>
            <AppText variant="bodySmall" color={isUnread ? 'text' : 'textMuted'} isFlexible>
              {summary}
            </AppText>
            {isUnread && (eventCount > 1 ? <CountBadge count={eventCount} /> : <View style={styles.unreadDot} />)}
          </Row>
          {Boolean(preview) && (
            <AppText variant="bodySmall" color="textMuted" numberOfLines={maxPreviewLineCount}>
              {collapseWhitespace(preview ?? '')}
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
});
