import { useEffect, useEffectEvent, useState } from 'react';
import { parseRequestError, type RequestError } from '@/infrastructure/api/request-error';
import { subscribeToResume } from '@/infrastructure/network/network.store';
import type { AttachmentFile } from '../attachment-file';
import { type FileVariant, loadFileUri } from '../downloads.service';

interface DownloadState {
  uri?: string;
  error?: RequestError;
  percent: number;
}

/** Downloads the file while the component is mounted. After a failure, it tries again when the connection returns. */
export function useFileUri(file: AttachmentFile, variant: FileVariant): DownloadState & { retryDownload: () => void } {
  const [state, setState] = useState<DownloadState>({ percent: 0 });
  const [attemptCount, setAttemptCount] = useState(1);

  function retryDownload(): void {
    setState({ percent: 0 });
    setAttemptCount((count) => count + 1);
  }

  const startDownload = useEffectEvent((signal: AbortSignal) => {
    function updateState(changes: Partial<DownloadState>): void {
      if (!signal.aborted) setState((currentState) => ({ ...currentState, ...changes }));
    }

    loadFileUri(file, variant, { signal, onProgress: (fraction) => updateState({ percent: fraction * 100 }) }).then(
      (uri) => updateState({ uri, error: undefined }),
      (error: unknown) => updateState({ uri: undefined, error: parseRequestError(error) }),
    );
  });

  const handleResume = useEffectEvent(() => {
    if (state.error) retryDownload();
  });

  useEffect(() => {
    const controller = new AbortController();
    startDownload(controller.signal);
    return () => controller.abort();
  }, [file.storageKey, variant, attemptCount]);

  useEffect(() => subscribeToResume(() => handleResume()), []);

  return { ...state, retryDownload };
}
