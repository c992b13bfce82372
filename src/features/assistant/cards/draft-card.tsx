import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AssistantCard } from '@/infrastructure/api/generated';
import { appendToDraft } from '../composer-drafts';
import { CardHeading, LEADING_SIZE } from './card-heading';

export function DraftCard({ draft }: { draft: Extract<AssistantCard, { type: 'draft' }> }): ReactElement {
  const { conversationId, contactName, text } = draft;
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function insertDraft(): void {
    appendToDraft(getReplyDraftKey(conversationId), text);
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <Card>
      <Column gap="md">
        <CardHeading
          leading={<ChannelAvatar {...draft} size={LEADING_SIZE} />}
          title={contactName}
          subtitle={t('assistant.cards.draft')}
        />
        <AppText selectable>{text}</AppText>
        <Button label={t('assistant.cards.insert')} onPress={insertDraft} />
      </Column>
    </Card>
  );
}
