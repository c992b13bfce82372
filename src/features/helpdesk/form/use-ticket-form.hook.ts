import { useEffect, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { removeDraftFiles, useDraftFiles } from '@/domains/attachments/draft-files.store';
import { uploadFiles } from '@/domains/attachments/uploads.service';
import { getDraft } from '@/domains/messaging/drafts.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { createTicket, type NewTicketLink, type Ticket, type TicketCategory } from '@/infrastructure/api/generated';
import { zNewTicket } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import {
  deleteTicketDraft,
  loadTicketDraft,
  saveTicketDraft,
  type TicketDraft,
  ticketDraftSchema,
} from './ticket-draft';
import type { TicketSource } from './ticket-source.service';

export interface TicketFormProps {
  draftKey: string;
  source: TicketSource;
  categories: TicketCategory[];
}

interface TicketFormState {
  form: UseFormReturn<TicketDraft>;
  hasDraft: boolean;
  submitForm: () => void;
  confirmDiscard: () => Promise<void>;
}

function createFormSchema(categories: TicketCategory[]): z.ZodType<TicketDraft, TicketDraft> {
  const textSchema = z.string().trim().pipe(zNewTicket.shape.description);
  return ticketDraftSchema.extend({
    title: z.string().trim().pipe(zNewTicket.shape.title),
    categoryId: z.string().refine((categoryId) => categories.some(({ id }) => id === categoryId)),
    description: textSchema,
    excerpt: textSchema,
  });
}

function getIssueText(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return t('helpdesk.form.tooLong', { maxLength: Number(issue.maximum) });
  return issue.code === 'too_small' ? t('helpdesk.form.missingTitle') : t('helpdesk.form.missingCategory');
}

function buildLink({ customer, shareableFiles = [] }: TicketSource, draft: TicketDraft): NewTicketLink | undefined {
  if (!customer) return undefined;
  if (!customer.conversationId) return { contactId: customer.contactId };
  const storageKeys = shareableFiles
    .map((file) => file.storageKey)
    .filter((key) => draft.sharedStorageKeys.includes(key));
  return { conversationId: customer.conversationId, excerpt: draft.excerpt, storageKeys };
}

/** Every edit is stored as a draft, so leaving the form loses nothing and needs no question. */
export function useTicketForm({ draftKey, source, categories }: TicketFormProps): TicketFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const files = useDraftFiles(draftKey);
  const [isRestored] = useState(() => getDraft(draftKey) !== '');
  const [defaultValues] = useState(() => loadTicketDraft(draftKey, source.defaultValues));
  const form = useForm<TicketDraft>({
    defaultValues,
    resolver: zodResolver(createFormSchema(categories), { error: (issue) => getIssueText(t, issue) }),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') saveTicketDraft(draftKey, values);
        },
      }),
    [form, draftKey],
  );

  function clearDraft(): void {
    deleteTicketDraft(draftKey);
    removeDraftFiles(draftKey, files);
  }

  /** An attempt whose response was lost did create `ticket`. The later edits stay, as the draft of another one. */
  function keepEditedDraft({ id: ticketId, number }: Ticket): void {
    form.setValue('id', randomUUID());
    saveTicketDraft(draftKey, form.getValues());
    showToast({
      message: t('helpdesk.form.alreadySent', { number }),
      action: { label: t('helpdesk.form.open'), onPress: () => navigation.navigate('Ticket', { ticketId }) },
    });
  }

  async function sendDraft(draft: TicketDraft): Promise<void> {
    const { id, title, categoryId, priority, description } = draft;
    saveTicketDraft(draftKey, draft);
    const relations = { link: buildLink(source, draft), previousTicketId: source.previousTicket?.id };
    const body = { id, title, categoryId, priority, description, ...relations, storageKeys: await uploadFiles(files) };
    const ticket = await runMutation({ request: createTicket({ body }), changes: { resource: 'ticket', id } });

    const sentFiles = files.filter((file) =>
      ticket.attachments.some(({ storageKey }) => storageKey === file.storageKey),
    );
    removeDraftFiles(draftKey, sentFiles);
    const isComplete =
      ticket.title === title && ticket.description === description && sentFiles.length === files.length;
    if (!isComplete) return keepEditedDraft(ticket);

    clearDraft();
    showToast({ message: t('helpdesk.form.sent', { number: ticket.number }) });
    navigation.replace('Ticket', { ticketId: id });
  }

  /** An invalid text field takes the focus and scrolls into view. The category tiles do not. */
  function reportCategoryError({ title, categoryId }: FieldErrors<TicketDraft>): void {
    if (categoryId && !title) showToast({ message: t('helpdesk.form.missingCategory'), isError: true });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('helpdesk.form.discardTitle'),
      message: t('helpdesk.form.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearDraft();
    navigation.goBack();
  }

  return {
    form,
    hasDraft: form.formState.isDirty || isRestored || files.length > 0,
    submitForm: () => void form.handleSubmit((draft) => sendDraft(draft).catch(showErrorToast), reportCategoryError)(),
    confirmDiscard,
  };
}
