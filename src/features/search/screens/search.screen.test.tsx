import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '@test/factories/contact.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { SearchScreen } from './search.screen';

const match = {
  id: randomUUID(),
  contactId: randomUUID(),
  contactName: 'Tom Becker',
  conversationId: randomUUID(),
  authorId: null,
  authorName: null,
  excerpt: { text: 'In walnut', highlights: [{ start: 3, end: 7 }] },
};
const messageMatch = { ...match, sequence: 7, channel: 'webchat', sentAt: new Date().toISOString() };

async function renderSearch({
  contacts = buildPage(),
  messages = buildPage(),
  notes = buildPage(),
  term = 'waln',
} = {}) {
  server.respondTo('GET /contacts', contacts);
  server.respondTo('GET /search/messages', messages);
  server.respondTo('GET /search/notes', notes);
  const result = await renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByLabelText('Search the inbox'), 'w');
  fireEvent.changeText(screen.getByLabelText('Search the inbox'), 'wal');
  fireEvent.changeText(screen.getByLabelText('Search the inbox'), term);
  return result;
}

it('skips the intermediate terms of a burst of keystrokes', async () => {
  await renderSearch();

  await screen.findByText('Nothing found');

  expect(server.listRequests('GET /search/messages').map(({ query }) => query.term)).not.toContain('wal');
});

it('searches again when the term changes', async () => {
  await renderSearch();
  await screen.findByText('Nothing found');
  server.respondTo('GET /search/messages', buildPage([messageMatch]));

  fireEvent.changeText(screen.getByLabelText('Search the inbox'), 'walnut');

  expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
});

it('opens the thread at a matching message', async () => {
  const { navigationActions } = await renderSearch({ messages: buildPage([messageMatch]) });

  fireEvent.press(await screen.findByText('waln'));

  expect(navigationActions).toMatchObject([
    { payload: { params: { conversationId: match.conversationId, messageSequence: 7 } } },
  ]);
});

it('opens the Notes tab of a matching note', async () => {
  const { navigationActions } = await renderSearch({ notes: buildPage([match]) });

  fireEvent.press(await screen.findByText('on Tom Becker'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Conversation', params: { tab: 'notes', noteId: match.id } } },
  ]);
});

it("opens the contact's Notes tab for a note without a conversation", async () => {
  const { navigationActions } = await renderSearch({ notes: buildPage([{ ...match, conversationId: null }]) });

  fireEvent.press(await screen.findByText('on Tom Becker'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Contact', params: { contactId: match.contactId, tab: 'notes', noteId: match.id } } },
  ]);
});

it('opens a matching contact', async () => {
  const contact = buildContact({ name: 'Eva Walner' });
  const { navigationActions } = await renderSearch({ contacts: buildPage([contact]) });

  fireEvent.press(await screen.findByText('Waln'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Contact', params: { contactId: contact.id } } }]);
});

describe('a matching contact', () => {
  const contacts = buildPage([
    buildContact({ name: 'Søren Walner', org: 'Studio Nord', email: 'office@example.com', phone: '+442079460143' }),
  ]);

  it.each([
    { term: '79460143', expected: '7946 0143' },
    { term: '(020) 7946', expected: '20 7946' },
    { term: 'walner nord', expected: 'Nord' },
    { term: 'soren', expected: 'Søren' },
  ])('highlights "$expected" for the term "$term"', async ({ term, expected }) => {
    await renderSearch({ contacts, term });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows the matching detail first', async () => {
    await renderSearch({ contacts, term: '7946' });

    expect(await screen.findByText('+44 20 7946 0143 · Studio Nord · office@example.com')).toBeOnTheScreen();
  });
});

it('offers See all for a section with another page', async () => {
  const { navigationActions } = await renderSearch({ messages: buildPage([messageMatch], 'cursor') });

  fireEvent.press(await screen.findByText('See all'));

  expect(navigationActions).toMatchObject([{ payload: { params: { section: 'messages', term: 'waln' } } }]);
});

it('shows the error view when a request fails', async () => {
  await renderSearch({ messages: createErrorResponse(500, 'internal_error') });

  expect(await screen.findByText('Couldn’t search')).toBeOnTheScreen();
});
