import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { type HandoverOffer, reassignConversations } from '@/infrastructure/api/generated';
import { zHandover } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

/** The form stores the conversations to keep, so that a customer who writes while it is open is included. */
const formSchema = zHandover.omit({ conversationIds: true }).extend({ keptIds: z.array(z.string()) });

export type HandoverFormValues = z.infer<typeof formSchema>;

function getIssueText(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return t('handover.errors.note', { maxLength: Number(issue.maximum) });
  return t('handover.errors.assigneeId');
}

export function useHandoverForm(offer: HandoverOffer): {
  form: UseFormReturn<HandoverFormValues>;
  submitForm: () => void;
} {
  const navigation = useAppNavigation();
  const onlyColleagueId = offer.colleagueIds.length === 1 ? offer.colleagueIds[0] : undefined;
  const form = useForm<HandoverFormValues>({
    defaultValues: { keptIds: [], assigneeId: onlyColleagueId ?? '', note: '' },
    resolver: zodResolver(formSchema, { error: getIssueText }),
  });
  const { allowExit } = useDiscardGuard(form.formState.dirtyFields.note === true);

  async function submitHandover({ keptIds, ...handover }: HandoverFormValues): Promise<void> {
    const conversationIds = offer.items
      .map(({ conversationId }) => conversationId)
      .filter((id) => !keptIds.includes(id));
    if (conversationIds.length === 0)
      return form.setError('keptIds', { message: t('handover.errors.conversationIds') });
    try {
      const request = reassignConversations({ body: { ...handover, conversationIds } });
      const { reassignedCount } = await runMutation({ request, changes: { resource: 'conversation' } });
      showToast({ message: t('handover.done', { count: reassignedCount }) });
      if (offer.hasMoreItems) return;
      allowExit();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { form, submitForm: () => void form.handleSubmit(submitHandover)() };
}
