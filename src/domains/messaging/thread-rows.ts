import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

const GROUPING_WINDOW_MINUTES = 5;

/** Anything that a thread shows in time order: a message, an outbox entry or an activity line. */
export interface ThreadItem {
  id: string;
  occurredAt: string;
  /** Consecutive items with the same key are grouped. */
  authorKey: string;
}

/** Which part of a thread is loaded, and how to load the rest. */
export interface ThreadWindowProps {
  /** Changes when the items are replaced by another part of the thread. */
  windowKey?: string;
  /** The item to scroll to and highlight. A new `jumpCount` does so again. */
  target?: { id: string; jumpCount: number };
  hasOlderItems: boolean;
  onLoadOlderItems: () => void;
  hasNewerItems?: boolean;
  onLoadNewerItems?: () => void;
  onShowLatestItems?: () => void;
}

export interface ThreadRow<TItem> {
  item: TItem;
  startsDay: boolean;
  isGrouped: boolean;
}

/** `items` and the result are newest first. */
export function buildThreadRows<TItem extends ThreadItem>(items: TItem[]): ThreadRow<TItem>[] {
  return items.map((item, index) => {
    const olderItem = items[index + 1];
    if (!olderItem || !isSameDay(olderItem.occurredAt, item.occurredAt))
      return { item, startsDay: true, isGrouped: false };

    const isRecent = differenceInMinutes(item.occurredAt, olderItem.occurredAt) < GROUPING_WINDOW_MINUTES;
    return { item, startsDay: false, isGrouped: isRecent && olderItem.authorKey === item.authorKey };
  });
}
