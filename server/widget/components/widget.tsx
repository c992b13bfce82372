import type { VNode } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import * as z from 'zod/mini';
import { createBrandColors } from '../brand-colors.ts';
import { GreetingContext } from '../greeting-context.ts';
import { useStoredState } from '../hooks/use-stored-state.hook.ts';
import { useWidgetConfig } from '../hooks/use-widget-config.hook.ts';
import { texts } from '../translations/locale.ts';
import { Conversation } from './conversation.tsx';
import { Launcher } from './launcher.tsx';
import { Panel } from './panel.tsx';
import { StartForm } from './start-form.tsx';

const tokenSchema = z.nullable(z.string());

export function Widget({ widgetKey }: { widgetKey: string }): VNode | null {
  const config = useWidgetConfig(widgetKey);
  const [token, setToken] = useStoredState(`${widgetKey}:token`, tokenSchema, null);
  const [isOpen, setIsOpen] = useState(false);
  const [unreadCount, setUnreadCount] = useState(0);
  const clearToken = useCallback(() => setToken(null), [setToken]);

  if (!config) return null;
  return (
    <div class="widget" style={config.color ? createBrandColors(config.color) : undefined}>
      <Launcher isOpen={isOpen} unreadCount={token ? unreadCount : 0} onToggle={() => setIsOpen(!isOpen)} />
      <Panel
        companyName={config.companyName}
        replyTargetMinutes={config.replyTargetMinutes}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <GreetingContext.Provider value={config.greeting ?? texts.greeting}>
          {token ? (
            <Conversation
              widgetKey={widgetKey}
              token={token}
              isOpen={isOpen}
              onInvalidToken={clearToken}
              onUnreadCountChange={setUnreadCount}
            />
          ) : (
            <StartForm widgetKey={widgetKey} onStart={setToken} />
          )}
        </GreetingContext.Provider>
      </Panel>
    </div>
  );
}
