import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import {
  createTicketCategory,
  deleteTicketCategory,
  type TicketCategory,
  updateTicketCategory,
} from '@/infrastructure/api/generated';
import { zTicketCategory } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

const formSchema = zTicketCategory.extend({ name: z.string().trim().pipe(zTicketCategory.shape.name) });

interface CategoryFormState {
  form: UseFormReturn<TicketCategory>;
  submitForm: () => void;
  confirmDeletion: () => void;
}

function createEmptyCategory(): TicketCategory {
  return { id: randomUUID(), name: '', icon: 'help-circle', descriptionHint: '', defaultAssigneeId: null };
}

export function useCategoryForm(category: TicketCategory | undefined): CategoryFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [defaultValues] = useState(() => category ?? createEmptyCategory());
  const form = useForm<TicketCategory>({
    defaultValues,
    resolver: zodResolver(formSchema, {
      error: (issue) =>
        issue.code === 'too_big'
          ? t('helpdeskSettings.form.tooLong', { maxLength: Number(issue.maximum) })
          : t('helpdeskSettings.form.missingName'),
    }),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const path = { categoryId: defaultValues.id };

  async function closeAfterRequest(request: Promise<{ data: unknown }>, successMessage: string): Promise<void> {
    await runMutation({ request, changes: { resource: 'ticket_category' } });
    showToast({ message: successMessage });
    allowExit();
    navigation.goBack();
  }

  function reportSaveError(error: unknown): void {
    const isNameTaken = parseRequestError(error).code === 'ticket_category_name_conflict';
    if (isNameTaken) form.setError('name', { message: getErrorText(error) }, { shouldFocus: true });
    else showErrorToast(error);
  }

  function saveCategory(body: TicketCategory): Promise<void> {
    const request = category ? updateTicketCategory({ path, body }) : createTicketCategory({ body });
    return closeAfterRequest(request, t('helpdeskSettings.form.saved')).catch(reportSaveError);
  }

  async function deleteCategory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('helpdeskSettings.deletion.title', { name: defaultValues.name }),
      message: t('helpdeskSettings.deletion.message'),
      confirmLabel: t('helpdeskSettings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await closeAfterRequest(deleteTicketCategory({ path }), t('helpdeskSettings.deletion.done'));
  }

  return {
    form,
    submitForm: () => void form.handleSubmit(saveCategory)(),
    confirmDeletion: () => void deleteCategory().catch(showErrorToast),
  };
}
