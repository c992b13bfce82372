import type { VNode } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import type { DraftFile } from '../hooks/use-draft-files.hook.ts';
import { useOutbox } from '../hooks/use-outbox.hook.ts';
import { useReadState } from '../hooks/use-read-state.hook.ts';
import { useThread } from '../hooks/use-thread.hook.ts';
import { useTypingSignal } from '../hooks/use-typing-signal.hook.ts';
import { useVisitorSocket } from '../hooks/use-visitor-socket.hook.ts';
import { texts } from '../translations/locale.ts';
import { Composer } from './composer.tsx';
import { ConnectionBanner } from './connection-banner.tsx';
import { MessageList } from './message-list.tsx';
import { RatingPrompt } from './rating-prompt.tsx';
import { TypingIndicator } from './typing-indicator.tsx';

interface ConversationProps {
  widgetKey: string;
  token: string;
  isOpen: boolean;
  onInvalidToken: () => void;
  onUnreadCountChange: (unreadCount: number) => void;
}

export function Conversation({
  widgetKey,
  token,
  isOpen,
  onInvalidToken,
  onUnreadCountChange,
}: ConversationProps): VNode {
  const scrollAreaRef = useRef<HTMLDivElement>(null);
  const socket = useVisitorSocket(token);
  const signalTyping = useTypingSignal(socket);
  const thread = useThread(token, socket, onInvalidToken);
  const outbox = useOutbox(widgetKey, token, thread, onInvalidToken);
  const unreadCount = useReadState(token, thread, isOpen);

  useEffect(() => onUnreadCountChange(unreadCount), [unreadCount, onUnreadCountChange]);

  function sendMessage(body: string, files: DraftFile[]): void {
    outbox.sendMessage(body, files);
    // In a reversed column, offset 0 is the end of the thread.
    scrollAreaRef.current?.scrollTo({ top: 0 });
  }

  return (
    <>
      <ConnectionBanner thread={thread} />
      <div ref={scrollAreaRef} class="scroll-area" role="log" aria-label={texts.messages} tabIndex={0}>
        <MessageList token={token} thread={thread} outbox={outbox}>
          <TypingIndicator socket={socket} />
          <RatingPrompt token={token} socket={socket} />
        </MessageList>
      </div>
      <Composer widgetKey={widgetKey} token={token} onDraftChange={signalTyping} onSend={sendMessage} />
    </>
  );
}
