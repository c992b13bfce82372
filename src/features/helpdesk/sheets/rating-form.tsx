import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/forms/field-error';
import { FormTextField } from '@/components/forms/form-text-field';
import { showToast } from '@/components/overlays/toast.store';
import type { TicketRating } from '@/infrastructure/api/generated';
import { zTicketRating } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText } from '@/infrastructure/api/request-error';
import { RatingInput } from '../detail/rating-stars';
import { saveRating } from '../ticket.service';

export function RatingForm({ ticketId, onDone }: { ticketId: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm<TicketRating>({ defaultValues: { score: 0, comment: '' } });
  const { value: score, onChange: changeScore } = useController({ control: form.control, name: 'score' }).field;

  async function submitRating(rating: TicketRating): Promise<void> {
    try {
      await saveRating(ticketId, rating);
      onDone();
      showToast({ message: t('helpdesk.rating.thanks') });
    } catch (error) {
      form.setError('root', { message: getErrorText(error) });
    }
  }

  return (
    <>
      <RatingInput score={score} onChange={changeScore} />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('helpdesk.rating.comment')}
        maxLength={Number(zTicketRating.shape.comment.maxLength)}
        multiline
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button
        label={t('helpdesk.rating.submit')}
        isDisabled={score === 0}
        isLoading={form.formState.isSubmitting}
        onPress={() => void form.handleSubmit(submitRating)()}
      />
    </>
  );
}
