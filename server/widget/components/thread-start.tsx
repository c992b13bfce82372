import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { GreetingContext } from '../greeting-context.ts';
import type { LiveThread } from '../hooks/use-thread.hook.ts';
import { texts } from '../translations/locale.ts';

/** What precedes the oldest loaded message: the greeting, a spinner, or the button that loads an older page. */
export function ThreadStart({ thread }: { thread: LiveThread }): VNode | null {
  const greeting = useContext(GreetingContext);
  const { isLoaded, isLoading, olderPageCursor, loadPage } = thread;
  if (!isLoaded) return isLoading ? <span class="spinner" role="progressbar" aria-label={texts.loading} /> : null;
  if (olderPageCursor === null) return <p class="bubble from-company">{greeting}</p>;
  return (
    <button type="button" class="text-button" disabled={isLoading} onClick={() => void loadPage(olderPageCursor)}>
      {isLoading ? texts.loading : texts.loadEarlier}
    </button>
  );
}
