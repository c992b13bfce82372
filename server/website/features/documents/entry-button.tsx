import { Text, ThemeIcon, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
  IoArchive,
  IoDocument,
  IoDocumentText,
  IoEasel,
  IoFolder,
  IoGrid,
  IoImage,
  IoMic,
  IoVideocam,
} from 'react-icons/io5';
import type { DirectoryEntry, DocumentFormat } from '../../generated/index.ts';
import type { Tone } from '../../theme/tokens.ts';
import classes from './entry-button.module.css';

const ENTRY_APPEARANCE: Record<DocumentFormat | 'directory', { icon: IconType; tone: Tone }> = {
  directory: { icon: IoFolder, tone: 'warning' },
  pdf: { icon: IoDocumentText, tone: 'danger' },
  image: { icon: IoImage, tone: 'teal' },
  audio: { icon: IoMic, tone: 'primary' },
  video: { icon: IoVideocam, tone: 'violet' },
  spreadsheet: { icon: IoGrid, tone: 'success' },
  presentation: { icon: IoEasel, tone: 'violet' },
  archive: { icon: IoArchive, tone: 'neutral' },
  file: { icon: IoDocument, tone: 'primary' },
};

interface EntryButtonProps {
  entry: DirectoryEntry;
  detail?: string;
  onClick: () => void;
}

export function EntryButton({ entry, detail, onClick }: EntryButtonProps): ReactElement {
  const { icon: Icon, tone } = ENTRY_APPEARANCE[entry.type === 'directory' ? 'directory' : entry.format];

  return (
    <UnstyledButton className={classes.button} onClick={onClick}>
      <ThemeIcon component="span" variant="light" color={tone} size={40} radius="md">
        <Icon size={20} />
      </ThemeIcon>
      <span>
        <Text span display="block" size="sm" fw={600}>
          {entry.name}
        </Text>
        {detail && (
          <Text span display="block" size="sm" c="dimmed">
            {detail}
          </Text>
        )}
      </span>
    </UnstyledButton>
  );
}
