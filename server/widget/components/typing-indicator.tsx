import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { VisitorServerSocketEvents } from '../socket-events/generated/index.ts';
import type { VisitorSocket } from '../hooks/use-visitor-socket.hook.ts';
import { texts } from '../translations/locale.ts';

const TYPING_TIMEOUT_MS = 6000;

export function TypingIndicator({ socket }: { socket: VisitorSocket }): VNode | null {
  const [typing, setTyping] = useState<VisitorServerSocketEvents['typing'] | null>(null);

  useEffect(() => {
    socket.on('typing', setTyping);
    return () => socket.off('typing', setTyping);
  }, [socket]);

  useEffect(() => {
    const expiryTimer = setTimeout(() => setTyping(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(expiryTimer);
  }, [typing]);

  if (!typing?.isActive) return null;
  return (
    <p class="typing-indicator">
      <span class="typing-dots" aria-hidden="true">
        <span />
        <span />
        <span />
      </span>
      {texts.formatTyping(typing.agentName)}
    </p>
  );
}
