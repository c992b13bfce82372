import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { formatFileSize } from '../file-size.ts';
import type { Attachment } from '../generated/index.ts';
import { useFileDownload } from '../hooks/use-file-download.hook.ts';
import { locale } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

function AudioPlayer({ url, name }: { url: string; name: string }): VNode {
  // A new source would interrupt playback, so a refreshed URL is used only once the previous one fails.
  const [sourceUrl, setSourceUrl] = useState(url);
  return <audio controls preload="metadata" src={sourceUrl} aria-label={name} onError={() => setSourceUrl(url)} />;
}

export function MessageAttachment({ token, attachment }: { token: string; attachment: Attachment }): VNode {
  const { storageKey, kind, name, sizeBytes, width, height } = attachment;
  const download = useFileDownload(token, storageKey);
  if (kind === 'audio' && download) return <AudioPlayer url={download.url} name={name} />;

  return (
    <a class="attachment" href={download?.url} target="_blank" rel="noreferrer">
      {width && height ? (
        <img src={download?.thumbnailUrl ?? undefined} alt={name} width={width} height={height} />
      ) : (
        <>
          <span class="file-tile">
            <Icon name="file" />
          </span>
          <span class="file-details">
            <span class="file-name">{name}</span>
            {formatFileSize(sizeBytes, locale)}
          </span>
        </>
      )}
    </a>
  );
}
