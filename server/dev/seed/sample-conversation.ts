import type { Duration } from 'date-fns';
import type { MemberKey } from './members.data.ts';

export type SampleAuthor = 'customer' | MemberKey;

/** Messages that were sent a few minutes apart. */
interface SampleExchange {
  /** The time between the last of these messages and now. */
  age: Duration;
  messages: [author: SampleAuthor, body: string][];
}

/** The first member who replies becomes the assignee, unless `assignee` names another. */
export interface SampleConversation {
  contact: { name: string; org?: string; phone?: string; email?: string };
  assignee?: MemberKey;
  isClosed?: boolean;
  /** No member has read the last exchange. */
  isUnread?: boolean;
  /** Oldest first. The customer sends the first message. */
  exchanges: SampleExchange[];
}
