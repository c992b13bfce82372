import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttachmentList } from '@/domains/attachments/components/attachment-list';
import { UploadProgress } from '@/domains/attachments/components/upload-progress';
import { MessageText } from '@/domains/messaging/components/message-text';
import { SendFailureActions } from '@/domains/messaging/components/send-failure-actions';
import { moveEntriesToDraft } from '@/domains/messaging/restore-draft';
import { useProfile } from '@/domains/session/session.store';
import { useIsOnline } from '@/infrastructure/network/network.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { getNoteDraftKey, type NotePayload } from '../notes.service';
import { NoteByline } from './note-byline';
import { useStyles } from './note-card.styles';

interface UnsentNoteContentProps {
  entry: OutboxEntry<{ body: string }>;
  /** The draft that a cancelled upload returns to. */
  draftKey: string;
  /** Follows the sending status in the byline. */
  label?: string;
}

export function UnsentNoteContent({ entry, draftKey, label }: UnsentNoteContentProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const pendingStatus = useIsOnline() ? 'sending' : 'queued';
  const hasFailed = entry.state === 'failed';

  return (
    <>
      <NoteByline
        authorId={member.id}
        authorName={member.name}
        detail={[!hasFailed && t(`messaging.status.${pendingStatus}`), label].filter(Boolean).join(' · ')}
      />
      {entry.payload.body !== '' && <MessageText text={entry.payload.body} />}
      <AttachmentList files={entry.files} />
      {!hasFailed && (
        <UploadProgress
          isOnFill={false}
          files={entry.files}
          onCancel={() => void moveEntriesToDraft(draftKey, [entry])}
        />
      )}
      {hasFailed && <SendFailureActions entry={entry} />}
    </>
  );
}

export function UnsentNoteCard({ entry }: { entry: OutboxEntry<NotePayload> }): ReactElement {
  return (
    <View style={useStyles().card}>
      <UnsentNoteContent entry={entry} draftKey={getNoteDraftKey(entry.payload)} />
    </View>
  );
}
