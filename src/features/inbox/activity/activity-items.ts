import type { ConversationActivity, ConversationRating } from '@/infrastructure/api/generated';
import type { ConversationItem } from '../conversation-items';

interface LoadedRange {
  hasOlderItems: boolean;
  hasNewerItems?: boolean;
}

function createActivityItem(activity: ConversationActivity): ConversationItem {
  return { type: 'activity', activity, id: activity.id, occurredAt: activity.occurredAt, authorKey: 'activity' };
}

function createRatingItem(rating: ConversationRating): ConversationItem {
  return { type: 'rating', rating, id: rating.id, occurredAt: rating.createdAt, authorKey: 'rating' };
}

/**
 * Inserts activity and ratings between the items by time, and leaves out what lies beyond the loaded messages.
 * All lists are newest first. The items keep their order, and unsent replies stay at the end of the thread.
 */
export function insertActivityItems(
  items: ConversationItem[],
  activities: ConversationActivity[],
  ratings: ConversationRating[],
  { hasOlderItems, hasNewerItems }: LoadedRange,
): ConversationItem[] {
  const newestMessage = items.find(({ type }) => type === 'message');
  if (!newestMessage) return items;

  let remainingItems = [...activities.map(createActivityItem), ...ratings.map(createRatingItem)]
    .filter(({ occurredAt }) => !hasNewerItems || occurredAt <= newestMessage.occurredAt)
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
  const mergedItems: ConversationItem[] = [];
  for (const item of items) {
    const newerItems = remainingItems.filter(
      ({ occurredAt }) => item.type !== 'unsent' && occurredAt > item.occurredAt,
    );
    remainingItems = remainingItems.filter((activityItem) => !newerItems.includes(activityItem));
    mergedItems.push(...newerItems, item);
  }
  return hasOlderItems ? mergedItems : [...mergedItems, ...remainingItems];
}
