import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { formatCallResult, isMissedCall } from '@/domains/calls/call-summary';
import { startOutgoingCall } from '@/domains/calls/calls.service';
import { ContentRow } from '@/domains/channels/components/content-row';
import { findCachedThread } from '@/domains/chat/chat-queries';
import type { CallKind, ChatMessage } from '@/infrastructure/api/generated';
import { getCallTarget } from './call-target';

interface CallEntryProps {
  message: ChatMessage;
  /** Set for a call that the member started. */
  isOnFill: boolean;
}

/** Reads the thread from the cache on press, so that a change to the thread does not re-render every entry. */
function returnCall(threadId: string, kind: CallKind): void {
  const thread = findCachedThread(threadId);
  if (thread) void startOutgoingCall(getCallTarget(thread), kind);
}

export function CallEntry({ message, isOnFill }: CallEntryProps): ReactElement | null {
  const { t } = useTranslation();
  const summary = message.details.call;
  if (!summary) return null;

  const { kind } = summary;
  const isMissed = isMissedCall(summary, isOnFill);
  return (
    <Touchable accessibilityHint={t('calls.entry.callBack')} onPress={() => returnCall(message.threadId, kind)}>
      <ContentRow
        icon={kind === 'video' ? 'videocam' : 'call'}
        tone={isMissed ? 'danger' : 'primary'}
        title={isMissed ? t(`calls.entry.missed.${kind}`) : t(`calls.kinds.${kind}`)}
        subtitle={isMissed ? t('calls.entry.callBack') : formatCallResult(t, summary)}
        isOnFill={isOnFill}
      />
    </Touchable>
  );
}
