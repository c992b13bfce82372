import { Anchor, Box, Group, Paper, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoChatbubbles } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import type { Channel, ChannelType } from '../../generated/index.ts';
import { zChannelType } from '../../generated/zod.gen.ts';
import { ChannelActions } from './channel-actions.tsx';
import { ChannelIcon } from './channel-icon.tsx';
import { ChannelStatus } from './channel-status.tsx';
import classes from './channels.module.css';
import { channelsQuery, getChannelPath } from './channels.service.ts';

function NameCell({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();

  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <ChannelIcon type={channel.type} />
      <div>
        <Anchor component={Link} to={getChannelPath(channel)} size="sm" fw={600} c="inherit">
          {channel.name}
        </Anchor>
        <Text size="sm" c="dimmed">
          {channel.type === 'email' ? channel.settings.address : t(`channels.${channel.type}.title`)}
        </Text>
        <Box hiddenFrom="md" mt={4}>
          <ChannelStatus channel={channel} />
        </Box>
      </div>
    </Group>
  );
}

function NewChannelCard({ type }: { type: ChannelType }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();

  return (
    <Paper
      component="button"
      withBorder
      p="md"
      className={classes.newChannelCard}
      onClick={() => void navigate(getChannelPath({ id: createUuid(), type }))}
    >
      <Stack gap="sm" h="100%">
        <Group gap="sm">
          <ChannelIcon type={type} />
          <Text fw={600} flex={1}>
            {t(`channels.${type}.title`)}
          </Text>
          <IoAdd size={22} color="var(--kontor-primary)" />
        </Group>
        <Text size="sm" c="dimmed">
          {t(`channels.${type}.description`)}
        </Text>
      </Stack>
    </Paper>
  );
}

export function ChannelListPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(channelsQuery);

  const columns: TableColumn<Channel>[] = [
    { header: t('channels.channel'), renderCell: (channel) => <NameCell channel={channel} /> },
    {
      header: t('channels.status'),
      width: '50%',
      isSecondary: true,
      renderCell: (channel) => <ChannelStatus channel={channel} />,
    },
  ];

  return (
    <Page title={t('channels.title')} description={t('channels.description')}>
      <QueryView query={query}>
        {(channels) => (
          <DataTable
            label={t('channels.title')}
            rows={channels}
            columns={columns}
            renderActions={(channel) => <ChannelActions channel={channel} />}
            emptyState={
              <EmptyState
                icon={IoChatbubbles}
                title={t('channels.empty.title')}
                description={t('channels.empty.description')}
              />
            }
          />
        )}
      </QueryView>
      <Title order={2} size="h3" mt="xs">
        {t('channels.add')}
      </Title>
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        {zChannelType.options.map((type) => (
          <NewChannelCard key={type} type={type} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
