import { type ReactElement, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Sheet } from '@/components/overlays/sheet';
import { Banner } from '@/components/states/banner';
import { getFirstName } from '@/domains/members/first-name';
import { useThreadMessage } from '@/domains/messaging/hooks/use-thread-message.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { createMessagesQuery } from '../messages.service';
import { replyOutboxKind } from '../replies.service';
import { getConflictSequence, hasReplyConflict } from '../reply-conflict.service';
import { ReplyConflictReview } from './reply-conflict-review';

/** Opens the conflict sheet for replies that the server held back. Dismissing it leaves a banner that reopens it. */
export function ReplyConflictNotice({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const conflictingEntries = useOutboxEntries(replyOutboxKind, conversationId).filter(hasReplyConflict);
  const hasConflict = conflictingEntries.length > 0;

  // The entries stay in state after the conflict is resolved, so that the sheet keeps its content while it closes.
  const [{ entries, isDismissed }, setConflict] = useState({ entries: conflictingEntries, isDismissed: false });
  if (hasConflict && !shallow(entries, conflictingEntries)) {
    setConflict({ entries: conflictingEntries, isDismissed: false });
  }

  const colleagueReply = useThreadMessage(
    (anchorSequence) => createMessagesQuery(conversationId, anchorSequence),
    entries.length > 0 ? getConflictSequence(entries) : undefined,
  );
  const name = colleagueReply?.authorName ? getFirstName(colleagueReply.authorName) : t('messaging.conflict.colleague');

  return (
    <>
      {hasConflict && isDismissed && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message={t('messaging.conflict.banner', { name })}
          action={{
            label: t('messaging.conflict.review'),
            onPress: () => setConflict({ entries, isDismissed: false }),
          }}
        />
      )}
      <Sheet
        isOpen={hasConflict && isFocused && !isDismissed}
        onClose={() => setConflict({ entries, isDismissed: true })}
        title={t('messaging.conflict.title', { name })}
      >
        <ReplyConflictReview conversationId={conversationId} colleagueReply={colleagueReply} entries={entries} />
      </Sheet>
    </>
  );
}
