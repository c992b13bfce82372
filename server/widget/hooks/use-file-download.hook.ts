import { useEffect, useState } from 'preact/hooks';
import { type FileDownload, getVisitorFileDownload } from '../generated/index.ts';

// Download URLs last 15 minutes.
const REFRESH_INTERVAL_MS = 10 * 60_000;

/** Keeps the file's URLs valid in advance, since browsers block a tab that is opened after a request. */
export function useFileDownload(token: string, storageKey: string): FileDownload | undefined {
  const [download, setDownload] = useState<FileDownload>();

  useEffect(() => {
    function refreshDownload(): void {
      getVisitorFileDownload({ auth: token, path: { key: storageKey } }).then(
        ({ data }) => setDownload(data),
        // The next refresh tries again.
        () => undefined,
      );
    }

    refreshDownload();
    const refreshTimer = setInterval(refreshDownload, REFRESH_INTERVAL_MS);
    window.addEventListener('online', refreshDownload);
    return (): void => {
      clearInterval(refreshTimer);
      window.removeEventListener('online', refreshDownload);
    };
  }, [token, storageKey]);

  return download;
}
