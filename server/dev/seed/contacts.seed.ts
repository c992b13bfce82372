import { randomUUID } from 'node:crypto';
import { addSeconds, subDays } from 'date-fns';
import type { RequestContext } from '../../src/infrastructure/context.ts';
import { createContactField } from '../../src/modules/contact-fields/contact-fields.service.ts';
import { setContactBlocked } from '../../src/modules/contacts/contact-blocking.service.ts';
import { deleteContact } from '../../src/modules/contacts/contact-deletion.service.ts';
import { updateContactTags } from '../../src/modules/contacts/contact-tags.service.ts';
import { createContact, updateContact } from '../../src/modules/contacts/contacts.service.ts';
import type { ConversationRow } from '../../src/modules/conversations/conversations.repository.ts';
import { getConversationRow } from '../../src/modules/conversations/conversations.service.ts';
import { SAMPLE_CONTACTS, SAMPLE_FIELDS, type SampleContact } from './contacts.data.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';
import { seedSamples } from './seed-samples.ts';
import { seedTag } from './tags.seed.ts';

const NEW_CONTACT_AGE_DAYS = 12;

function runAsManager<TResult>(
  seed: Seed,
  operation: (context: RequestContext) => Promise<TResult>,
  time = seed.runtime.clock.now(),
): Promise<TResult> {
  return runAsMemberAt(seed, seed.members.maya, time, operation);
}

async function findConversation(seed: Seed, contactName: string): Promise<ConversationRow | undefined> {
  const conversationId = seed.conversationIds.get(contactName);
  return conversationId ? runAsManager(seed, (context) => getConversationRow(context, conversationId)) : undefined;
}

async function seedFields(
  context: RequestContext,
): Promise<{ id: string; name: (typeof SAMPLE_FIELDS)[number]['name'] }[]> {
  const fields = SAMPLE_FIELDS.map((field) => ({ ...field, id: randomUUID(), choices: [...field.choices] }));
  for (const field of fields) await createContactField(context, field);
  return fields;
}

async function seedContact(
  seed: Seed,
  sample: SampleContact,
  customFields: Record<string, string | number | null>,
): Promise<void> {
  const { name, org, stage, phones, emails, owner, tagNames = [], state } = sample;
  const values = { name, org, stage, phones, emails, customFields, ownerId: owner && seed.members[owner].id };
  const tags = await Promise.all(tagNames.map((tagName) => seedTag(seed, tagName)));
  const conversation = await findConversation(seed, name);
  const id = conversation?.contactId ?? randomUUID();
  const savedAt = conversation
    ? addSeconds(conversation.createdAt, 2)
    : subDays(seed.runtime.clock.now(), NEW_CONTACT_AGE_DAYS);

  async function saveValues(context: RequestContext): Promise<void> {
    await (conversation ? updateContact(context, id, values) : createContact(context, { ...values, id }));
  }

  async function saveTagsAndState(context: RequestContext): Promise<void> {
    if (tags.length > 0) await updateContactTags(context, id, { addTagIds: tags.map((tag) => tag.id) });
    if (state === 'blocked') await setContactBlocked(context, id, true);
    if (state === 'deleted') await deleteContact(context, id);
  }

  await runAsManager(seed, saveValues, savedAt);
  if (tags.length > 0 || state) await runAsManager(seed, saveTagsAndState, addSeconds(savedAt, 1));
}

/** Makes the web chat visitor Tom a likely duplicate of the customer Thomas. */
async function seedTypedEmail(seed: Seed): Promise<void> {
  const conversation = await findConversation(seed, 'Tom Becker');
  if (!conversation) throw new Error('The sample conversation of Tom Becker is missing.');
  await seed.runtime.database
    .updateTable('contactIdentities')
    .set({ unverifiedEmail: 'tom.becker@example.com' })
    .where('id', '=', conversation.identityId)
    .execute();
}

export async function seedContacts(seed: Seed): Promise<void> {
  const fields = await runAsManager(seed, seedFields);
  await seedSamples(SAMPLE_CONTACTS, (sample) =>
    seedContact(
      seed,
      sample,
      Object.fromEntries(fields.map(({ id, name }) => [id, sample.fieldValues?.[name] ?? null])),
    ),
  );
  await seedTypedEmail(seed);
}
