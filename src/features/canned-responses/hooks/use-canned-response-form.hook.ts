import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { findUnknownVariable } from '@/domains/canned-responses/template-variables';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import {
  type CannedResponse,
  type CannedResponseInput,
  createCannedResponse,
  deleteCannedResponse,
  updateCannedResponse,
} from '@/infrastructure/api/generated';
import { zCannedResponseInput } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

const { shortcut: shortcutSchema, body: bodySchema } = zCannedResponseInput.shape;

const formSchema = zCannedResponseInput.extend({
  shortcut: z
    .string()
    .overwrite((shortcut) => shortcut.trim().replace(/^\//, ''))
    .pipe(shortcutSchema),
  body: z
    .string()
    .trim()
    .pipe(bodySchema.refine((body) => findUnknownVariable(body) === undefined)),
});

interface CannedResponseFormState {
  form: UseFormReturn<CannedResponseInput>;
  submitForm: () => void;
  confirmDeletion: () => Promise<void>;
}

function getIssueText(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.path?.[0] === 'shortcut') {
    return t('cannedResponses.form.invalidShortcut', { maxLength: Number(shortcutSchema.maxLength) });
  }
  if (issue.code === 'too_small') return t('cannedResponses.form.missingBody');
  if (issue.code === 'too_big')
    return t('cannedResponses.form.bodyTooLong', { maxLength: Number(bodySchema.maxLength) });
  return t('cannedResponses.form.unknownVariable', { name: findUnknownVariable(String(issue.input)) ?? '' });
}

export function useCannedResponseForm(response: CannedResponse | undefined): CannedResponseFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [id] = useState(() => response?.id ?? randomUUID());
  const { shortcut = '', body = '', isShared = false } = response ?? {};
  const form = useForm<CannedResponseInput>({
    defaultValues: { shortcut, body, isShared },
    resolver: zodResolver(formSchema, { error: (issue) => getIssueText(t, issue) }),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function completeRequest(request: Promise<{ data: unknown }>, successMessage: string): Promise<void> {
    try {
      await runMutation({ request, changes: { resource: 'canned_response' } });
      showToast({ message: successMessage });
      allowExit();
      navigation.goBack();
    } catch (error) {
      if (parseRequestError(error).code !== 'shortcut_taken') return showErrorToast(error);
      form.setError('shortcut', { message: getErrorText(error) }, { shouldFocus: true });
    }
  }

  function saveResponse(input: CannedResponseInput): Promise<void> {
    const request = response
      ? updateCannedResponse({ path: { cannedResponseId: id }, body: input })
      : createCannedResponse({ body: { ...input, id } });
    return completeRequest(request, t('cannedResponses.form.saved'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cannedResponses.deletion.title', { shortcut }),
      message: t('cannedResponses.deletion.message'),
      confirmLabel: t('cannedResponses.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await completeRequest(deleteCannedResponse({ path: { cannedResponseId: id } }), t('cannedResponses.deletion.done'));
  }

  return { form, submitForm: () => void form.handleSubmit(saveResponse)(), confirmDeletion };
}
