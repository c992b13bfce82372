import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { Spinner } from '@/components/states/spinner';
import { copyText } from '@/domains/messaging/clipboard.service';
import { MessageBubble } from '@/domains/messaging/components/message-bubble';
import type { AssistantMessage } from '@/infrastructure/api/generated';
import { DraftCard } from '../cards/draft-card';
import { ProposalCard } from '../cards/proposal-card';
import { RecordRow } from '../cards/record-row';
import { useStyles } from './assistant-bubble.styles';

interface AssistantBubbleProps {
  message: AssistantMessage;
  /** For a question that awaits its answer. */
  isPending: boolean;
}

export function AssistantBubble({ message, isPending }: AssistantBubbleProps): ReactElement {
  const { role, text, cards, proposals } = message;
  const { t } = useTranslation();
  const styles = useStyles();
  const records = cards.filter((card) => card.type !== 'draft');
  const drafts = cards.filter((card) => card.type === 'draft');
  const questionStatus = isPending ? 'sending' : 'sent';

  return (
    <>
      {text !== '' && (
        <MessageBubble
          body={text}
          sentAt={message.createdAt}
          captionPrefix={message.isDictated ? t('assistant.voice.dictated') : undefined}
          deliveryStatus={role === 'user' ? questionStatus : undefined}
          onOpenMenu={() => void copyText(text)}
        />
      )}
      {cards.length + proposals.length > 0 && (
        <Column gap="sm" style={styles.cards}>
          {records.length > 0 && (
            <Card hasDividers>
              {records.map((record, index) => (
                <RecordRow key={index} record={record} />
              ))}
            </Card>
          )}
          {drafts.map((draft, index) => (
            <DraftCard key={index} draft={draft} />
          ))}
          {proposals.map((proposal) => (
            <ProposalCard key={proposal.id} proposal={proposal} />
          ))}
        </Column>
      )}
      {isPending && (
        <Row style={styles.progress}>
          <Spinner color="violet" />
          <AppText color="textMuted">{t('assistant.thinking')}</AppText>
        </Row>
      )}
    </>
  );
}
