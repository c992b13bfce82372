import { randomUUID } from 'node:crypto';
import { createMemberClient } from './api';
import { openPath } from './app';
import { PHOTO_FILE } from './attachments';

/** Uploads a document to the root as Maya, a manager. */
export async function createDocument(company, { name, mimeType, buffer } = PHOTO_FILE) {
  const client = await createMemberClient(company, 'maya');
  const { storageKey, target } = await client.post('/uploads', { name, mime: mimeType, sizeBytes: buffer.length });
  await fetch(target.url, { method: 'PUT', body: buffer });
  return client.post('/documents', { id: randomUUID(), storageKey, directoryId: null, visibleToTeamIds: [] });
}

export async function openDirectChat(page, company, memberKey, peerName) {
  const { items: threads } = await (await createMemberClient(company, memberKey)).get('/chat/threads');
  const thread = threads.find(({ peer }) => peer?.name === peerName);
  await openPath(page, `/chat/threads/${thread.id}`);
}

/** The row or card that opens a directory or a document, in the app or on the website. */
export function getEntry(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Drags a file from outside the browser onto the website's Documents page. */
export async function dropFile(page, { name, mimeType, buffer }) {
  await page.getByRole('button', { name: 'Upload files' }).waitFor();
  const dataTransfer = await page.evaluateHandle(
    ({ name, mimeType, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name, { type: mimeType }));
      return transfer;
    },
    { name, mimeType, bytes: [...buffer] },
  );
  await page.locator('body').dispatchEvent('dragenter', { dataTransfer });
  await page.getByText('Drop your files here').dispatchEvent('drop', { dataTransfer });
}

/** Chooses a team in the website's open panel. */
export async function selectTeam(page, teamName) {
  await page.getByRole('dialog').getByRole('textbox', { name: 'Who can see it' }).click();
  await page.getByRole('option', { name: teamName }).click();
  await page.keyboard.press('Tab');
}
