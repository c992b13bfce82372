import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { DisplayedConversation } from '../hooks/use-conversation.hook';

export function ContactHeading({ conversation }: { conversation: DisplayedConversation }): ReactElement {
  const { contactId, contactName, contactOrg, channel, unverifiedEmail } = conversation;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const channelDetail = unverifiedEmail
    ? t('inbox.unverifiedEmail', { email: unverifiedEmail })
    : t(`inbox.channels.${channel}`);

  return (
    <Touchable onPress={() => navigation.navigate('Contact', { contactId })}>
      <Row gap="md">
        <ChannelAvatar contactId={contactId} contactName={contactName} channel={channel} size={40} />
        <Column isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {contactName}
          </AppText>
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
            {contactOrg ?? channelDetail}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}
