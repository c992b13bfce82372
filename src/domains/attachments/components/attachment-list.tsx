import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stack';
import { spacing } from '@/styles/tokens';
import type { AttachmentFile } from '../attachment-file';
import { GRID_WIDTH, useStyles } from './attachment-list.styles';
import { AudioPlayer } from './audio-player';
import { FileSummary } from './file-summary';
import { Thumbnail } from './thumbnail';
import { ViewerLink } from './viewer-link';

const CELL_SIZE = (GRID_WIDTH - spacing.xs) / 2;
const MAX_PHOTO_HEIGHT = 300;

interface AttachmentListProps {
  files: AttachmentFile[];
  /** For a list on a filled bubble. */
  isOnFill?: boolean;
  onLongPress?: () => void;
}

/** A single photo keeps its proportions. Several fill two columns, the first spanning both if their count is odd. */
function getPhotoSize(photo: AttachmentFile, index: number, photoCount: number): { width: number; height: number } {
  if (photoCount > 1) return { width: index === 0 && photoCount % 2 === 1 ? GRID_WIDTH : CELL_SIZE, height: CELL_SIZE };

  const height = photo.width && photo.height ? (GRID_WIDTH * photo.height) / photo.width : GRID_WIDTH;
  return { width: GRID_WIDTH, height: Math.min(MAX_PHOTO_HEIGHT, Math.max(CELL_SIZE, Math.round(height))) };
}

/** The files of a message, note or comment. Its size is known before anything loads, so a thread never jumps. */
export function AttachmentList({ files, isOnFill, onLongPress }: AttachmentListProps): ReactElement | null {
  const styles = useStyles();
  if (files.length === 0) return null;

  const photos = files.filter(({ kind }) => kind === 'image');
  const otherFiles = files.filter(({ kind }) => kind !== 'image');
  return (
    <Column gap="xs" style={styles.list}>
      {photos.length > 0 && (
        <Row gap="xs" style={styles.grid}>
          {photos.map((photo, index) => (
            <ViewerLink key={photo.storageKey} file={photo} onLongPress={onLongPress}>
              <Thumbnail file={photo} {...getPhotoSize(photo, index, photos.length)} />
            </ViewerLink>
          ))}
        </Row>
      )}
      {otherFiles.map((file) =>
        file.kind === 'audio' ? (
          <AudioPlayer key={file.storageKey} file={file} isOnFill={isOnFill} />
        ) : (
          <ViewerLink key={file.storageKey} file={file} onLongPress={onLongPress}>
            <FileSummary file={file} isOnFill={isOnFill} />
          </ViewerLink>
        ),
      )}
    </Column>
  );
}
