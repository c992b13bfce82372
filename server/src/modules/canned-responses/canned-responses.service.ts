import type { RequestContext } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import {
  deleteCannedResponseRow,
  findCannedResponse,
  findCannedResponseByShortcut,
  insertCannedResponse,
  selectCannedResponsePage,
  updateCannedResponseRow,
} from './canned-responses.repository.ts';
import type { CannedResponse, CannedResponseInput, NewCannedResponse } from './canned-responses.schemas.ts';

/** Serializes a company's writes, so that two of them cannot both find a shortcut or an id unused. */
function lockCannedResponses(context: RequestContext): Promise<void> {
  return acquireAdvisoryLock(context, 'canned-responses');
}

function emitCannedResponsesChanged(context: RequestContext): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'canned_response' });
}

async function getCannedResponse(context: RequestContext, id: string): Promise<CannedResponse> {
  return requireRecord(await findCannedResponse(context, id), 'Canned response');
}

async function getEditableCannedResponse(context: RequestContext, id: string): Promise<CannedResponse> {
  const response = await getCannedResponse(context, id);
  if (!response.canEdit) throw new ApiError('forbidden', 'Only its author or a manager can change a canned response.');
  return response;
}

async function assertShortcutAvailable(context: RequestContext, id: string, input: CannedResponseInput): Promise<void> {
  const existingResponse = await findCannedResponseByShortcut(context, input);
  if (existingResponse && existingResponse.id !== id) {
    throw new ApiError('shortcut_taken', `Another canned response has the shortcut "${input.shortcut}".`);
  }
}

export function listCannedResponses(context: RequestContext, query: PageQuery): Promise<Page<CannedResponse>> {
  return selectCannedResponsePage(context, query);
}

export async function createCannedResponse(context: RequestContext, input: NewCannedResponse): Promise<CannedResponse> {
  await lockCannedResponses(context);
  const existingResponse = await findCannedResponse(context, input.id);
  if (existingResponse?.authorId === context.actor.id) return existingResponse;

  await assertShortcutAvailable(context, input.id, input);
  await insertCannedResponse(context, input);
  emitCannedResponsesChanged(context);
  return getCannedResponse(context, input.id);
}

export async function updateCannedResponse(
  context: RequestContext,
  id: string,
  input: CannedResponseInput,
): Promise<CannedResponse> {
  await lockCannedResponses(context);
  const response = await getEditableCannedResponse(context, id);
  if (!input.isShared && response.authorId !== context.actor.id) {
    throw new ApiError('forbidden', 'Only its author can set isShared to false on a canned response.');
  }
  await assertShortcutAvailable(context, id, input);
  await updateCannedResponseRow(context, id, input);
  emitCannedResponsesChanged(context);
  return { ...response, ...input };
}

export async function deleteCannedResponse(context: RequestContext, id: string): Promise<void> {
  await getEditableCannedResponse(context, id);
  await deleteCannedResponseRow(context, id);
  emitCannedResponsesChanged(context);
}
