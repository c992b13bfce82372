import type { IconName } from '@/components/display/icon';
import type { ChannelType } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';

/** Has the shape of an IconTile's props. */
export const CHANNEL_ICONS: Record<ChannelType, { icon: IconName; tone: Tone }> = {
  webchat: { icon: 'chatbubble', tone: 'primary' },
  email: { icon: 'mail', tone: 'violet' },
  whatsapp: { icon: 'logo-whatsapp', tone: 'success' },
};
