import type { RequestContext } from '../../infrastructure/context.ts';
import { createPage, type Page } from '../../infrastructure/http/pagination.ts';
import { createExcerpt } from '../../infrastructure/search/excerpt.ts';
import type { TicketSearchQuery } from './ticket-input.schemas.ts';
import {
  type MatchRow,
  selectCommentMatches,
  selectNumberMatches,
  selectTicketMatches,
} from './ticket-search.repository.ts';
import { selectTicketViews } from './ticket-view.repository.ts';
import type { TicketMatch } from './tickets.schemas.ts';

const TICKET_NUMBER_PATTERN = /^#?(\d{1,9})$/;

function compareNewestFirst(first: MatchRow, second: MatchRow): number {
  return second.createdAt.getTime() - first.createdAt.getTime() || (second.id > first.id ? 1 : -1);
}

/** Both tables are ordered by (createdAt, id), so one cursor pages through their merged matches. */
async function searchTexts(context: RequestContext, query: TicketSearchQuery): Promise<Page<MatchRow>> {
  const tableQuery = { ...query, limit: query.limit + 1 };
  const matches = await Promise.all([
    selectTicketMatches(context, tableQuery),
    selectCommentMatches(context, tableQuery),
  ]);
  return createPage(matches.flat().sort(compareNewestFirst), query.limit, ({ createdAt, id }) => [createdAt, id]);
}

async function searchNumber(context: RequestContext, { term, cursor }: TicketSearchQuery): Promise<MatchRow[]> {
  const digits = TICKET_NUMBER_PATTERN.exec(term)?.[1];
  return digits && !cursor ? selectNumberMatches(context, Number(digits)) : [];
}

/** The ticket whose number is the term comes first, then the newest matches. A page lists each ticket once. */
export async function searchTickets(context: RequestContext, query: TicketSearchQuery): Promise<Page<TicketMatch>> {
  const [numberMatches, textPage] = await Promise.all([searchNumber(context, query), searchTexts(context, query)]);
  const matches = [...numberMatches, ...textPage.items].filter(
    (match, index, all) => all.findIndex(({ ticketId }) => ticketId === match.ticketId) === index,
  );
  const ticketIds = matches.map(({ ticketId }) => ticketId);
  const tickets = await selectTicketViews(context, ticketIds);

  const items = matches.flatMap(({ ticketId, text, visibility }) => {
    const ticket = tickets.find((candidate) => candidate.id === ticketId);
    // With the ticket's id, a client drops the match that a later page has for the same ticket.
    return ticket ? { id: ticket.id, ticket, visibility, excerpt: createExcerpt(text, query.term) } : [];
  });
  return { items, nextCursor: textPage.nextCursor };
}
