import type { VNode } from 'preact';
import { useRef } from 'preact/hooks';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

export function AttachButton({ onSelect }: { onSelect: (files: File[]) => void }): VNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleSelection(input: HTMLInputElement): void {
    onSelect(Array.from(input.files ?? []));
    // Otherwise choosing the same file again fires no event.
    input.value = '';
  }

  return (
    <>
      <input ref={inputRef} type="file" multiple hidden onChange={(event) => handleSelection(event.currentTarget)} />
      <button
        type="button"
        class="icon-button attach-button"
        aria-label={texts.attachFile}
        onClick={() => inputRef.current?.click()}
      >
        <Icon name="paperclip" />
      </button>
    </>
  );
}
