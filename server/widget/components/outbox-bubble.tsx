import type { VNode } from 'preact';
import { texts } from '../translations/locale.ts';

interface OutboxBubbleProps {
  body: string;
  fileNames: string[];
  isSending: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutboxBubble({ body, fileNames, isSending, onRetry, onDiscard }: OutboxBubbleProps): VNode {
  return (
    <>
      <div class={isSending ? 'bubble from-visitor' : 'bubble from-visitor failed'}>
        {fileNames.map((fileName, index) => (
          <p key={index} class="file-name">
            {fileName}
          </p>
        ))}
        <p class="bubble-body" dir="auto">
          {body}
        </p>
        <p class="bubble-footer">{isSending ? texts.sending : texts.notSent}</p>
      </div>
      {!isSending && (
        <div class="bubble-actions">
          <button type="button" class="text-button muted" onClick={onDiscard}>
            {texts.discard}
          </button>
          <button type="button" class="text-button" onClick={onRetry}>
            {texts.retry}
          </button>
        </div>
      )}
    </>
  );
}
