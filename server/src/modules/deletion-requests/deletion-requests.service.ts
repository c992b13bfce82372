import { type Context, type MemberActor, type RequestContext, runAfterCommit } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { verifyOwnPassword } from '../account/password.service.ts';
import { deleteMemberSessions } from '../auth/sessions.repository.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { eraseMember } from '../member-erasure/member-erasure.service.ts';
import { findUnerasedMember } from '../members/members.repository.ts';
import { DELETION_COMPLETED_MAILS, DELETION_REQUESTED_MAILS } from './deletion-requests.mail.ts';
import {
  findDeletionRequest,
  findDeletionRequestOfMember,
  insertDeletionRequest,
  markDeletionRequestDone,
  selectMailRecipients,
} from './deletion-requests.repository.ts';
import type { DeletionRequest, OwnDeletionState } from './deletion-requests.schemas.ts';

export async function getOwnDeletionState(context: RequestContext): Promise<OwnDeletionState> {
  const request = await findDeletionRequestOfMember(context, context.actor.id);
  return { requestedAt: request?.requestedAt ?? null };
}

/** Does nothing when the member's request is already pending. */
export async function createDeletionRequest(context: Context, member: Pick<MemberActor, 'id' | 'name'>): Promise<void> {
  if (!(await insertDeletionRequest(context, member.id))) return;

  const details = {
    memberName: member.name,
    companyName: (await selectCurrentCompany(context)).name,
    url: `${context.config.PUBLIC_URL}/web/deletion-requests`,
  };
  for (const admin of await selectMailRecipients(context, { role: 'admin', status: 'active' })) {
    await enqueueMail(context, admin, DELETION_REQUESTED_MAILS[admin.language](details));
  }
}

/** Also signs the member out of this company on every device. */
export async function requestOwnDeletion(context: RequestContext, password: string): Promise<void> {
  const { actor, socketServer } = context;
  await verifyOwnPassword(context, password);
  await runInNewTransaction(context, async (transactionContext) => {
    await createDeletionRequest(transactionContext, actor);
    await deleteMemberSessions(transactionContext, actor.id);
    runAfterCommit(transactionContext, () => socketServer.in(getMemberRoom(actor.id)).disconnectSockets());
  });
}

/** A disabled member cannot sign in, so an admin records the request for them. */
export async function recordDeletionRequest(context: Context, memberId: string): Promise<void> {
  const member = requireRecord(await findUnerasedMember(context, memberId), 'Member');
  if (member.status !== 'disabled') throw new ApiError('forbidden', 'An active member makes their own request.');
  await createDeletionRequest(context, member);
}

async function eraseMemberWithConfirmation(context: Context, memberId: string): Promise<void> {
  const company = await selectCurrentCompany(context);
  // The erasure removes the address, so it is read first.
  const [recipient] = await selectMailRecipients(context, { 'members.id': memberId });
  await eraseMember(context, memberId);
  if (recipient) await enqueueMail(context, recipient, DELETION_COMPLETED_MAILS[recipient.language](company.name));
}

/** Safe to repeat. Throws `last_admin` while the member is the company's only active admin. */
export async function completeDeletionRequest(context: Context, requestId: string): Promise<DeletionRequest> {
  const pendingRequest = await markDeletionRequestDone(context, requestId);
  if (pendingRequest) await eraseMemberWithConfirmation(context, pendingRequest.memberId);
  return requireRecord(await findDeletionRequest(context, requestId), 'Deletion request');
}
