import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { Pill } from '@/components/display/pill';
import { Column } from '@/components/layout/stack';
import { CHANNEL_ICONS } from '@/domains/conversations/channel-icons';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { removeFormattingMarks } from '@/domains/whatsapp/displayed-text';
import type { ContactTimelineEntry } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { TimelineRow } from './timeline-row';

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
  const details = [t(`inbox.channels.${channel}`), formatDay(occurredAt), assigneeName && getFirstName(assigneeName)];
  return (
    <TimelineRow
      {...CHANNEL_ICONS[channel]}
      title={collapseWhitespace(removeFormattingMarks(preview, channel)) || t('contactRecord.conversations.untitled')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column>
          <Pill tone={STATUS_TONES[status]} label={t(`inbox.status.${status}`)} />
        </Column>
      }
      onPress={() => navigation.push('Conversation', { conversationId: id })}
    />
  );
}
