import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { UnsentNoteContent } from '@/domains/notes/components/unsent-note-card';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { type CommentPayload, getCommentDraftKey } from './comments.service';
import { useStyles } from './ticket-thread.styles';

export function UnsentCommentCard({ entry }: { entry: OutboxEntry<CommentPayload> }): ReactElement {
  const styles = useStyles();
  const { visibility } = entry.payload;
  return (
    <Card style={[styles.comment, visibility === 'internal' && styles.internalComment]}>
      <UnsentNoteContent entry={entry} draftKey={getCommentDraftKey(entry.threadId, visibility)} />
    </Card>
  );
}
