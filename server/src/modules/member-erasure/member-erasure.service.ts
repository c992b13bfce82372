import type { Context } from '../../infrastructure/context.ts';
import { updateMemberRow } from '../members/members.repository.ts';
import { updateMember } from '../members/members.service.ts';
import { ERASED_MEMBER_NAME } from './member-data-source.ts';
import { memberDataSources } from './member-data-sources.ts';
import { deleteUserWithoutMemberships, findUserIdForUpdate } from './member-erasure.repository.ts';

/** Erases the member's personal data, and the account with its last membership. See docs/privacy.md. */
export async function eraseMember(context: Context, memberId: string): Promise<void> {
  // Disabling protects the last admin, closes the sockets, and makes the subscribers release the member's work.
  const member = await updateMember(context, memberId, { status: 'disabled' });
  const userId = await findUserIdForUpdate(context, memberId);

  for (const source of memberDataSources) await source.eraseRecords(context, member);

  await updateMemberRow(context, memberId, {
    name: ERASED_MEMBER_NAME,
    email: '',
    avatarKey: null,
    authUserId: null,
    erasedAt: context.clock.now(),
  });
  if (userId) await deleteUserWithoutMemberships(context, userId);
}
