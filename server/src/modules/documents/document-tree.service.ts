import type { RequestContext } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';

/** Serializes a company's writes, so that two of them cannot take the same name or form a cycle of directories. */
export function lockDocumentTree(context: RequestContext): Promise<void> {
  return acquireAdvisoryLock(context, 'document-tree');
}

/** A change to a directory has no `documentId`, because it affects every document in the subtree. */
export function emitDocumentTreeChanged(context: RequestContext, documentId?: string): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'document', id: documentId });
}
