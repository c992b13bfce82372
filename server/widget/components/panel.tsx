import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { getInitials } from '../initials.ts';
import { locale, texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

// Matches the media query in panel.css.
const FULL_SCREEN_QUERY = '(max-width: 520px), (max-height: 480px)';

interface PanelProps {
  companyName: string;
  replyTargetMinutes: number | null;
  isOpen: boolean;
  onClose: () => void;
  children: ComponentChildren;
}

function getSubtitle(replyTargetMinutes: number | null): string {
  if (replyTargetMinutes === null) return texts.subtitle;
  const hours = replyTargetMinutes / 60;
  const [value, unit] = Number.isInteger(hours) ? [hours, 'hour'] : [replyTargetMinutes, 'minute'];
  return texts.formatReplyTarget(value.toLocaleString(locale, { style: 'unit', unit, unitDisplay: 'long' }));
}

/** Stays mounted while closed, so that typed text and the connection are kept. */
export function Panel({ companyName, replyTargetMinutes, isOpen, onClose, children }: PanelProps): VNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    if (!isOpen) dialogRef.current?.close();
    else if (matchMedia(FULL_SCREEN_QUERY).matches) dialogRef.current?.showModal();
    else dialogRef.current?.show();
  }, [isOpen]);

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.isComposing) onClose();
  }

  return (
    <dialog ref={dialogRef} class="panel" aria-labelledby="panel-title" onCancel={onClose} onKeyDown={handleKeyDown}>
      <header class="panel-header">
        <span class="avatar" aria-hidden="true">
          {getInitials(companyName)}
        </span>
        <div class="panel-heading">
          <h2 id="panel-title">{companyName}</h2>
          <p>{getSubtitle(replyTargetMinutes)}</p>
        </div>
        <button type="button" class="icon-button" aria-label={texts.closeChat} onClick={onClose}>
          <Icon name="chevronDown" />
        </button>
      </header>
      {children}
    </dialog>
  );
}
