import { useCallback, useEffect, useRef, useState } from 'preact/hooks';
import { getErrorCode } from '../api-client.ts';
import { listVisitorMessages, type ListVisitorMessagesResponse, type VisitorMessage } from '../generated/index.ts';
import {
  EMPTY_THREAD,
  hasSequenceGap,
  mergeLatestPage,
  mergeMessages,
  mergeOlderPage,
  type Thread,
} from '../thread.ts';
import type { VisitorSocket } from './use-visitor-socket.hook.ts';

const RELOAD_INTERVAL_MS = 60_000;

export interface LiveThread extends Thread {
  isLoading: boolean;
  isDisconnected: boolean;
  hasLoadError: boolean;
  addMessage: (message: VisitorMessage) => void;
  /** Loads the latest page, or the older one at `cursor`. */
  loadPage: (cursor?: string) => Promise<void>;
}

async function fetchPage(token: string, cursor?: string): Promise<ListVisitorMessagesResponse> {
  return (await listVisitorMessages({ auth: token, query: { cursor } })).data;
}

/** Reloads back to `oldestSequence`, because a loaded reply may have been deleted while the socket was closed. */
async function fetchLatestMessages(token: string, oldestSequence = Infinity): Promise<ListVisitorMessagesResponse> {
  let page = await fetchPage(token);
  while (page.nextCursor && (page.items.at(-1)?.sequence ?? 0) > oldestSequence) {
    const olderPage = await fetchPage(token, page.nextCursor);
    page = { ...olderPage, items: [...page.items, ...olderPage.items] };
  }
  return page;
}

export function useThread(token: string, socket: VisitorSocket, onInvalidToken: () => void): LiveThread {
  const [thread, setThread] = useState(EMPTY_THREAD);
  const [isLoading, setIsLoading] = useState(true);
  const [isDisconnected, setIsDisconnected] = useState(false);
  const [hasLoadError, setHasLoadError] = useState(false);
  const oldestSequenceRef = useRef<number | undefined>(undefined);

  useEffect(() => {
    oldestSequenceRef.current = thread.messages[0]?.sequence;
  }, [thread]);

  const addMessage = useCallback((message: VisitorMessage) => {
    setThread((current) => mergeMessages(current, [message]));
  }, []);

  const loadPage = useCallback(
    async (cursor?: string) => {
      setIsLoading(true);
      try {
        const page = await (cursor ? fetchPage(token, cursor) : fetchLatestMessages(token, oldestSequenceRef.current));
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
    // useVisitorSocket removes the listeners together with the socket.
    socket.on('connect', () => {
      setIsDisconnected(false);
      void loadPage();
    });
    socket.on('disconnect', () => setIsDisconnected(true));
    socket.on('connect_error', (error) => {
      if (error.message === 'unauthenticated') onInvalidToken();
      else setIsDisconnected(true);
    });
    socket.on('message:new', addMessage).on('message:updated', addMessage);
  }, [socket, loadPage, addMessage, onInvalidToken]);

  // No event arrives if the network blocks WebSockets, or if the server stops between a reply's commit and its event.
  useEffect(() => {
    const reloadTimer = setInterval(() => {
      if (!document.hidden) void loadPage();
    }, RELOAD_INTERVAL_MS);
    return () => clearInterval(reloadTimer);
  }, [socket, loadPage]);

  const hasGap = hasSequenceGap(thread);
  const lastSequence = thread.messages.at(-1)?.sequence;
  useEffect(() => {
    if (hasGap) void loadPage();
  }, [hasGap, lastSequence, loadPage]);

  return { ...thread, isLoading, isDisconnected, hasLoadError, addMessage, loadPage };
}
