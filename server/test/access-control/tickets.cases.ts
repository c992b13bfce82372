import { randomUUID } from 'node:crypto';
import {
  advanceTestTicket,
  buildNewTicket,
  createTestTicket,
  listTestCategories,
  postTestComment,
} from '../factories/ticket.factory.ts';

const CATEGORY_VALUES = { name: 'Workshop', icon: 'hammer', descriptionHint: '', defaultAssigneeId: null };

function createTicketCase(body = undefined, status = 'new') {
  return async (owner) => {
    const ticket = await createTestTicket(owner.admin);
    await advanceTestTicket(owner.admin, ticket, status);
    return { params: { ticketId: ticket.id }, body };
  };
}

function createListCase(query = {}) {
  return async (owner) => ({ query, privateText: (await createTestTicket(owner.member)).id });
}

function createCategoryCase(body = undefined) {
  return async (owner) => ({ params: { categoryId: (await listTestCategories(owner.admin))[0].id }, body });
}

export const accessCases = {
  listTickets: createListCase(),
  searchTickets: createListCase({ term: 'card reader' }),
  getTicketCounts: 'no_record_id',
  createTicket: async (owner) => ({ body: await buildNewTicket(owner.admin) }),
  updateTickets: async (owner) => ({
    body: { ticketIds: [(await createTestTicket(owner.member)).id], changes: { status: 'resolved' } },
  }),
  getTicket: createTicketCase(),
  updateTicket: createTicketCase({ priority: 'high' }),
  reopenTicket: createTicketCase({ commentId: randomUUID(), reason: 'It failed again.' }, 'resolved'),
  rateTicket: createTicketCase({ score: 5, comment: '' }, 'resolved'),
  closeTicketAsDuplicate: async (owner) =>
    createTicketCase({ originalTicketId: (await createTestTicket(owner.member)).id })(owner),
  markTicketRead: createTicketCase({ lastReadPublicSequence: 0, lastReadInternalSequence: 0 }),
  listTicketActivity: createTicketCase(),
  listTicketComments: createTicketCase(),
  createTicketComment: createTicketCase({ id: randomUUID(), visibility: 'public', body: 'Any news?' }),
  deleteTicketComment: async (owner) => {
    const ticket = await createTestTicket(owner.admin);
    return { params: { ticketId: ticket.id, commentId: (await postTestComment(owner.admin, ticket)).body.id } };
  },
  listTicketCategories: async (owner) => ({ privateText: (await listTestCategories(owner.admin))[0].id }),
  createTicketCategory: (owner) => ({
    body: { ...CATEGORY_VALUES, id: randomUUID(), defaultAssigneeId: owner.member.id },
  }),
  updateTicketCategory: createCategoryCase(CATEGORY_VALUES),
  deleteTicketCategory: createCategoryCase(),
  getSlaPolicies: 'no_record_id',
  updateSlaPolicies: 'no_record_id',
};
