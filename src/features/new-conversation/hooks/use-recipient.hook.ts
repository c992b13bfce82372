import { channelSummariesQuery } from '@/domains/channels/channels.service';
import { createContactQuery } from '@/domains/contacts/contact-queries';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';
import { type Destination, listDestinations } from '../destinations';

export interface Recipient {
  contact: ContactDetail;
  destinations: Destination[];
  /** Whether the company has a channel on which it can write first. */
  hasChannel: boolean;
}

export function useRecipient(contactId: string, unverifiedEmail: string | undefined): QueryResult<Recipient> {
  const contactResult = useQuery(createContactQuery(contactId));
  const channelsResult = useQuery(channelSummariesQuery);
  const contact = contactResult.data;
  const channels = channelsResult.data
    ?.filter(({ type, status }) => type !== 'webchat' && status !== 'disconnected')
    // Email comes first, and is the default: WhatsApp starts only with a template.
    .sort((first, second) => first.type.localeCompare(second.type));

  return {
    data:
      contact && channels
        ? {
            contact,
            destinations: listDestinations(channels, contact, unverifiedEmail),
            hasChannel: channels.length > 0,
          }
        : undefined,
    error: contactResult.error ?? channelsResult.error,
    refetch: async () => {
      await Promise.all([contactResult.refetch(), channelsResult.refetch()]);
    },
  };
}
