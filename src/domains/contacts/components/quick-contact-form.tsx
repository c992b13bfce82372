import { type ReactElement, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/forms/field-error';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { type AddressConflict, getAddressConflictText, parseAddressConflict } from '../address-conflict';
import { saveNewContact } from '../contact-creation.service';
import { createEmailInputSchema, createNameInputSchema, MAX_NAME_LENGTH } from '../contact-input-schemas';

type QuickContactValues = Record<'name' | 'phone' | 'email', string>;

export interface SelectedContact {
  id: string;
  name: string;
}

interface QuickContactFormProps {
  /** Fills the field that it looks like: the email, the phone or the name. */
  searchText: string;
  onSelect: (contact: SelectedContact) => void;
  onCancel: () => void;
}

function inferFieldName(searchText: string): keyof QuickContactValues {
  if (searchText.includes('@')) return 'email';
  return /^[\d\s+()./-]+$/.test(searchText) ? 'phone' : 'name';
}

export function QuickContactForm({ searchText, onSelect, onCancel }: QuickContactFormProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [conflict, setConflict] = useState<AddressConflict>();
  const { control, formState, handleSubmit, setError } = useForm<QuickContactValues>({
    defaultValues: { name: '', phone: '', email: '', [inferFieldName(searchText)]: searchText },
    resolver: zodResolver(
      z.object({ name: createNameInputSchema(), phone: z.string().trim(), email: createEmailInputSchema() }),
    ),
  });

  async function submitContact({ name, phone, email }: QuickContactValues): Promise<void> {
    try {
      const addresses = { phones: phone ? [{ value: phone }] : [], emails: email ? [{ value: email }] : [] };
      onSelect(await saveNewContact({ id, name, ...addresses }));
    } catch (error) {
      const requestError = parseRequestError(error);
      const addressConflict = parseAddressConflict(requestError);
      setConflict(addressConflict);
      if (addressConflict) return;
      setError(requestError.code === 'invalid_phone' ? 'phone' : 'root', { message: getErrorText(error) });
    }
  }

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.fields.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField control={control} name="phone" label={t('contacts.fields.phones')} keyboardType="phone-pad" />
      <FormTextField
        control={control}
        name="email"
        label={t('contacts.fields.emails')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldError message={formState.errors.root?.message} />
      {conflict && <Banner isRounded tone="warning" icon="people" message={getAddressConflictText(conflict)} />}
      {conflict?.isDeleted === false && (
        <Button
          variant="secondary"
          label={t('contacts.useExisting')}
          onPress={() => onSelect({ id: conflict.contactId, name: conflict.contactName })}
        />
      )}
      <Button
        label={t('contacts.create')}
        isLoading={formState.isSubmitting}
        onPress={() => void handleSubmit(submitContact)()}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Column>
  );
}
