import { ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoChatbubbleEllipses, IoLogoWhatsapp, IoMail } from 'react-icons/io5';
import type { ChannelType } from '../../generated/index.ts';

const APPEARANCES = {
  webchat: { icon: IoChatbubbleEllipses, tone: 'primary' },
  email: { icon: IoMail, tone: 'violet' },
  whatsapp: { icon: IoLogoWhatsapp, tone: 'success' },
};

export function ChannelIcon({ type }: { type: ChannelType }): ReactElement {
  const { icon: Icon, tone } = APPEARANCES[type];

  return (
    <ThemeIcon variant="light" color={tone} size={40}>
      <Icon size={20} />
    </ThemeIcon>
  );
}
