import { useRef, useState, useTransition } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showErrorToast } from '@/components/overlays/toast.store';
import { type AddressConflict, parseAddressConflict } from '@/domains/contacts/address-conflict';
import { saveNewContact } from '@/domains/contacts/contact-creation.service';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { getCurrentProfile } from '@/domains/session/session.store';
import type { ContactDetail, ContactField } from '@/infrastructure/api/generated';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { type EditConflict, saveContactChanges } from '../contact-editing.service';
import {
  type ContactChanges,
  type ContactFormValues,
  convertToFormValues,
  createContactFormSchema,
  getFormChanges,
} from '../contact-form-values';

export type FormConflict = ({ kind: 'address' } & AddressConflict) | ({ kind: 'edit' } & EditConflict);

export interface ContactFormController {
  form: UseFormReturn<ContactFormValues>;
  isSaving: boolean;
  submitForm: () => void;
  /** Saves without the address that the other contact has, then opens the merge screen for the two. */
  submitAndMerge: (conflict: AddressConflict) => void;
  resolveEditConflict: (latestContact: ContactDetail, changes: ContactChanges) => void;
}

function removeAddress(values: ContactFormValues, storedValue: string): ContactFormValues {
  const { country } = getCurrentProfile().company;
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return {
    ...values,
    phones: values.phones.filter(
      ({ value }) => parsePhoneNumberFromString(value, defaultCountry)?.number !== storedValue,
    ),
    emails: values.emails.filter(({ value }) => value.toLowerCase() !== storedValue),
  };
}

/** Creates a contact when `contact` is undefined. */
export function useContactForm(
  contact: ContactDetail | undefined,
  fields: ContactField[],
  onConflict: (conflict: FormConflict) => void,
): ContactFormController {
  const navigation = useAppNavigation();
  // A refetch must not move the version that the edits are based on.
  const [baseContact] = useState(contact);
  const [contactId] = useState(() => contact?.id ?? randomUUID());
  const creationAttemptCountRef = useRef(0);
  const [isSaving, startSaving] = useTransition();
  const initialValues = convertToFormValues(baseContact, fields);
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(createContactFormSchema(fields)) });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  function showSaveError(error: unknown): void {
    const requestError = parseRequestError(error);
    const addressConflict = parseAddressConflict(requestError);
    if (addressConflict) return onConflict({ ...addressConflict, kind: 'address' });
    if (requestError.code !== 'invalid_phone') return showErrorToast(error);

    // The server's index counts only the rows that were sent, which are the filled ones.
    const filledRowIndexes = form.getValues('phones').flatMap(({ value }, index) => (value.trim() ? [index] : []));
    const rowIndex = filledRowIndexes[Number(requestError.details?.index)] ?? 0;
    form.setError(`phones.${rowIndex}.value`, { message: getErrorText(error) }, { shouldFocus: true });
  }

  async function createFromChanges(changes: ContactChanges): Promise<void> {
    creationAttemptCountRef.current += 1;
    const createdContact = await saveNewContact({ ...changes, id: contactId, name: form.getValues('name') });
    // After a lost response, the server answers with the contact as the earlier attempt created it.
    if (creationAttemptCountRef.current > 1) await saveContactChanges(createdContact, changes);
  }

  /** Resolves to whether the changes were saved. */
  async function saveChanges(base: ContactDetail | undefined, changes: ContactChanges): Promise<boolean> {
    const editConflict = base && (await saveContactChanges(base, changes));
    if (editConflict) {
      onConflict({ ...editConflict, kind: 'edit' });
      return false;
    }
    if (!base) await createFromChanges(changes);
    allowExit();
    return true;
  }

  async function saveAndLeave(base: ContactDetail | undefined, changes: ContactChanges): Promise<void> {
    if (!(await saveChanges(base, changes))) return;
    if (base) navigation.goBack();
    else navigation.replace('Contact', { contactId });
  }

  async function saveAndMerge(values: ContactFormValues, conflict: AddressConflict): Promise<void> {
    const remainingValues = removeAddress(values, conflict.value);
    try {
      const isSaved = await saveChanges(baseContact, getFormChanges(initialValues, remainingValues, fields));
      if (isSaved) navigation.replace('ContactMerge', { targetId: conflict.contactId, sourceId: contactId });
    } catch (error) {
      // The other contact may have several of the entered addresses; the server names one at a time.
      const nextConflict = parseAddressConflict(parseRequestError(error));
      if (nextConflict?.contactId !== conflict.contactId || nextConflict.value === conflict.value) throw error;
      await saveAndMerge(remainingValues, nextConflict);
    }
  }

  function runSave(operation: () => Promise<void>): void {
    startSaving(() => operation().catch(showSaveError));
  }

  return {
    form,
    isSaving,
    submitForm: () =>
      runSave(form.handleSubmit((values) => saveAndLeave(baseContact, getFormChanges(initialValues, values, fields)))),
    submitAndMerge: (conflict) => runSave(form.handleSubmit((values) => saveAndMerge(values, conflict))),
    resolveEditConflict: (latestContact, changes) => runSave(() => saveAndLeave(latestContact, changes)),
  };
}
