import { randomUUID } from 'node:crypto';
import { runDueJobs } from '../support/jobs.ts';
import { uploadTestFile } from './file.factory.ts';

export async function postImport(member, content) {
  const storageKey = await uploadTestFile(member, { content, name: 'contacts.csv', mime: 'text/csv' });
  return member.client.post('/contact-imports', { id: randomUUID(), storageKey });
}

export async function createTestImport(member, content = 'Name\nTom Becker') {
  const { body } = await postImport(member, content);
  return { ...body, path: `/contact-imports/${body.id}` };
}

async function getImportWithRows(member, path) {
  await runDueJobs();
  const { items: rows } = (await member.client.get(`${path}/rows`)).body;
  return { ...(await member.client.get(path)).body, path, rows };
}

export async function previewTestImport(member, content?, mappingOverrides = {}) {
  const { path, mapping } = await createTestImport(member, content);
  await member.client.post(`${path}/preview`, { ...mapping, ...mappingOverrides });
  return getImportWithRows(member, path);
}

export async function startTestImport(member, { path }) {
  await member.client.post(`${path}/start`);
  return getImportWithRows(member, path);
}

export async function runTestImport(member, content, mappingOverrides = {}) {
  return startTestImport(member, await previewTestImport(member, content, mappingOverrides));
}

/** Returns the contact of the file's first row. */
export async function importTestContact(member, content, mappingOverrides = {}) {
  const { rows } = await runTestImport(member, content, mappingOverrides);
  return (await member.client.get(`/contacts/${rows[0].contactId}`)).body;
}
