import type { VNode } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import * as z from 'zod/mini';
import { zSendVisitorMessageBody } from '../generated/zod.gen.ts';
import { type DraftFile, useDraftFiles } from '../hooks/use-draft-files.hook.ts';
import { useStoredState } from '../hooks/use-stored-state.hook.ts';
import { texts } from '../translations/locale.ts';
import { AttachButton } from './attach-button.tsx';
import { DraftFileList } from './draft-file-list.tsx';
import { Icon } from './icon.tsx';

const draftSchema = z.string();

interface ComposerProps {
  widgetKey: string;
  token: string;
  onDraftChange: (draft: string) => void;
  onSend: (body: string, files: DraftFile[]) => void;
}

export function Composer({ widgetKey, token, onDraftChange, onSend }: ComposerProps): VNode {
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const [draft, setDraft] = useStoredState(`${widgetKey}:draft`, draftSchema, '');
  const validation = zSendVisitorMessageBody.shape.body.safeParse(draft.trim());
  const isTooLong = validation.error?.issues[0]?.code === 'too_big';
  const draftFiles = useDraftFiles(token);
  const errorText = isTooLong ? texts.messageTooLong : draftFiles.errorText;
  const hasContent = draft.trim() !== '' || draftFiles.items.length > 0;
  const canSend = validation.success && hasContent && draftFiles.items.every(({ state }) => state === 'uploaded');

  // Takes over the focus from the start form. In a closed panel this has no effect.
  useEffect(() => inputRef.current?.focus(), []);

  function changeDraft(text: string): void {
    setDraft(text);
    onDraftChange(text);
  }

  function submitDraft(event: Event): void {
    event.preventDefault();
    if (!canSend) return;
    onSend(validation.data, draftFiles.items);
    draftFiles.clearItems();
    changeDraft('');
    inputRef.current?.focus();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) submitDraft(event);
  }

  return (
    <form class="composer" onSubmit={submitDraft}>
      <DraftFileList draftFiles={draftFiles} />
      {errorText && (
        <p class="error" role="alert">
          {errorText}
        </p>
      )}
      <AttachButton onSelect={draftFiles.addFiles} />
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
        onPaste={(event) => draftFiles.addFiles(Array.from(event.clipboardData?.files ?? []))}
      />
      <button type="submit" class="icon-button send-button" aria-label={texts.send} disabled={!canSend}>
        <Icon name="arrowUp" />
      </button>
    </form>
  );
}
