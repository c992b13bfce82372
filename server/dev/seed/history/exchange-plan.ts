import { addHours, addMinutes, min, subDays, subHours } from 'date-fns';
import { convertToInstant, getLocalDate } from '../../../src/modules/shifts/company-days.ts';
import type { Seed } from '../seed-context.ts';
import { RATING_SCORES, REPLYING_AGENTS, ROUTINE_EXCHANGES } from './history.data.ts';
import { createRandomSource } from './random-source.ts';

// Longer than the longest range, so that the range starts with the usual number of open conversations.
const HISTORY_DAYS = 100;
// The sample conversations supply the latest hours, and stay at the top of the inbox.
const MIN_AGE_HOURS = 30;

/** A question that opens the conversation, its answer, and the close. */
export interface Exchange {
  question: string;
  answer: string;
  agentId: string;
  receivedAt: Date;
  repliedAt: Date;
  closedAt: Date;
  score: number;
}

/** Plans one customer's exchanges, oldest first. Replies get faster towards the present. */
export function planExchanges({ runtime, company, members }: Seed, customerName: string): Exchange[] {
  const { getNumber, pickItem } = createRandomSource(customerName);
  const now = runtime.clock.now();

  function pickDaytimeAfter(time: Date, maxDelayDays: number): Date {
    const date = getLocalDate(company.timeZone, addHours(time, getNumber(25, maxDelayDays * 24)));
    return addHours(convertToInstant(company.timeZone, date), getNumber(8, 17));
  }

  const exchanges: Exchange[] = [];
  let receivedAt = pickDaytimeAfter(subDays(now, HISTORY_DAYS), 10);
  while (receivedAt < subHours(now, MIN_AGE_HOURS)) {
    const { key, typicalReplyMinutes } = pickItem(REPLYING_AGENTS);
    const trendFactor = 1.7 - exchanges.length * 0.06;
    const repliedAt = addMinutes(receivedAt, typicalReplyMinutes * trendFactor * getNumber(0.6, 1.5));
    const closedAt = min([addHours(repliedAt, getNumber(2, 190)), subHours(now, getNumber(1, 28))]);
    const score = pickItem(RATING_SCORES);
    exchanges.push({
      ...pickItem(ROUTINE_EXCHANGES),
      agentId: members[key].id,
      receivedAt,
      repliedAt,
      closedAt,
      score,
    });
    receivedAt = pickDaytimeAfter(closedAt, 9);
  }
  return exchanges;
}
