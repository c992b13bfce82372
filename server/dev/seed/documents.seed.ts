import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { subDays, subHours } from 'date-fns';
import type { RequestContext } from '../../src/infrastructure/context.ts';
import { requireRecord } from '../../src/infrastructure/http/api-error.ts';
import { openDirectThread } from '../../src/modules/chat/chat-threads.service.ts';
import { createDirectory } from '../../src/modules/documents/directories.service.ts';
import { shareDocument } from '../../src/modules/documents/document-sharing.service.ts';
import { createDocument } from '../../src/modules/documents/document-writes.service.ts';
import type { Document } from '../../src/modules/documents/documents.schemas.ts';
import { recordDocumentView } from '../../src/modules/documents/documents.service.ts';
import { saveFileContent } from '../../src/modules/files/file-content.service.ts';
import { BINARY_MIME } from '../../src/modules/files/file-types.ts';
import { findFile } from '../../src/modules/files/files.repository.ts';
import { createUpload } from '../../src/modules/files/uploads.service.ts';
import { SAMPLE_DIRECTORY_PATHS, SAMPLE_DOCUMENTS, type SampleDocument } from './documents/documents.data.ts';
import type { MemberKey } from './members.data.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';

const RECENT_DOCUMENT_COUNT = 4;

/** Returns the directories' ids by path. */
function seedDirectories(seed: Seed): Promise<Map<string, string>> {
  return runAsMemberAt(seed, seed.members.maya, seed.runtime.clock.now(), async (context) => {
    const directoryIds = new Map<string, string>();
    for (const path of SAMPLE_DIRECTORY_PATHS) {
      const parentId = directoryIds.get(posix.dirname(path)) ?? null;
      const { id } = await createDirectory(context, { id: randomUUID(), parentId, name: posix.basename(path) });
      directoryIds.set(path, id);
    }
    return directoryIds;
  });
}

async function uploadContent(context: RequestContext, { path, content }: SampleDocument): Promise<string> {
  const upload = { name: posix.basename(path), mime: BINARY_MIME, sizeBytes: content.length };
  const { storageKey } = await createUpload(context, context.actor.id, upload);
  await saveFileContent(context, requireRecord(await findFile(context, storageKey), 'Upload'), Readable.from(content));
  return storageKey;
}

function seedDocument(seed: Seed, sample: SampleDocument, directoryId: string | null): Promise<Document> {
  const visibleToTeamIds = sample.teamNames?.map((teamName) => seed.teams[teamName].id) ?? [];
  return runAsMemberAt(seed, seed.members.maya, subDays(seed.runtime.clock.now(), sample.ageDays), async (context) => {
    const storageKey = await uploadContent(context, sample);
    return createDocument(context, { id: randomUUID(), directoryId, storageKey, visibleToTeamIds });
  });
}

async function seedViews(seed: Seed, documentId: string, ageHours: number): Promise<void> {
  const viewedAt = subHours(seed.runtime.clock.now(), ageHours);
  for (const member of [seed.members.elena, seed.members.maya, seed.members.priya]) {
    await runAsMemberAt(seed, member, viewedAt, (context) => recordDocumentView(context, documentId));
  }
}

async function seedShare(seed: Seed, documentId: string, recipientKey: MemberKey): Promise<void> {
  await runAsMemberAt(seed, seed.members.elena, subDays(seed.runtime.clock.now(), 1), async (context) => {
    const thread = await openDirectThread(context, seed.members[recipientKey].id);
    await shareDocument(context, documentId, { id: randomUUID(), threadId: thread.id });
  });
}

export async function seedDocuments(seed: Seed): Promise<void> {
  const directoryIds = await seedDirectories(seed);
  for (const [index, sample] of SAMPLE_DOCUMENTS.entries()) {
    const { id } = await seedDocument(seed, sample, directoryIds.get(posix.dirname(sample.path)) ?? null);
    if (index < RECENT_DOCUMENT_COUNT) await seedViews(seed, id, index + 1);
    if (sample.recipientKey) await seedShare(seed, id, sample.recipientKey);
  }
}
