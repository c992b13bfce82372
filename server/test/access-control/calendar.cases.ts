import { buildEventInput, createTestEvent, TEST_WEEK } from '../factories/calendar-event.factory.ts';

async function createListCase(owner) {
  return { query: TEST_WEEK, privateText: (await createTestEvent(owner.admin)).id };
}

function createEventCase(body?) {
  return async (owner) => ({ params: { eventId: (await createTestEvent(owner.admin)).id }, body });
}

export const accessCases = {
  getCalendar: createListCase,
  listEvents: createListCase,
  createEvent: async (owner) => ({ body: buildEventInput({ attendeeIds: [owner.agent.id] }) }),
  getEvent: createEventCase(),
  updateEvent: createEventCase(buildEventInput()),
  deleteEvent: createEventCase(),
};
