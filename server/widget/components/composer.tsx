import type { VNode } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import * as z from 'zod/mini';
import { zSendVisitorMessageBody } from '../generated/zod.gen.ts';
import { useStoredState } from '../hooks/use-stored-state.hook.ts';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

const draftSchema = z.string();

interface ComposerProps {
  widgetKey: string;
  onDraftChange: (draft: string) => void;
  onSend: (body: string) => void;
}

export function Composer({ widgetKey, onDraftChange, onSend }: ComposerProps): VNode {
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const [draft, setDraft] = useStoredState(`${widgetKey}:draft`, draftSchema, '');
  const validation = zSendVisitorMessageBody.shape.body.safeParse(draft.trim());
  const isTooLong = validation.error?.issues[0]?.code === 'too_big';

  // Takes over the focus from the start form. In a closed panel this has no effect.
  useEffect(() => inputRef.current?.focus(), []);

  function changeDraft(text: string): void {
    setDraft(text);
    onDraftChange(text);
  }

  function submitDraft(event: Event): void {
    event.preventDefault();
    if (!validation.success) return;
    onSend(validation.data);
    changeDraft('');
    inputRef.current?.focus();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) submitDraft(event);
  }

  return (
    <form class="composer" onSubmit={submitDraft}>
      {isTooLong && (
        <p class="error" role="alert">
          {texts.messageTooLong}
        </p>
      )}
      <textarea
        ref={inputRef}
        rows={1}
        dir="auto"
        autofocus
        enterkeyhint="send"
        aria-label={texts.writeMessage}
        placeholder={texts.writeMessage}
        value={draft}
        onInput={(event) => changeDraft(event.currentTarget.value)}
        onKeyDown={handleKeyDown}
      />
      <button type="submit" class="icon-button send-button" aria-label={texts.send} disabled={!validation.success}>
        <Icon name="arrowUp" />
      </button>
    </form>
  );
}
