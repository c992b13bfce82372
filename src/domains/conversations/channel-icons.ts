import type { IconName } from '@/components/display/icon';
import type { ChannelType } from '@/infrastructure/api/generated';

export const CHANNEL_ICONS: Record<ChannelType, IconName> = {
  webchat: 'chatbubble',
  email: 'mail',
  whatsapp: 'logo-whatsapp',
};
