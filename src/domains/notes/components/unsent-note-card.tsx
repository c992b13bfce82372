import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageText } from '@/domains/messaging/components/message-text';
import { SendFailureActions } from '@/domains/messaging/components/send-failure-actions';
import { useProfile } from '@/domains/session/session.store';
import { useIsOnline } from '@/infrastructure/network/network.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { NotePayload } from '../notes.service';
import { NoteByline } from './note-byline';
import { useStyles } from './note-card.styles';

export function UnsentNoteCard({ entry }: { entry: OutboxEntry<NotePayload> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { member } = useProfile();
  const pendingStatus = useIsOnline() ? 'sending' : 'queued';
  const hasFailed = entry.state === 'failed';

  return (
    <View style={styles.card}>
      <NoteByline
        authorId={member.id}
        authorName={member.name}
        detail={hasFailed ? '' : t(`messaging.status.${pendingStatus}`)}
      />
      {entry.payload.body !== '' && <MessageText text={entry.payload.body} />}
      {hasFailed && <SendFailureActions entry={entry} />}
    </View>
  );
}
