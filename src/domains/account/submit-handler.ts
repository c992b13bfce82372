import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showErrorToast } from '@/components/overlays/toast.store';

/** Returns the handler of a form's button and of the keyboard's return key, which stays enabled during a submission. */
export function createSubmitHandler<TValues extends FieldValues>(
  { formState: { isSubmitting }, handleSubmit }: UseFormReturn<TValues>,
  submitValues: (values: TValues) => Promise<void>,
): () => void {
  return () => {
    if (!isSubmitting) handleSubmit(submitValues)().catch(showErrorToast);
  };
}
