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
import type { TicketCategory } from '@/infrastructure/api/generated';
import { zTicketCategory } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { removeCategory, saveCategory } from '../ticket-categories.service';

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

  function closeForm(successMessage: string): void {
    showToast({ message: successMessage });
    allowExit();
    navigation.goBack();
  }

  function reportSaveError(error: unknown): void {
    const isNameTaken = parseRequestError(error).code === 'ticket_category_name_conflict';
    if (isNameTaken) form.setError('name', { message: getErrorText(error) }, { shouldFocus: true });
    else showErrorToast(error);
  }

  async function submitValues(values: TicketCategory): Promise<void> {
    await saveCategory(values, category === undefined);
    closeForm(t('helpdeskSettings.form.saved'));
  }

  async function deleteCategory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('helpdeskSettings.deletion.title', { name: defaultValues.name }),
      message: t('helpdeskSettings.deletion.message'),
      confirmLabel: t('helpdeskSettings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeCategory(defaultValues.id);
    closeForm(t('helpdeskSettings.deletion.done'));
  }

  return {
    form,
    submitForm: () => void form.handleSubmit(submitValues)().catch(reportSaveError),
    confirmDeletion: () => void deleteCategory().catch(showErrorToast),
  };
}
