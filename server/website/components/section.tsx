import { Paper, Stack, Text, Title } from '@mantine/core';
import { type ReactElement, type ReactNode, useId } from 'react';

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({ title, description, children }: SectionProps): ReactElement {
  const titleId = useId();

  return (
    <Paper component="section" withBorder p={20} aria-labelledby={titleId}>
      <Stack>
        <Stack gap={2}>
          <Title id={titleId} order={2} size="h3">
            {title}
          </Title>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
    </Paper>
  );
}
