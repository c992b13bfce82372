import { Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { BackLink } from '../../components/back-link.tsx';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import type { ChannelType } from '../../generated/index.ts';
import { type ChannelFormProps, channelsQuery } from './channels.service.ts';
import { EmailForm } from './email/email-form.tsx';
import { WebchatForm } from './webchat/webchat-form.tsx';
import { WhatsappForm } from './whatsapp/whatsapp-form.tsx';

function ChannelForm({ type, channelId, channel }: ChannelFormProps & { type: ChannelType }): ReactElement {
  switch (type) {
    case 'webchat':
      return <WebchatForm channelId={channelId} channel={channel?.type === type ? channel : undefined} />;
    case 'email':
      return <EmailForm channelId={channelId} channel={channel?.type === type ? channel : undefined} />;
    case 'whatsapp':
      return <WhatsappForm channelId={channelId} channel={channel?.type === type ? channel : undefined} />;
  }
}

export function ChannelEditorPage({ type }: { type: ChannelType }): ReactElement {
  const { t } = useTranslation();
  const { channelId = '' } = useParams();
  const query = useQuery(channelsQuery);

  return (
    <>
      <BackLink to="/channels" label={t('channels.back')} />
      <Page title={t(`channels.${type}.title`)} description={t(`channels.${type}.description`)}>
        <QueryView query={query} skeleton={<Skeleton height={420} />}>
          {(channels) => (
            <ChannelForm
              key={channelId}
              type={type}
              channelId={channelId}
              channel={channels.find(({ id }) => id === channelId)}
            />
          )}
        </QueryView>
      </Page>
    </>
  );
}
