import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/pill';
import { Column } from '@/components/layout/stack';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactTimelineEntry } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { TimelineRow } from './timeline-row';

const CHANNEL_TILES = {
  webchat: { icon: 'chatbubble', tone: 'primary' },
  email: { icon: 'mail', tone: 'violet' },
  whatsapp: { icon: 'logo-whatsapp', tone: 'success' },
} as const;

const STATUS_TONES = { open: 'success', snoozed: 'warning', closed: 'neutral' } as const;

type ContactConversationRowProps = Omit<Extract<ContactTimelineEntry, { kind: 'conversation' }>, 'kind'>;

export function ContactConversationRow({
  id,
  channel,
  status,
  assigneeName,
  preview,
  occurredAt,
}: ContactConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const details = [
    t(`contactRecord.conversations.channels.${channel}`),
    formatDay(occurredAt),
    assigneeName && getFirstName(assigneeName),
  ];
  return (
    <TimelineRow
      {...CHANNEL_TILES[channel]}
      title={preview.replace(/\s+/g, ' ') || t('contactRecord.conversations.untitled')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column>
          <Pill tone={STATUS_TONES[status]} label={t(`contactRecord.conversations.statuses.${status}`)} />
        </Column>
      }
      onPress={() => navigation.push('Conversation', { conversationId: id })}
    />
  );
}
