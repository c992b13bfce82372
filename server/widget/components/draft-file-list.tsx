import type { VNode } from 'preact';
import type { DraftFiles } from '../hooks/use-draft-files.hook.ts';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

export function DraftFileList({ draftFiles }: { draftFiles: DraftFiles }): VNode | null {
  if (draftFiles.items.length === 0) return null;
  return (
    <ul class="draft-files">
      {draftFiles.items.map((item) => (
        <li key={item.storageKey}>
          <span class="file-tile">
            <Icon name={item.state === 'uploaded' ? 'checkmark' : 'file'} />
          </span>
          <span class="file-details">
            <span class="file-name">{item.file.name}</span>
            {item.state === 'uploading' && <progress max={100} value={item.percent} aria-label={texts.uploading} />}
            {item.state === 'failed' && (
              <span class="error" role="alert">
                {texts.uploadFailed}
              </span>
            )}
          </span>
          {item.state === 'failed' && (
            <button type="button" class="text-button" onClick={() => draftFiles.retryUpload(item)}>
              {texts.retry}
            </button>
          )}
          <button
            type="button"
            class="icon-button"
            aria-label={`${texts.removeFile} ${item.file.name}`}
            onClick={() => draftFiles.removeItem(item)}
          >
            <Icon name="close" />
          </button>
        </li>
      ))}
    </ul>
  );
}
