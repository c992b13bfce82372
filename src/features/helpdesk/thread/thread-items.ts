import type { TicketActivity, TicketComment, TicketReadState } from '@/infrastructure/api/generated';
import type { Page } from '@/infrastructure/cache/paginated-query';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { CommentPayload } from './comments.service';

export type TicketThreadItem = { id: string; occurredAt: string } & (
  | { type: 'comment'; comment: TicketComment }
  | { type: 'activity'; activity: TicketActivity }
  | { type: 'unsent'; entry: OutboxEntry<CommentPayload> }
);

/** Each page is newest first, and undefined until it loads. */
interface ThreadSources {
  commentPages: (Page<TicketComment> | undefined)[];
  activityPage: Page<TicketActivity> | undefined;
  entries: OutboxEntry<CommentPayload>[];
}

function createCommentItem(comment: TicketComment): TicketThreadItem {
  return { type: 'comment', comment, id: comment.id, occurredAt: comment.createdAt };
}

function createActivityItem(activity: TicketActivity): TicketThreadItem {
  return { type: 'activity', activity, id: activity.id, occurredAt: activity.occurredAt };
}

function convertPage<TRecord>(
  page: Page<TRecord> | undefined,
  createItem: (record: TRecord) => TicketThreadItem,
): Page<TicketThreadItem> {
  return { items: page?.items.map(createItem) ?? [], nextCursor: page?.nextCursor ?? null };
}

function coversTime({ items, nextCursor }: Page<TicketThreadItem>, time: string): boolean {
  return nextCursor === null || (items.at(-1)?.occurredAt ?? time) <= time;
}

/** Merges the sources oldest first, back to the time that all of them cover. Unsent comments come last. */
export function buildThreadItems({ commentPages, activityPage, entries }: ThreadSources): TicketThreadItem[] {
  const pages = [
    ...commentPages.map((page) => convertPage(page, createCommentItem)),
    convertPage(activityPage, createActivityItem),
  ];
  const storedItems = pages
    .flatMap(({ items }) => [...items].reverse())
    .filter(({ occurredAt }) => pages.every((page) => coversTime(page, occurredAt)))
    .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
  const unsentItems = entries
    .filter((entry) => !storedItems.some(({ id }) => id === entry.id))
    .map((entry): TicketThreadItem => ({ type: 'unsent', entry, id: entry.id, occurredAt: entry.createdAt }));
  return [...storedItems, ...unsentItems];
}

function isUnreadComment(comment: TicketComment, memberId: string, readState: TicketReadState): boolean {
  const { lastReadPublicSequence, lastReadInternalSequence } = readState;
  const lastReadSequence = comment.visibility === 'internal' ? lastReadInternalSequence : lastReadPublicSequence;
  return comment.sequence > lastReadSequence && comment.authorId !== memberId && comment.deletedAt === null;
}

export function findFirstUnreadId(
  items: TicketThreadItem[],
  memberId: string,
  readState: TicketReadState,
): string | undefined {
  return items.find((item) => item.type === 'comment' && isUnreadComment(item.comment, memberId, readState))?.id;
}
