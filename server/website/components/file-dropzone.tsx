import { Stack, Text, ThemeIcon } from '@mantine/core';
import { Dropzone, type DropzoneProps } from '@mantine/dropzone';
import type { ReactElement } from 'react';
import { IoCloudUpload } from 'react-icons/io5';
import classes from './file-dropzone.module.css';

interface FileDropzoneProps extends DropzoneProps {
  title: string;
  description: string;
}

export function FileDropzone({ title, description, ...dropzoneProps }: FileDropzoneProps): ReactElement {
  return (
    // The file input works the same in every browser; only Chromium has the File System Access picker.
    <Dropzone
      role="button"
      aria-label={title}
      useFsAccessApi={false}
      inputProps={{ hidden: true }}
      p="lg"
      className={classes.dropzone}
      {...dropzoneProps}
    >
      <Stack align="center" ta="center" gap={4}>
        <ThemeIcon variant="light" size={48} radius="lg" mb="xs">
          <IoCloudUpload size={24} />
        </ThemeIcon>
        <Text fw={600}>{title}</Text>
        <Text size="sm" c="dimmed">
          {description}
        </Text>
      </Stack>
    </Dropzone>
  );
}
