import { type ContactDetail, createContact, type NewContact } from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

export function saveNewContact(body: NewContact): Promise<ContactDetail> {
  return runMutation({ request: createContact({ body }), changes: { resource: 'contact', id: body.id } });
}
