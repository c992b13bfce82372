import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { attachFiles } from '../files/attachments.service.ts';
import { updateMemberRow } from '../members/members.repository.ts';
import type { Member } from '../members/members.schemas.ts';
import { getMember, updateMember } from '../members/members.service.ts';
import { selectOwnAvatarKeyForUpdate } from './account.repository.ts';
import type { ProfileChanges } from './account.schemas.ts';

/** A trigger deletes the previous photo. */
async function replaceAvatar(context: RequestContext, avatarKey: string | null): Promise<void> {
  if (avatarKey === (await selectOwnAvatarKeyForUpdate(context))) return;
  if (avatarKey !== null) {
    const [file] = await attachFiles(context, { holderType: 'member_avatar', holderId: context.actor.id }, [avatarKey]);
    if (file?.kind !== 'image') throw new ApiError('invalid_input', 'avatarKey: expected the storage key of an image.');
  }
  await updateMemberRow(context, context.actor.id, { avatarKey });
}

export async function updateProfile(context: RequestContext, changes: ProfileChanges): Promise<Member> {
  const { avatarKey, ...memberChanges } = changes;
  await updateMember(context, context.actor.id, memberChanges);
  if (avatarKey !== undefined) await replaceAvatar(context, avatarKey);
  return getMember(context, context.actor.id);
}
