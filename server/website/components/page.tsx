import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import classes from './page.module.css';

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactElement {
  useDocumentTitle(`${title} · Kontor`);

  return (
    <Stack>
      <Group justify="space-between">
        <Box flex="1 1 280px" miw={0}>
          <Title c="var(--kontor-primary)">{title}</Title>
          <Text c="dimmed">{description}</Text>
        </Box>
        {actions && (
          <Group gap="xs" className={classes.actions}>
            {actions}
          </Group>
        )}
      </Group>
      {children}
    </Stack>
  );
}
