import { Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoSearch } from 'react-icons/io5';
import type { Tone } from '../theme/tokens.ts';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  description: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  description,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" ta="center" px="md" py={56}>
      <ThemeIcon variant="light" color={tone} size={64} radius="lg">
        <Icon size={30} />
      </ThemeIcon>
      <Stack gap={4} w="100%" maw={400}>
        <Title order={2} size="h3">
          {title}
        </Title>
        <Text c="dimmed" style={{ textWrap: 'balance' }}>
          {description}
        </Text>
      </Stack>
      {action}
    </Stack>
  );
}

export function NoResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const description = t('common.noResults.description', { searchText });
  return <EmptyState icon={IoSearch} tone="neutral" title={t('common.noResults.title')} description={description} />;
}
