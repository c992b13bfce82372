import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { buildUpload } from '@test/factories/attachment.factory';
import { renderComposer } from '@test/render-composer';
import { renderScreen } from '@test/render-screen';
import { adapters, server } from '@test/test-session';
import { showToast } from '@/components/overlays/toast.store';
import { getErrorText } from '@/infrastructure/api/request-error';
import { signOut } from '../session/session.service';
import { AttachmentField } from './components/attachment-field';
import { createTransferError } from './transfer-error';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const MEGABYTE = 1024 * 1024;
const QUOTE = { uri: 'file:///picked', name: 'Quote.pdf', mimeType: 'application/pdf', size: 2048 };

async function pickFiles(assets = [QUOTE]) {
  getDocumentAsync.mockResolvedValue({ assets });
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo or file' }));
  const fileOption = await screen.findByText('File');
  await act(async () => fireEvent.press(fileOption));
}

describe('draft files', () => {
  it('refuses a file over 50 MB without copying it', async () => {
    await renderComposer();

    await pickFiles([{ ...QUOTE, size: 50 * MEGABYTE + 1 }]);

    expect(await screen.findByText('Files can be up to 50 MB. “Quote.pdf” is 50.1 MB.')).toBeOnTheScreen();
    expect(adapters.fileTransfer.copyToDocuments).not.toHaveBeenCalled();
  });

  it('deletes the copy of an oversized file whose size the picker did not report', async () => {
    await renderComposer();
    adapters.fileTransfer.copyToDocuments.mockImplementation(async (_uri, documentPath) => {
      adapters.fileTransfer.documentPaths.add(documentPath);
      return 60 * MEGABYTE;
    });

    await pickFiles([{ ...QUOTE, size: undefined }]);

    await screen.findByText(/is 60 MB/);
    expect(adapters.fileTransfer.documentPaths.size).toBe(0);
  });

  it('keeps the first ten of eleven files', async () => {
    await renderComposer();

    await pickFiles(new Array(11).fill(QUOTE));

    await screen.findByText('You can attach up to 10 files at a time.');
    expect(screen.getAllByText('Quote.pdf')).toHaveLength(10);
  });

  it('hides a toast that would cover the menu', async () => {
    await renderComposer();
    act(() => showToast({ message: 'Copied' }));

    fireEvent.press(screen.getByRole('button', { name: 'Add a photo or file' }));

    expect(screen.queryByText('Copied')).toBeNull();
  });

  it('restores a file after a restart', async () => {
    await renderComposer();
    await pickFiles();
    await screen.findByText('Quote.pdf');
    screen.unmount();

    await renderComposer();

    expect(screen.getByText('Quote.pdf')).toBeOnTheScreen();
  });

  it('deletes the copy of a removed file', async () => {
    await renderComposer();
    await pickFiles();

    fireEvent.press(await screen.findByLabelText('Remove Quote.pdf'));

    expect(adapters.fileTransfer.documentPaths.size).toBe(0);
  });

  it('deletes the copies on sign-out', async () => {
    await renderComposer();
    await pickFiles();
    await screen.findByText('Quote.pdf');

    await act(signOut);

    expect(adapters.fileTransfer.documentPaths.size).toBe(0);
  });
});

describe('the attachment field', () => {
  it('uploads again on Retry', async () => {
    server.respondTo('POST /uploads', buildUpload);
    await renderScreen(() => <AttachmentField draftKey="form" />);
    adapters.fileTransfer.uploadDocument.mockResolvedValueOnce({ status: 500 });
    await pickFiles();

    fireEvent.press(await screen.findByLabelText('Retry'));

    await waitFor(() => expect(adapters.fileTransfer.uploadDocument).toHaveBeenCalledTimes(2));
    expect(screen.queryByText('Couldn’t upload this file.')).toBeNull();
  });
});

it('explains an upload that the server has no space for', () => {
  expect(getErrorText(createTransferError(507))).toBe(
    'Kontor’s server is out of storage space. Try again once it has more.',
  );
});
