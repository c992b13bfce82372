import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { UnsentNoteContent } from '@/domains/notes/components/unsent-note-card';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { type CommentPayload, getCommentDraftKey } from './comments.service';
import { useStyles } from './ticket-thread.styles';

export function UnsentCommentCard({ entry }: { entry: OutboxEntry<CommentPayload> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visibility } = entry.payload;
  const isInternal = visibility === 'internal';
  return (
    <Card style={[styles.comment, isInternal && styles.internalComment]}>
      <UnsentNoteContent
        entry={entry}
        draftKey={getCommentDraftKey(entry.threadId, visibility)}
        label={isInternal ? t('helpdesk.comments.internal') : undefined}
      />
    </Card>
  );
}
