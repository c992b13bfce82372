import type { VNode } from 'preact';

const ICON_PATHS = {
  close: 'm6 6 12 12M18 6 6 18',
  file: 'M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9Zm0 0v6h6',
  paperclip: 'M17.5 7v9a5.5 5.5 0 0 1-11 0V6.2a3.7 3.7 0 0 1 7.4 0v9.5a1.9 1.9 0 0 1-3.8 0V8',
  chat: 'M12 3.5a8.5 8.5 0 0 0-7.4 12.7L3.5 20.5l4.3-1.1A8.5 8.5 0 1 0 12 3.5Z',
  chevronDown: 'm5 9 7 7 7-7',
  arrowUp: 'M12 19V5m-6.5 6.5L12 5l6.5 6.5',
  star: 'm12 2.8 2.8 5.9 6.4.9-4.7 4.5 1.2 6.4-5.7-3.1-5.7 3.1 1.2-6.4-4.7-4.5 6.4-.9Z',
  checkmark: 'm4.5 13 5 5 10-12',
};

export function Icon({ name }: { name: keyof typeof ICON_PATHS }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
