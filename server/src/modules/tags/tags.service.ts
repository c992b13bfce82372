import type { Context } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import { deleteTagRow, findTagByName, insertTag, selectTags, updateTagRow } from './tags.repository.ts';
import type { Tag } from './tags.schemas.ts';

function emitTagChanged(context: Context, { id }: Tag): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'tag', id });
}

/** Returns the existing tag when the name is taken, so that retries and concurrent requests get the same one. */
export async function createTag(context: Context, newTag: Tag): Promise<Tag> {
  const tag = await insertTag(context, newTag);
  if (tag) {
    emitTagChanged(context, tag);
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

export async function updateTag(context: Context, changedTag: Tag): Promise<Tag> {
  const tagWithName = await findTagByName(context, changedTag.name);
  if (tagWithName && tagWithName.id !== changedTag.id) {
    throw new ApiError('tag_name_conflict', 'name belongs to another tag.');
  }
  const tag = requireRecord(await updateTagRow(context, changedTag), 'Tag');
  emitTagChanged(context, tag);
  return tag;
}

/** Foreign keys remove the tag from every record that has it. */
export async function deleteTag(context: Context, tagId: string): Promise<void> {
  emitTagChanged(context, requireRecord(await deleteTagRow(context, tagId), 'Tag'));
}
