import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { showErrorToast } from '@/components/overlays/toast.store';
import { getDirectThread } from '@/domains/chat/chat-targets';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AssistantProposal } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { formatDueTime, formatTimeRange } from './card-format';
import { type CardHeadingProps, LEADING_SIZE } from './card-heading';

interface ProposalView extends CardHeadingProps {
  /** Everything else that a confirmation would write, in full. */
  body?: string;
  /** Opens what a confirmation created. */
  openRecord: () => void;
  openEditor?: () => void;
}

export function useProposalView({ id, action }: AssistantProposal): ProposalView {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();

  async function openChat(colleagueId: string): Promise<void> {
    navigation.navigate('ChatThread', { threadId: (await getDirectThread(colleagueId)).id });
  }

  switch (action.type) {
    case 'event': {
      const { title, start, end, location, attendees } = action;
      const names = attendees.map(({ name }) => name).join(', ');
      const draft = { id, title, start, end, location, attendeeIds: attendees.map((attendee) => attendee.id) };
      return {
        leading: <IconTile icon="calendar" tone="danger" size={LEADING_SIZE} />,
        title,
        subtitle: formatTimeRange(action, formatters),
        body: [location, names && t('assistant.proposals.attendees', { names })].filter(Boolean).join('\n'),
        openRecord: () => navigation.navigate('Event', { eventId: id }),
        openEditor: () => navigation.navigate('EventDraft', { draft }),
      };
    }
    case 'ticket':
      return {
        leading: <IconTile icon="help-buoy" tone="warning" size={LEADING_SIZE} />,
        title: action.title,
        subtitle: `${action.category.name} · ${t(`tickets.priorities.${action.priority}`)}`,
        body: action.description,
        openRecord: () => navigation.navigate('Ticket', { ticketId: id }),
      };
    case 'follow_up':
      return {
        leading: <ChannelAvatar {...action} size={LEADING_SIZE} />,
        title: t('assistant.proposals.follow_up.title', { name: action.contactName }),
        subtitle: formatDueTime(action.dueAt, formatters),
        openRecord: () => navigation.navigate('Conversation', { conversationId: action.conversationId }),
      };
    case 'note':
      return {
        leading: <Avatar {...action.contact} size={LEADING_SIZE} />,
        title: action.contact.name,
        subtitle: t('assistant.proposals.note.subtitle'),
        body: action.text,
        openRecord: () => navigation.navigate('Contact', { contactId: action.contact.id, tab: 'notes' }),
      };
    case 'chat_message':
      return {
        leading: <Avatar {...action.colleague} size={LEADING_SIZE} />,
        title: action.colleague.name,
        subtitle: t('assistant.proposals.chat_message.subtitle'),
        body: action.text,
        openRecord: () => void openChat(action.colleague.id).catch(showErrorToast),
      };
  }
}
