import type { ChannelSummary, ContactDetail } from '@/infrastructure/api/generated';

/** One way to reach a contact: a channel of ours and an address of theirs. */
export interface Destination {
  key: string;
  channel: ChannelSummary;
  address: string;
}

export function listDestinations(
  channels: ChannelSummary[],
  contact: ContactDetail,
  unverifiedEmail: string | undefined,
): Destination[] {
  const emails = contact.emails.map(({ value }) => value);
  const addressesByType = {
    email: unverifiedEmail ? [...new Set([unverifiedEmail, ...emails])] : emails,
    whatsapp: contact.phones.map(({ value }) => value),
    webchat: [],
  };
  return channels.flatMap((channel) =>
    addressesByType[channel.type].map((address) => ({ key: `${channel.id} ${address}`, channel, address })),
  );
}
