import { render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { nativeFileTransfer } from './native-file-transfer';
import { NativePdfViewer } from './native-pdf-viewer';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const FILE_URL = 'https://kontor.test/file';

function copyTestFile(documentPath) {
  const pickedFile = new File(Paths.cache, 'picked.txt');
  pickedFile.write('hello');
  return nativeFileTransfer.copyToDocuments(pickedFile.uri, documentPath);
}

function mockDownload({ isInterrupted }) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write('content');
    if (isInterrupted) throw new Error('Connection lost');
    return destination;
  });
}

describe('nativeFileTransfer', () => {
  it('copies a file into a new directory', async () => {
    expect(await copyTestFile('attachments/first/note.txt')).toBe(5);
  });

  it('deletes a directory with its files', async () => {
    await copyTestFile('attachments/second/note.txt');

    await nativeFileTransfer.deleteDocument('attachments/second');

    expect(new File(Paths.document, 'attachments/second/note.txt').exists).toBe(false);
  });

  it('keeps a document out of the iCloud backup', async () => {
    await copyTestFile('attachments/third/note.txt');

    const expectedArguments = Platform.select({ ios: [expect.stringMatching(/^\/.*\/third\/note\.txt$/)] });
    expect(BlobUtil.ios.excludeFromBackupKey.mock.lastCall).toEqual(expectedArguments);
  });

  it("deletes a picker's copy", async () => {
    const pickedFile = new File(Paths.cache, 'DocumentPicker', 'contacts.csv');
    pickedFile.create({ intermediates: true });

    await nativeFileTransfer.clearMediaFiles();

    expect(pickedFile.exists).toBe(false);
  });

  it.each([
    { offsetMs: 0, isKept: true },
    { offsetMs: 1, isKept: false },
  ])('keeps a recording from $offsetMs ms before modifiedBefore: $isKept', async ({ offsetMs, isKept }) => {
    const recording = new File(Paths.cache, 'ExpoAudio', `recording-${offsetMs}.m4a`);
    recording.create({ intermediates: true });

    await nativeFileTransfer.clearMediaFiles(new Date(recording.lastModified + offsetMs));

    expect(recording.exists).toBe(isKept);
  });

  it('deletes the partial file of an interrupted download', async () => {
    await nativeFileTransfer.clearDownloads();
    mockDownload({ isInterrupted: true });

    await nativeFileTransfer.downloadFile(FILE_URL, 'partial/Plan.pdf', {}).catch(() => undefined);

    expect(new Directory(Paths.cache, 'downloads').list()).toEqual([]);
  });

  it('uploads with PUT', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValueOnce({ status: 204 });

    await nativeFileTransfer.uploadDocument('note.txt', FILE_URL, {});

    expect(upload).toHaveBeenCalledWith(FILE_URL, expect.objectContaining({ httpMethod: 'PUT' }));
  });

  it('finds a complete download', async () => {
    mockDownload({ isInterrupted: false });

    const uri = await nativeFileTransfer.downloadFile(FILE_URL, 'complete/Plan #2.pdf', {});

    expect(await nativeFileTransfer.findDownload('complete/Plan #2.pdf')).toBe(uri);
  });

  it('keeps a downloaded document when the cache is cleared', async () => {
    mockDownload({ isInterrupted: false });
    await nativeFileTransfer.downloadDocument(FILE_URL, 'offline-copies/Plan.pdf', {});

    await nativeFileTransfer.clearDownloads();

    expect(await new File(Paths.document, 'offline-copies/Plan.pdf').text()).toBe('content');
  });

  it('shares a link without any other text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await nativeFileTransfer.shareLink(FILE_URL);

    expect(Object.values(share.mock.lastCall[0])).toEqual([FILE_URL]);
  });

  it('replaces a saved text download', async () => {
    await nativeFileTransfer.saveTextDownload('first', 'contacts/Lucía F.vcf');

    const uri = await nativeFileTransfer.saveTextDownload('second', 'contacts/Lucía F.vcf');

    expect(await new File(uri).text()).toBe('second');
  });

  it('does not find an interrupted download', async () => {
    mockDownload({ isInterrupted: true });

    await expect(nativeFileTransfer.downloadFile(FILE_URL, 'partial/Plan.pdf', {})).rejects.toThrow('Connection lost');

    expect(await nativeFileTransfer.findDownload('partial/Plan.pdf')).toBeNull();
  });
});

describe('NativePdfViewer', () => {
  it('keeps TLS certificate checks on', () => {
    render(<NativePdfViewer uri="file:///plan.pdf" onError={jest.fn()} />);

    expect(screen.root.props).toMatchObject({ source: { uri: 'file:///plan.pdf' }, trustAllCerts: false });
  });
});
