import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { buildUpload } from '@test/factories/attachment.factory';
import { buildDocument } from '@test/factories/document.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { DocumentUploadScreen } from './document-upload.screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The form's handlers are asynchronous.
async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

describe('the upload form', () => {
  const team = { id: randomUUID(), name: 'Sales' };

  beforeEach(async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked.pdf', name: 'Price list.pdf', size: 2048 }] });
    server.respondTo('GET /teams', buildPage([team]));
    server.respondTo('POST /uploads', buildUpload);
    server.respondTo('POST /documents', buildDocument());
    await renderScreen(DocumentUploadScreen);
    await pressText('Add a photo or file');
    await pressText('File');
    await screen.findByText('2 KB');
  });

  it('restricts the document to the chosen team', async () => {
    await pressText('Sales');
    await pressText('Upload');

    await screen.findByText('Document uploaded');
    expect(server.listRequests('POST /documents')[0].body.visibleToTeamIds).toEqual([team.id]);
  });

  it('refuses a name with a slash', async () => {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Sales/Prices'));
    await pressText('Upload');

    expect(await screen.findByText(/^Use at most 100 characters/)).toBeOnTheScreen();
  });

  it('leaves the teams of a replaced document unchanged', async () => {
    const document = buildDocument();
    server.respondTo(
      'POST /documents',
      createErrorResponse(409, 'document_name_conflict', { documentId: document.id }),
    );
    server.respondTo(`PATCH /documents/${document.id}`, document);

    await pressText('Upload');
    await pressText('Replace');

    await screen.findByText('Document uploaded');
    expect(server.listRequests(`PATCH /documents/${document.id}`)[0].body).toEqual({ storageKey: expect.any(String) });
  });
});
