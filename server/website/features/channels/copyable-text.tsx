import { Button, Stack } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark, IoCopyOutline } from 'react-icons/io5';
import classes from './channels.module.css';

export function CopyableText({ text, copyLabel }: { text: string; copyLabel: string }): ReactElement {
  const { t } = useTranslation();
  const clipboard = useClipboard();
  const Icon = clipboard.copied ? IoCheckmark : IoCopyOutline;

  return (
    <Stack gap="xs">
      <code className={classes.copyableText}>{text}</code>
      {/* The clipboard API exists only in a secure context. A click on the text selects all of it. */}
      {window.isSecureContext && (
        <Button variant="light" leftSection={<Icon size={18} />} onClick={() => clipboard.copy(text)}>
          {clipboard.copied ? t('channels.copied') : copyLabel}
        </Button>
      )}
    </Stack>
  );
}
