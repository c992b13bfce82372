import { useCallback, useEffect, useState } from 'preact/hooks';
import { getErrorCode } from '../api-client.ts';
import { listVisitorMessages, type VisitorMessage } from '../generated/index.ts';
import {
  EMPTY_THREAD,
  hasSequenceGap,
  mergeLatestPage,
  mergeMessages,
  mergeOlderPage,
  type Thread,
} from '../thread.ts';
import { connectVisitorSocket } from '../visitor-socket.ts';

export interface LiveThread extends Thread {
  isLoading: boolean;
  isDisconnected: boolean;
  hasLoadError: boolean;
  addMessage: (message: VisitorMessage) => void;
  /** Loads the latest page, or the older one at `cursor`. */
  loadPage: (cursor?: string) => Promise<void>;
}

export function useThread(token: string, onInvalidToken: () => void): LiveThread {
  const [thread, setThread] = useState(EMPTY_THREAD);
  const [isLoading, setIsLoading] = useState(true);
  const [isDisconnected, setIsDisconnected] = useState(false);
  const [hasLoadError, setHasLoadError] = useState(false);

  const addMessage = useCallback((message: VisitorMessage) => {
    setThread((current) => mergeMessages(current, [message]));
  }, []);

  const loadPage = useCallback(
    async (cursor?: string) => {
      setIsLoading(true);
      try {
        const { data: page } = await listVisitorMessages({ auth: token, query: { cursor } });
        setThread((current) => (cursor ? mergeOlderPage(current, page) : mergeLatestPage(current, page)));
        setHasLoadError(false);
      } catch (error) {
        if (getErrorCode(error) === 'unauthenticated') onInvalidToken();
        else setHasLoadError(true);
      } finally {
        setIsLoading(false);
      }
    },
    [token, onInvalidToken],
  );

  useEffect(() => {
    void loadPage();
    return connectVisitorSocket(token, {
      onConnect: () => {
        setIsDisconnected(false);
        void loadPage();
      },
      onDisconnect: () => setIsDisconnected(true),
      onMessage: addMessage,
      onInvalidToken,
    });
  }, [token, loadPage, addMessage, onInvalidToken]);

  const hasGap = hasSequenceGap(thread);
  const lastSequence = thread.messages.at(-1)?.sequence;
  useEffect(() => {
    if (hasGap) void loadPage();
  }, [hasGap, lastSequence, loadPage]);

  return { ...thread, isLoading, isDisconnected, hasLoadError, addMessage, loadPage };
}
