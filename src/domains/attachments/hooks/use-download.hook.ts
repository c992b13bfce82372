import { useEffect, useEffectEvent, useState } from 'react';
import type { TransferOptions } from '@/infrastructure/adapters/file-transfer';
import { parseRequestError, type RequestError } from '@/infrastructure/api/request-error';
import { subscribeToResume } from '@/infrastructure/network/network.store';

interface DownloadState {
  uri?: string;
  error?: RequestError;
  percent: number;
}

export interface Download extends DownloadState {
  retryDownload: () => void;
}

/**
 * Runs `loadUri` while the component is mounted, and again when `contentKey` changes.
 * After a failure, it tries again when the connection returns.
 */
export function useDownload(contentKey: string, loadUri: (options: TransferOptions) => Promise<string>): Download {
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

    loadUri({ signal, onProgress: (fraction) => updateState({ percent: fraction * 100 }) }).then(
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
  }, [contentKey, attemptCount]);

  useEffect(() => subscribeToResume(() => handleResume()), []);

  return { ...state, retryDownload };
}
