import { randomUUID } from 'node:crypto';
import { addHours, addMinutes, subMinutes } from 'date-fns';
import type { Insertable } from 'kysely';
import type { Tickets } from '../../../src/infrastructure/database/schema.generated.ts';
import { addDaysToDate, convertToInstant, getLocalDate, getWeekday } from '../../../src/modules/shifts/company-days.ts';
import type { MemberKey } from '../members.data.ts';
import type { Seed } from '../seed-context.ts';
import { SAMPLE_TICKETS } from '../tickets.data.ts';
import { RATING_SCORES, ROUTINE_TICKETS } from './history.data.ts';
import { createRandomSource } from './random-source.ts';

const HISTORY_DAYS = 90;
const DAILY_COUNT_CYCLE = [2, 3, 1, 2, 1, 2, 1, 1, 2, 1, 1];
const RAISERS: MemberKey[] = ['priya', 'grace', 'jonas', 'ines', 'marek', 'leila', 'callum'];
const FIRST_RESPONSE_TARGET_MINUTES = 4 * 60;
const RESOLUTION_TARGET_MINUTES = 72 * 60;

/** Newest first, with one entry per ticket. Nothing is resolved on a Sunday. */
function listResolutionDates(today: string): string[] {
  return Array.from({ length: HISTORY_DAYS - 1 }, (_value, index) => addDaysToDate(today, -1 - index))
    .filter((date) => getWeekday(date) !== 0)
    .flatMap((date, index) => Array<string>(DAILY_COUNT_CYCLE[index % DAILY_COUNT_CYCLE.length] ?? 0).fill(date));
}

/** The numbers below and between those of the sample tickets, highest first. */
function listUnusedNumbers(): number[] {
  const usedNumbers = SAMPLE_TICKETS.map(({ number }) => number);
  const lastNumber = Math.max(...usedNumbers);
  return Array.from({ length: lastNumber }, (_value, index) => lastNumber - index).filter(
    (number) => !usedNumbers.includes(number),
  );
}

function buildTicket(
  { company, members }: Seed,
  categoryIds: Map<string, string>,
  number: number,
  date: string,
): Insertable<Tickets> {
  const { getNumber, pickItem } = createRandomSource(`ticket ${number}`);
  const { category, assignee, title, description } = pickItem(ROUTINE_TICKETS);
  const categoryId = categoryIds.get(category);
  if (!categoryId) throw new Error(`The ticket category ${category} is missing.`);

  // Both ranges exceed their targets, so that about one ticket in seven is late.
  const firstResponseMinutes = Math.round(getNumber(0.05, 1.08) * FIRST_RESPONSE_TARGET_MINUTES);
  const resolutionMinutes = Math.round(getNumber(0.1, 1.08) * RESOLUTION_TARGET_MINUTES);
  const resolvedAt = addHours(convertToInstant(company.timeZone, date), getNumber(9, 17));
  const createdAt = subMinutes(resolvedAt, resolutionMinutes);
  return {
    id: randomUUID(),
    companyId: company.id,
    number,
    title,
    description,
    categoryId,
    priority: 'normal',
    status: 'closed',
    closeReason: 'completed',
    raisedBy: members[pickItem(RAISERS)].id,
    assigneeId: members[assignee].id,
    ratingScore: pickItem(RATING_SCORES),
    createdAt,
    resolvedAt,
    lastActivityAt: resolvedAt,
    firstRespondedAt: addMinutes(createdAt, firstResponseMinutes),
    firstResponseMinutes,
    firstResponseTargetMinutes: FIRST_RESPONSE_TARGET_MINUTES,
    firstResponseDueAt: addMinutes(createdAt, FIRST_RESPONSE_TARGET_MINUTES),
    resolutionMinutes,
    resolutionTargetMinutes: RESOLUTION_TARGET_MINUTES,
    resolutionDueAt: addMinutes(createdAt, RESOLUTION_TARGET_MINUTES),
  };
}

/** Inserts closed tickets in bulk: the services would take many seconds. */
export async function seedTicketHistory(seed: Seed): Promise<void> {
  const { database, clock } = seed.runtime;
  const categories = await database
    .selectFrom('ticketCategories')
    .select(['id', 'name'])
    .where('companyId', '=', seed.company.id)
    .execute();
  const categoryIds = new Map(categories.map(({ id, name }) => [name, id]));
  const dates = listResolutionDates(getLocalDate(seed.company.timeZone, clock.now()));

  const tickets = listUnusedNumbers().flatMap((number, index) => {
    const date = dates[index];
    return date ? buildTicket(seed, categoryIds, number, date) : [];
  });
  await database.insertInto('tickets').values(tickets).execute();
}
