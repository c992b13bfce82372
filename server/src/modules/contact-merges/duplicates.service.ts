import type { Context } from '../../infrastructure/context.ts';
import { emitContactChanged } from '../contacts/contacts.events.ts';
import { getContact } from '../contacts/contacts.service.ts';
import type { ContactPair } from './contact-merges.schemas.ts';
import { insertDismissal } from './duplicates.repository.ts';

/** Marks the two contacts as different people. They can still be merged by hand. */
export async function dismissDuplicate(context: Context, pair: ContactPair): Promise<void> {
  const target = await getContact(context, pair.targetId);
  const source = await getContact(context, pair.sourceId);
  await insertDismissal(context, { targetId: target.id, sourceId: source.id });
  emitContactChanged(context, target.id);
}
