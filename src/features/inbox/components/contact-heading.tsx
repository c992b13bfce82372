import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { SkeletonBlock } from '@/components/states/skeleton';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useReplyStatus } from '@/domains/reply-target/use-reply-status.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { spacing } from '@/styles/tokens';
import type { DisplayedConversation } from '../hooks/use-conversation.hook';
import { useStyles } from './contact-heading.styles';

export function ContactHeadingSkeleton(): ReactElement {
  return (
    <Row gap="md">
      <SkeletonBlock width={40} height={40} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="32%" height={12} />
      </Column>
    </Row>
  );
}

export function ContactHeading({ conversation }: { conversation: DisplayedConversation }): ReactElement {
  const { contactId, contactName, contactOrg, channel, unverifiedEmail } = conversation;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const replyStatus = useReplyStatus(conversation.waitingSince);
  const channelDetail = unverifiedEmail
    ? t('inbox.unverifiedEmail', { email: unverifiedEmail })
    : t(`inbox.channels.${channel}`);

  return (
    <Touchable hitSlop={spacing.xs} onPress={() => navigation.navigate('Contact', { contactId })}>
      <Row gap="md">
        <ChannelAvatar contactId={contactId} contactName={contactName} channel={channel} size={40} />
        <Column isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {contactName}
          </AppText>
          <View style={styles.subtitle}>
            {replyStatus && (
              <Row gap="xs">
                <Icon name={replyStatus.icon} size={14} color={replyStatus.tone} />
                <AppText
                  variant="caption"
                  weight="semibold"
                  color={replyStatus.tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {replyStatus.label}
                </AppText>
              </Row>
            )}
            <AppText
              variant={replyStatus ? 'caption' : 'bodySmall'}
              color="textMuted"
              numberOfLines={1}
              isFlexible
              style={styles.detail}
            >
              {contactOrg ?? channelDetail}
            </AppText>
          </View>
        </Column>
      </Row>
    </Touchable>
  );
}
