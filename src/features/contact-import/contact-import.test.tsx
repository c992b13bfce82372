import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { buildAttachment, buildFileDownload } from '@test/factories/attachment.factory';
import { buildContactImport } from '@test/factories/contact-import.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { adapters, server } from '@test/test-session';
import { ContactExportScreen } from './screens/contact-export.screen';
import { ContactImportScreen } from './screens/contact-import.screen';
import { ContactImportsScreen } from './screens/contact-imports.screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseFile(sizeBytes) {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///customers.csv', name: 'customers.csv', size: sizeBytes }],
  });
  server.respondTo('GET /contact-imports', { items: [], nextCursor: null });
  server.respondTo('POST /uploads', ({ body }) => ({ storageKey: body.id, target: null }));
  const { navigationActions } = await renderScreen(ContactImportsScreen);
  await pressButton('Choose file');
  return navigationActions;
}

async function renderImport(overrides = {}, rows = []) {
  const contactImport = buildContactImport(overrides);
  const path = `/contact-imports/${contactImport.id}`;
  server.respondTo(`GET ${path}`, contactImport);
  server.respondTo(`GET ${path}/rows`, ({ query }) => ({
    items: rows.filter(({ outcome }) => outcome === query.outcome),
    nextCursor: null,
  }));
  server.respondTo(`POST ${path}/preview`);
  await renderScreen(ContactImportScreen, { params: { importId: contactImport.id } });
  return path;
}

describe('choosing a file', () => {
  it('opens the import of the uploaded file', async () => {
    const contactImport = buildContactImport();
    server.respondTo('POST /contact-imports', contactImport);

    const navigationActions = await chooseFile(2048);

    await waitFor(() =>
      expect(navigationActions[0].payload).toMatchObject({
        name: 'ContactImport',
        params: { importId: contactImport.id },
      }),
    );
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    await chooseFile(20 * 1024 * 1024 + 1);

    expect(await screen.findByText(/A file can be up to 20 MB/)).toBeOnTheScreen();
    expect(server.listRequests('POST /uploads')).toEqual([]);
  });

  it('names the row at which the file is malformed', async () => {
    server.respondTo('POST /contact-imports', createErrorResponse(400, 'import_file_malformed', { rowNumber: 17 }));

    await chooseFile(2048);

    expect(await screen.findByText(/can’t be read from row 17/)).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('hides a column that has no values', async () => {
    await renderImport();

    await screen.findByText('Hotel');

    expect(screen.queryByText('Pager')).toBeNull();
  });

  it('moves the name to the column that the user chooses', async () => {
    const path = await renderImport();

    await pressButton(/Hotel/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Full name' }));
    await pressButton('Preview');

    await waitFor(() =>
      expect(server.listRequests(`POST ${path}/preview`)[0].body.targets).toEqual(['ignore', 'name', 'ignore']),
    );
  });

  it('shows the reason of a rejected row', async () => {
    const rejection = { reason: 'invalid_email', value: 'tom@' };
    await renderImport({ status: 'ready' }, [
      { id: '5', rowNumber: 5, outcome: 'rejected', name: 'Tom', address: null, contactId: null, rejection },
    ]);
    await screen.findByText('This file has no new contacts.');

    fireEvent.press(screen.getByRole('tab', { name: 'Rejected: 1' }));

    expect(await screen.findByText('“tom@” isn’t an email address.')).toBeOnTheScreen();
  });

  it('cannot start when no row changes anything', async () => {
    await renderImport({ status: 'ready', outcomeCounts: { created: 0, updated: 0, unchanged: 4, rejected: 0 } });

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('shows the progress of the job', async () => {
    await renderImport({ status: 'importing', rowCount: 4000, processedRowCount: 1000 });

    expect(await screen.findByRole('progressbar', { name: 'Importing contacts' })).toHaveAccessibilityValue({
      now: 25,
    });
  });
});

describe('an export', () => {
  it('opens the share sheet with the file', async () => {
    const file = buildAttachment({ name: 'contacts.csv' });
    server.respondTo('POST /contact-exports', file);
    server.respondTo(`GET /files/${file.storageKey}`, buildFileDownload());
    await renderScreen(ContactExportScreen);

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(adapters.fileTransfer.shareFile).toHaveBeenCalledWith(expect.stringMatching(/contacts\.csv$/), file),
    );
  });
});
