import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Column } from '@/components/layout/stack';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { ContentRow } from '@/domains/channels/components/content-row';
import { getFirstName } from '@/domains/members/first-name';
import type { Conversation } from '@/infrastructure/api/generated';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import type { TemplateReply } from '../hooks/use-template-form.hook';
import { isTemplateRequiredAt } from '../reply-window';
import { useStyles } from './reply-window-gate.styles';
import { TemplateSheet } from './template-sheet';

interface ReplyWindowGateProps extends PropsWithChildren {
  conversation: Conversation;
  onSendTemplate: (reply: TemplateReply) => Promise<void>;
}

/** Shows `children`, the composer, unless WhatsApp would deliver only a template. The draft is kept meanwhile. */
export function ReplyWindowGate({ conversation, onSendTemplate, children }: ReplyWindowGateProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet, controlProps } = useSheet();
  const currentTime = useCurrentTime();
  if (!isTemplateRequiredAt(conversation, currentTime)) return children;

  const name = getFirstName(conversation.contactName);
  return (
    <Column gap="sm" style={styles.bar}>
      <ContentRow
        icon="time"
        tone="warning"
        title={conversation.replyWindowEndsAt ? t('whatsapp.window.ended') : t('whatsapp.window.notOpened')}
        subtitle={t('whatsapp.window.templateRequired', { name })}
      />
      <Button icon="reader-outline" label={t('whatsapp.templates.choose')} onPress={openSheet} />
      <TemplateSheet {...controlProps} channelId={conversation.channelId} onSubmit={onSendTemplate} />
    </Column>
  );
}
