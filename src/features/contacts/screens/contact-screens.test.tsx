import { randomUUID } from 'node:crypto';
import { attachPickedFiles } from '@/domains/attachments/draft-files.store';
import { createContactQuery } from '@/domains/contacts/contact-queries';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { getDraft, saveDraft } from '@/domains/messaging/drafts.store';
import { getNoteDraftKey, noteOutboxKind } from '@/domains/notes/notes.service';
import { zContactDetail } from '@/infrastructure/api/generated/zod.gen';
import { readPersistedData } from '@/infrastructure/cache/cache-persistence';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { createOutboxService, enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { useOutboxStore } from '@/infrastructure/outbox/outbox.store';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContact, buildContactOverview } from '@test/factories/contact.factory';
import { buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { adapters, server, startTestSession } from '@test/test-session';
import { erasureSyncService } from '../erasure/erasure-sync.service';
import { ContactScreen } from './contact.screen';
import { ContactsScreen } from './contacts.screen';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('ContactsScreen', () => {
  function renderContacts(response) {
    server.respondTo('GET /contacts', response);
    return renderScreen(ContactsScreen);
  }

  it('shows the empty state', async () => {
    await renderContacts(buildPage());

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });

  it('shows the error view when nothing is cached', async () => {
    await renderContacts(DROPPED_CONNECTION);

    expect(await screen.findByText('Couldn’t load your contacts')).toBeOnTheScreen();
  });

  it('restores the default order on Clear filters', async () => {
    await renderContacts(buildPage([buildContact()]));
    await pressButton('Filter and sort');
    fireEvent.press(await screen.findByRole('tab', { name: 'Recent activity' }));

    await pressButton('Clear filters');

    expect(await screen.findByRole('tab', { name: 'Name', selected: true })).toBeOnTheScreen();
  });

  it('starts one section per initial', async () => {
    await renderContacts(buildPage(['3M', 'Aisha', 'Amara', 'Ben'].map((name) => buildContact({ name }))));
    await screen.findByText('Ben');

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

    expect(headings).toEqual(['Contacts', '#', 'A', 'B']);
  });

  it("shortens a pasted text to the API's limit", async () => {
    await renderContacts(({ query }) => buildPage(query.search?.length === 200 ? [buildContact()] : []));

    fireEvent.changeText(screen.getByLabelText('Name, company, phone or email'), 'x'.repeat(201));

    expect(await screen.findByText('Lucía Fernández')).toBeOnTheScreen();
  });

  it('searches for the typed text', async () => {
    await renderContacts(({ query }) => buildPage(query.search === '0117' ? [buildContact()] : []));

    fireEvent.changeText(screen.getByLabelText('Name, company, phone or email'), ' 0117');

    expect(await screen.findByText('Lucía Fernández')).toBeOnTheScreen();
  });
});

describe('ContactScreen', () => {
  async function renderContact(overrides = {}, role = 'manager') {
    const contact = buildContact(overrides);
    server.respondTo(`GET /contacts/${contact.id}`, contact);
    server.respondTo(
      `GET /contacts/${contact.id}/overview`,
      buildContactOverview({ conversationCount: 3, noteCount: 1, colleagueCount: 2 }),
    );
    server.respondTo(`GET /contacts/${contact.id}/timeline`, buildPage());
    return renderScreen(ContactScreen, { params: { contactId: contact.id }, profile: buildProfile({ role }) });
  }

  it("opens the contact's colleagues", async () => {
    const { navigationActions } = await renderContact({ org: 'Casa Verde' });

    fireEvent.press(await screen.findByText('2 colleagues'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'ContactGroup', params: { org: 'Casa Verde' } } }]);
  });

  it('starts a conversation with the pressed address', async () => {
    const { navigationActions } = await renderContact({ phones: [{ value: '+442079460231', label: null }] });
    fireEvent.press(await screen.findByText('+44 20 7946 0231'));

    await pressButton('New conversation');

    expect(navigationActions).toMatchObject([{ payload: { params: { address: '+442079460231' } } }]);
  });

  it('shares an escaped vCard under a safe file name', async () => {
    await renderContact({
      name: '../Lucía F.',
      org: 'Verde; Inc',
      phones: [{ value: '+34612555014', label: 'mobile' }],
    });

    await pressButton('More actions');
    await pressButton('Share contact');

    await waitFor(() => expect(adapters.fileTransfer.shareFile).toHaveBeenCalled());
    expect(adapters.fileTransfer.saveTextDownload).toHaveBeenCalledWith(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:../Lucía F.\r\nN:F.;../Lucía;;;\r\nORG:Verde\\; Inc\r\nTEL;TYPE=CELL:+34612555014\r\nEND:VCARD\r\n',
      'contacts/Lucía F.vcf',
    );
  });

  it("shares the archive of the contact's data", async () => {
    const id = randomUUID();
    server.respondTo(`GET /contacts/${id}/export`, { url: 'https://kontor.test/archive' });
    await renderContact({ id });

    await pressButton('More actions');
    await pressButton('Export this contact’s data');

    const expectedFile = { name: 'Lucía Fernández.zip', mime: 'application/zip' };
    await waitFor(() => expect(adapters.fileTransfer.shareFile).toHaveBeenCalledWith(expect.any(String), expectedFile));
  });

  it('says what a deletion takes with it', async () => {
    await renderContact({ org: 'Casa Verde' });
    await screen.findByText('2 colleagues');

    await pressButton('More actions');
    await pressButton('Delete contact');

    expect(await screen.findByText(/also deletes 3 conversations and 1 note/)).toBeOnTheScreen();
  });

  it("offers an agent no way to remove another member's contact", async () => {
    await renderContact({}, 'agent');

    await pressButton('More actions');

    await screen.findByText('Block');
    expect(screen.queryByText(/Delete contact|Erase all data/)).toBeNull();
  });

  it('offers to restore a deleted contact', async () => {
    await renderContact({ deletedAt: '2027-01-04T09:00:00.000Z' });

    expect(await screen.findByRole('button', { name: 'Restore contact' })).toBeOnTheScreen();
  });
});

describe('an erasure on another phone', () => {
  const contact = buildContact();
  const erasedConversationId = randomUUID();
  const otherConversationId = randomUUID();
  const services = [createOutboxService([noteOutboxKind]), erasureSyncService];

  async function waitForRemoval() {
    await waitFor(() => expect(adapters.fileTransfer.clearDownloads).toHaveBeenCalled());
  }

  async function reportErasure() {
    server.respondTo('GET /contact-erasures/count', { count: 1 });
    await server.sockets.replayEvents(['resource:changed', { resource: 'contact_erasure' }]);
    await waitForRemoval();
  }

  beforeEach(async () => {
    jest.spyOn(adapters.fileTransfer, 'clearDownloads');
    server.respondTo('GET /contact-erasures/count', { count: 0 });
    server.respondTo('POST /contact-erasures/lookup', { existingIds: [otherConversationId] });
    await startTestSession({ services });
  });

  it('removes the stored record', async () => {
    const query = createContactQuery(contact.id);
    server.respondTo(`GET /contacts/${contact.id}`, contact);
    await getQueryController(query).refetch();

    await reportErasure();

    await waitFor(() => expect(readPersistedData(query.key, zContactDetail)).toBeUndefined());
  });

  it.each([
    ['reply', getReplyDraftKey(erasedConversationId)],
    ['note', getNoteDraftKey({ contactId: contact.id, conversationId: null })],
  ])('removes the draft of a %s', async (_kind, draftKey) => {
    saveDraft(draftKey, 'Dear Lucía');

    await reportErasure();

    expect(getDraft(draftKey)).toBe('');
  });

  it("deletes a draft's files", async () => {
    const pickedFile = { uri: 'file:///picked', name: 'Quote.pdf', mime: 'application/pdf', kind: 'pdf' };
    await attachPickedFiles(getReplyDraftKey(erasedConversationId), [pickedFile]);

    await reportErasure();

    expect(adapters.fileTransfer.documentPaths.size).toBe(0);
  });

  it('removes an unsent note', async () => {
    await enqueueOutboxEntry(noteOutboxKind, contact.id, {
      contactId: contact.id,
      conversationId: null,
      body: 'Call.',
    });
    await waitFor(() => expect(useOutboxStore.getState().entries).toMatchObject([{ state: 'failed' }]));

    await reportErasure();

    expect(useOutboxStore.getState().entries).toEqual([]);
  });

  it('dismisses the notifications in the tray', async () => {
    await adapters.localNotifier.showNotification({ id: `customer_message:${erasedConversationId}` });

    await reportErasure();

    expect(adapters.localNotifier.shownNotifications).toEqual([]);
  });

  it('keeps the file of a recording in progress', async () => {
    const recordingStartMs = Date.now() - 5 * 60_000;

    await reportErasure();

    const [modifiedBefore] = adapters.fileTransfer.clearMediaFiles.mock.lastCall;
    expect(modifiedBefore.getTime()).toBeLessThan(recordingStartMs);
  });

  it("keeps another customer's draft", async () => {
    saveDraft(getReplyDraftKey(otherConversationId), 'Dear Tom');

    await reportErasure();

    expect(getDraft(getReplyDraftKey(otherConversationId))).toBe('Dear Tom');
  });

  it('is detected at the next start when its event was missed', async () => {
    saveDraft(getReplyDraftKey(erasedConversationId), 'Dear Lucía');
    server.respondTo('GET /contact-erasures/count', { count: 1 });

    await startTestSession({ services });
    await waitForRemoval();

    expect(getDraft(getReplyDraftKey(erasedConversationId))).toBe('');
  });
});
