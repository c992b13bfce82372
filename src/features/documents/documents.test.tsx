import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { DocumentMessageContent } from '@/domains/documents/components/document-message-content';
import { deactivateSession } from '@/domains/session/session-lifecycle';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { buildFileDownload } from '@test/factories/attachment.factory';
import { buildChatGroup } from '@test/factories/chat.factory';
import { buildDirectory, buildDocument } from '@test/factories/document.factory';
import { buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { adapters, server, setOnline, startTestSession } from '@test/test-session';
import { listCachedDocumentIds } from './cached-documents';
import { documentRevalidationService } from './document-revalidation.service';
import { DocumentScreen } from './screens/document.screen';
import { DocumentsScreen } from './screens/documents.screen';
import { OfflineDocumentsScreen } from './screens/offline-documents.screen';

const services = [documentRevalidationService, createOutboxService([chatMessageOutboxKind])];

function renderRoot(entries, role = 'member') {
  server.respondTo('GET /document-directories/entries', buildPage(entries));
  return renderScreen(DocumentsScreen, { services, profile: buildProfile({ role }) });
}

function renderViewer(document, response = document) {
  server.respondTo(`GET /documents/${document.id}`, response);
  server.respondTo(`GET /files/${document.storageKey}`, buildFileDownload());
  return renderScreen(DocumentScreen, { services, params: { documentId: document.id } });
}

describe('the list', () => {
  it("shows a document's size and date", async () => {
    await renderRoot([buildDocument()]);

    expect(await screen.findByText(/^640 KB · .*Mar.* 2020$/)).toBeOnTheScreen();
  });

  it.each([
    [0, 'Empty'],
    [100, '99+ documents'],
  ])('describes a directory with a documentCount of %i', async (documentCount, expectedText) => {
    await renderRoot([buildDirectory({ documentCount })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a member no upload', async () => {
    await renderRoot([]);

    await screen.findByText('No documents yet');
    expect(screen.queryByLabelText('Upload documents')).toBeNull();
  });

  it("names a search result's directory", async () => {
    server.respondTo('GET /documents', buildPage([buildDocument({ folderPath: '/Sales/Contracts' })]));
    await renderRoot([]);

    fireEvent.changeText(screen.getByLabelText('Search all documents'), 'price');

    expect(await screen.findByText(/^Sales › Contracts · /)).toBeOnTheScreen();
  });

  it("passes the document's link to the share sheet", async () => {
    const document = buildDocument();
    await renderRoot([document]);

    fireEvent.press(await screen.findByLabelText('Share Price list.pdf'));
    fireEvent.press(await screen.findByText('Share link'));

    expect(adapters.fileTransfer.shareLink).toHaveBeenCalledWith(document.shareUrl);
  });
});

describe('a persisted directory listing', () => {
  it('loses a hidden document that was never opened', async () => {
    const visibleDocument = buildDocument({ name: 'Care guide.pdf' });
    const options = { services, params: { directoryId: randomUUID() } };
    server.respondTo('GET /document-directories/entries', buildPage([visibleDocument, buildDocument()]));
    await renderScreen(DocumentsScreen, options);
    await screen.findByText('Price list.pdf');
    screen.unmount();

    server.respondTo('POST /documents/lookup', [visibleDocument]);
    await startTestSession({ services });
    await waitFor(() => expect(server.listRequests('POST /documents/lookup')).not.toEqual([]));
    await waitFor(() => expect(listCachedDocumentIds()).toEqual([visibleDocument.id]));

    server.respondTo('POST /documents/lookup', DROPPED_CONNECTION);
    server.respondTo('GET /document-directories/entries', DROPPED_CONNECTION);
    await renderScreen(DocumentsScreen, options);
    await screen.findByText('Care guide.pdf');
    expect(screen.queryByText('Price list.pdf')).toBeNull();
  });
});

describe('sharing to a chat while offline', () => {
  const document = buildDocument();
  const group = buildChatGroup();

  beforeEach(async () => {
    server.respondTo('GET /chat/threads', buildPage([group, buildChatGroup({ name: 'Deliveries' })]));
    await renderRoot([document]);
    fireEvent.press(await screen.findByLabelText('Share Price list.pdf'));
    fireEvent.press(await screen.findByText('Send to a chat'));
    await screen.findByText('Showroom team');
    setOnline(false);
  });

  it('sends the queued document on reconnect', async () => {
    fireEvent.press(screen.getByText('Showroom team'));
    await screen.findByText(/^Queued for Showroom team/);

    setOnline(true);

    await waitFor(() =>
      expect(server.listRequests(`POST /documents/${document.id}/shares`)).toMatchObject([
        { body: { threadId: group.id } },
      ]),
    );
  });

  it('searches the cached chats', async () => {
    server.respondTo('GET /chat/threads', DROPPED_CONNECTION);

    fireEvent.changeText(screen.getByLabelText('Search people and groups'), 'deliv');

    await waitForElementToBeRemoved(() => screen.queryByText('Showroom team'));
    expect(await screen.findByText('Deliveries')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it("shows the download's progress", async () => {
    adapters.fileTransfer.downloadDocument.mockImplementationOnce(
      (_url, _path, { onProgress }) => new Promise(() => onProgress(0.4)),
    );

    await renderViewer(buildDocument());

    expect(await screen.findByRole('progressbar', { name: 'Downloading', value: { now: 40 } })).toBeOnTheScreen();
  });

  it('retries a failed download', async () => {
    adapters.fileTransfer.downloadDocument.mockRejectedValueOnce(new Error('Connection lost'));
    await renderViewer(buildDocument());

    fireEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
  });

  it.each([
    ['Sale: 20% off.pdf', 'Sale_ 20_ off.pdf'],
    ['Contract [signed].pdf', 'Contract _signed_.pdf'],
  ])('saves "%s" under a name that the native modules accept', async (name, expectedName) => {
    await renderViewer(buildDocument({ name }));

    await screen.findByLabelText('PDF');
    const [, documentPath] = adapters.fileTransfer.downloadDocument.mock.lastCall;
    expect(documentPath.split('/').at(-1)).toBe(expectedName);
  });

  it("opens a spreadsheet in the system's viewer", async () => {
    await renderViewer(buildDocument({ name: 'Zones.csv', mime: 'text/csv', kind: 'file', format: 'spreadsheet' }));

    await waitFor(() =>
      expect(adapters.fileTransfer.openFile).toHaveBeenCalledWith(expect.stringMatching(/Zones\.csv$/), 'text/csv'),
    );
  });
});

describe('an opened document', () => {
  const document = buildDocument();

  function restoreConnection() {
    setOnline(false);
    setOnline(true);
  }

  beforeEach(async () => {
    server.respondTo('POST /documents/lookup', DROPPED_CONNECTION);
    await renderViewer(document);
    await screen.findByLabelText('PDF');
    screen.unmount();
  });

  it('opens without the server after a restart', async () => {
    await renderViewer(document, DROPPED_CONNECTION);

    await screen.findByLabelText('PDF');
    expect(adapters.fileTransfer.downloadDocument).toHaveBeenCalledTimes(1);
  });

  it('is marked in the list', async () => {
    await renderRoot([document]);

    expect(await screen.findByText(/ · Available offline$/)).toBeOnTheScreen();
  });

  it('stays on the phone under its new name', async () => {
    server.respondTo('POST /documents/lookup', [{ ...document, name: 'Prices.pdf' }]);

    await renderScreen(OfflineDocumentsScreen, { services });

    expect(await screen.findByText('Prices.pdf')).toBeOnTheScreen();
  });

  it.each([
    ['its file is replaced', [{ ...document, storageKey: randomUUID() }]],
    ['access is lost', []],
  ])('is deleted from the phone when %s', async (_description, visibleDocuments) => {
    server.respondTo('POST /documents/lookup', visibleDocuments);

    restoreConnection();

    await waitFor(() => expect(adapters.fileTransfer.documentPaths.size).toBe(0));
  });

  it('leaves the saved lists when access is lost', async () => {
    server.respondTo('GET /documents/recent', buildPage([document]));
    await renderRoot([buildDirectory({ name: 'Workshop' }), document]);
    await waitFor(() => expect(screen.getAllByText('Price list.pdf')).toHaveLength(2));
    screen.unmount();

    server.respondTo('POST /documents/lookup', []);
    restoreConnection();
    await waitFor(() => expect(adapters.fileTransfer.documentPaths.size).toBe(0));

    server.respondTo('GET /documents/recent', DROPPED_CONNECTION);
    server.respondTo('GET /document-directories/entries', DROPPED_CONNECTION);
    await renderScreen(DocumentsScreen, { services });
    await screen.findByText('Workshop');
    expect(screen.queryByText('Price list.pdf')).toBeNull();
  });

  it('is deleted from the phone when the session ends', async () => {
    await act(() => deactivateSession(null));

    expect(adapters.fileTransfer.documentPaths.size).toBe(0);
  });

  it('is not shown once the server refuses it', async () => {
    await renderViewer(document, createErrorResponse(404, 'not_found'));

    await screen.findByText('This isn’t available');
    expect(screen.queryByText('Price list.pdf')).toBeNull();
  });
});

describe('a chat message', () => {
  it('shows a pasted link as a card', async () => {
    const document = buildDocument();
    server.respondTo(`GET /documents/${document.id}`, document);

    await renderScreen(() => <DocumentMessageContent message={{ body: `See ${document.shareUrl}.`, details: {} }} />);

    expect(await screen.findByText('Price list.pdf')).toBeOnTheScreen();
  });

  it('shows a hidden document as unavailable', async () => {
    const message = { body: '', details: { document: { id: randomUUID() } } };

    await renderScreen(() => <DocumentMessageContent message={message} />);

    expect(await screen.findByText('Document not available')).toBeOnTheScreen();
  });
});
