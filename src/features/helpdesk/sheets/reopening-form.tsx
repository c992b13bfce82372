import { type ReactElement, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FormTextField } from '@/components/forms/form-text-field';
import { zNewTicketComment } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText } from '@/infrastructure/api/request-error';
import { saveReopening } from '../ticket.service';

const reasonSchema = zNewTicketComment.shape.body;
const formSchema = z.object({ reason: z.string().trim().min(1).pipe(reasonSchema) });

export function ReopeningForm({ ticketId, onDone }: { ticketId: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [commentId] = useState(randomUUID);
  const form = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(formSchema, {
      error: ({ code }) =>
        code === 'too_big'
          ? t('helpdesk.form.tooLong', { maxLength: Number(reasonSchema.maxLength) })
          : t('helpdesk.reopening.missingReason'),
    }),
  });

  const submitForm = form.handleSubmit(({ reason }) =>
    saveReopening(ticketId, commentId, reason).then(onDone, (error: unknown) =>
      form.setError('reason', { message: getErrorText(error) }),
    ),
  );

  return (
    <>
      <FormTextField control={form.control} name="reason" label={t('helpdesk.reopening.reason')} multiline />
      <Button
        label={t('helpdesk.reopening.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
