import type { VNode } from 'preact';
import type { LiveThread } from '../hooks/use-thread.hook.ts';
import { texts } from '../translations/locale.ts';

export function ConnectionBanner({ thread }: { thread: LiveThread }): VNode | null {
  if (thread.isDisconnected)
    return (
      <p class="banner" role="status">
        {texts.reconnecting}
      </p>
    );
  if (!thread.hasLoadError) return null;
  return (
    <p class="banner" role="alert">
      {texts.loadFailed}
      <button type="button" class="text-button" onClick={() => void thread.loadPage()}>
        {texts.retry}
      </button>
    </p>
  );
}
