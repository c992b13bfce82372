import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import {
  type ContactField,
  createContactField,
  deleteContactField,
  deleteTag,
  type Tag,
  updateContactField,
  updateTag,
} from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

export function saveTag({ id, ...body }: Tag): Promise<Tag> {
  return runMutation({ request: updateTag({ path: { tagId: id }, body }), changes: { resource: 'tag', id } });
}

export function saveContactField(field: ContactField, isNew: boolean): Promise<ContactField> {
  const { id, name, choices } = field;
  const request = isNew
    ? createContactField({ body: field })
    : updateContactField({ path: { fieldId: id }, body: { name, choices } });
  return runMutation({ request, changes: { resource: 'contact_field', id } });
}

function confirmDeletion(name: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title: t('contactSettings.deleteTitle', { name }),
    message,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}

/** Resolves to false when the manager cancels. */
export async function confirmAndDeleteTag({ id, name }: Tag): Promise<boolean> {
  if (!(await confirmDeletion(name, t('contactSettings.tags.deleteMessage')))) return false;
  await runMutation({ request: deleteTag({ path: { tagId: id } }), changes: { resource: 'tag', id } });
  return true;
}

/** Resolves to false when the manager cancels. */
export async function confirmAndDeleteField({ id, name }: ContactField): Promise<boolean> {
  if (!(await confirmDeletion(name, t('contactSettings.fields.deleteMessage')))) return false;
  await runMutation({
    request: deleteContactField({ path: { fieldId: id } }),
    changes: { resource: 'contact_field', id },
  });
  return true;
}
