import { Group, Paper, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChatbubbles, IoGitNetwork, IoMail, IoPeople } from 'react-icons/io5';
import { Link } from 'react-router';
import type { CompanyOverview } from '../../generated/index.ts';
import { getLocale } from '../../i18n/i18n.ts';
import classes from './overview.module.css';

const METRICS = [
  { key: 'activeMemberCount', icon: IoPeople, tone: 'primary', path: '/members' },
  { key: 'pendingInvitationCount', icon: IoMail, tone: 'warning', path: '/members' },
  { key: 'teamCount', icon: IoGitNetwork, tone: 'violet', path: '/teams' },
  { key: 'channelCount', icon: IoChatbubbles, tone: 'teal', path: '/channels' },
] as const;

export function MetricCards({ overview }: { overview: CompanyOverview }): ReactElement {
  const { t } = useTranslation();

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      {METRICS.map(({ key, icon: Icon, tone, path }) => (
        <Paper key={key} component={Link} to={path} withBorder p="md" className={classes.metricCard}>
          <Group justify="space-between">
            <Text fz={28} fw={700}>
              {overview[key].toLocaleString(getLocale())}
            </Text>
            <ThemeIcon variant="light" color={tone} size={40}>
              <Icon size={20} />
            </ThemeIcon>
          </Group>
          <Text size="sm" c="dimmed">
            {t(`overview.metrics.${key}`, { count: overview[key] })}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}
