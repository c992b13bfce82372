import { useEffect } from 'react';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildMember, CURRENT_MEMBER_ID } from '@test/factories/member.factory';
import { buildNote } from '@test/factories/note.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { useNoteRows } from '../hooks/use-note-rows.hook';
import { useScrollToNote } from '../hooks/use-scroll-to-note.hook';
import { noteOutboxKind } from '../notes.service';
import { NotesPanel } from './notes-panel';

async function renderPanel(overrides = {}) {
  const note = buildNote({ body: 'Rear door.', authorId: CURRENT_MEMBER_ID, ...overrides });
  server.respondTo('GET /notes', buildPage([note]));
  server.respondTo('GET /notes/summary', { noteCount: 1, pinnedNotes: note.isPinned ? [note] : [] });
  server.respondTo('GET /members', buildPage([buildMember(), buildMember({ name: 'Dana Reid', role: 'member' })]));
  await renderScreen(() => <NotesPanel parent={note} />, { services: [createOutboxService([noteOutboxKind])] });
  await screen.findByText('Rear door.');
  return note;
}

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Add a team note'), text);
}

async function selectMenuAction(label) {
  fireEvent.press(screen.getByLabelText('Note actions'));
  fireEvent.press(await screen.findByText(label));
}

it('lists a pinned note once', async () => {
  await renderPanel({ isPinned: true });

  await screen.findByText('Pinned on this contact');

  expect(screen.getAllByText('Rear door.')).toHaveLength(1);
});

it('scrolls to a note only after the pinned notes above it have loaded', async () => {
  const note = buildNote();
  const scrollToIndex = jest.fn();
  let resolveSummary;
  const summary = new Promise((resolve) => (resolveSummary = resolve));
  server.respondTo('GET /notes', buildPage([note]));
  server.respondTo('GET /notes/summary', () => summary);
  function TestList() {
    const result = useNoteRows(note);
    const handleLoad = useScrollToNote({ current: { scrollToIndex } }, result, note.id);
    useEffect(() => handleLoad(), [handleLoad]);
    return <Text>{result.rows.length} rows</Text>;
  }
  await renderScreen(TestList);
  await screen.findByText('2 rows');

  resolveSummary({ noteCount: 2, pinnedNotes: [buildNote({ isPinned: true })] });

  await screen.findByText('4 rows');
  await waitFor(() => expect(scrollToIndex.mock.calls).toMatchObject([[{ index: 3 }]]));
});

it('sends a note that was written offline after reconnecting', async () => {
  const { contactId } = await renderPanel();
  server.respondTo('POST /notes', ({ body }) => buildNote(body));
  setOnline(false);
  typeNote('Call first.');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText('Queued');

  setOnline(true);

  await waitFor(() =>
    expect(server.listRequests('POST /notes')).toMatchObject([{ body: { contactId, body: 'Call first.' } }]),
  );
});

it("completes a colleague's name after @", async () => {
  await renderPanel();
  typeNote('Ask @kim');

  fireEvent.press(await screen.findByRole('button', { name: /Daniel Kim/ }));

  expect(screen.getByDisplayValue('Ask @Daniel Kim')).toBeOnTheScreen();
});

it('does not suggest a member without inbox access', async () => {
  await renderPanel();

  typeNote('@dan');

  await screen.findByRole('button', { name: /Daniel Kim/ });
  expect(screen.queryByText('Dana Reid')).toBeNull();
});

it("offers no edit for a colleague's note", async () => {
  await renderPanel({ authorId: buildMember().id });

  fireEvent.press(screen.getByLabelText('Note actions'));

  await screen.findByText('Pin to this contact');
  expect(screen.queryByText('Edit')).toBeNull();
});

it("offers a manager Delete for an automation's note", async () => {
  await renderPanel({ authorId: null, authorName: null });

  fireEvent.press(screen.getByLabelText('Note actions'));

  expect(await screen.findByText('Delete')).toBeOnTheScreen();
});

it('keeps the edited text when saving fails', async () => {
  const note = await renderPanel();
  server.respondTo(`PATCH /notes/${note.id}`, createErrorResponse(500, 'internal_error'));
  await selectMenuAction('Edit');
  fireEvent.changeText(screen.getByLabelText('Edit your note'), 'Side door.');

  fireEvent.press(screen.getByLabelText('Send'));

  await screen.findByText('Something went wrong on our side. Please try again.');
  expect(screen.getByDisplayValue('Side door.')).toBeOnTheScreen();
});

it('deletes a note after confirmation', async () => {
  const note = await renderPanel();
  server.respondTo(`DELETE /notes/${note.id}`);
  await selectMenuAction('Delete');

  fireEvent.press(await screen.findByText('Delete note'));

  await waitFor(() => expect(server.listRequests(`DELETE /notes/${note.id}`)).toHaveLength(1));
});
