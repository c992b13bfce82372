import type { VNode } from 'preact';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

const MAX_BADGE_COUNT = 9;

interface LauncherProps {
  isOpen: boolean;
  unreadCount: number;
  onToggle: () => void;
}

export function Launcher({ isOpen, unreadCount, onToggle }: LauncherProps): VNode {
  const hasBadge = !isOpen && unreadCount > 0;
  return (
    <>
      <button
        type="button"
        class="launcher"
        aria-label={isOpen ? texts.minimizeChat : texts.openChat}
        aria-expanded={isOpen}
        onClick={onToggle}
      >
        <Icon name={isOpen ? 'chevronDown' : 'chat'} />
        {hasBadge && <span class="badge">{unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}</span>}
      </button>
      <span class="visually-hidden" role="status">
        {hasBadge && texts.formatUnreadCount(unreadCount)}
      </span>
    </>
  );
}
