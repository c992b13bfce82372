import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import { findTagByName, insertTag, selectTags } from './tags.repository.ts';
import type { Tag } from './tags.schemas.ts';

/** Returns the existing tag when the name is taken, so that retries and concurrent requests get the same one. */
export async function createTag(context: Context, newTag: Tag): Promise<Tag> {
  const tag = await insertTag(context, newTag);
  if (tag) {
    emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'tag', id: tag.id });
    return tag;
  }

  const existingTag = await findTagByName(context, newTag.name);
  if (!existingTag) throw new ApiError('id_conflict', 'The id belongs to another tag.');
  return existingTag;
}

/** Throws `not_found` unless every id is a tag of the company. */
export async function assertTagsExist(context: Context, tagIds: string[]): Promise<void> {
  const tags = await selectTags(context, tagIds);
  if (tags.length !== new Set(tagIds).size) throw new ApiError('not_found', 'Tag not found.');
}
