import { Button, Center, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, setLanguage } from '../i18n/i18n.ts';
import classes from './card-page.module.css';
import { Logo } from './logo.tsx';

interface CardPageProps {
  title: string;
  description?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of the pages outside a company: sign-in, sign-up, invitations and the like. */
export function CardPage({ title, description, footer, children }: CardPageProps): ReactElement {
  const { i18n } = useTranslation();
  useDocumentTitle(`${title} · Kontor`);

  return (
    <Center component="main" mih="100dvh" px="md" py="xl" className={classes.backdrop}>
      <Stack w="100%" maw={440} gap="lg">
        <Group justify="center" gap="sm">
          <Logo size={44} />
          <Text fz="h1" fw={700}>
            Kontor
          </Text>
        </Group>
        <Paper withBorder radius="lg" className={classes.card}>
          <Stack gap="lg">
            <Stack gap={4}>
              <Title size="h2">{title}</Title>
              {description && <Text c="dimmed">{description}</Text>}
            </Stack>
            {children}
          </Stack>
        </Paper>
        {footer && (
          <Text component="div" ta="center" c="dimmed">
            {footer}
          </Text>
        )}
        <Group justify="center" gap={4}>
          {LANGUAGES.map(({ code, name }) => (
            <Button
              key={code}
              lang={code}
              fz="sm"
              color={code === i18n.language ? 'primary' : 'neutral'}
              variant={code === i18n.language ? 'light' : 'subtle'}
              aria-pressed={code === i18n.language}
              onClick={() => setLanguage(code)}
            >
              {name}
            </Button>
          ))}
        </Group>
      </Stack>
    </Center>
  );
}
