import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { playFailureHaptic } from '@/infrastructure/haptics';
import { getPasswordErrorText } from '../password-error';
import { createSubmitHandler } from '../submit-handler';

interface PasswordConfirmation {
  /** For `CurrentPasswordField`. */
  fieldProps: { control: Control<{ password: string }>; name: 'password'; onSubmitEditing: () => void };
  buttonProps: { isLoading: boolean; onPress: () => void };
}

/** A form that asks for the current password before `runAction`, and shows the action's failure under the field. */
export function usePasswordConfirmation(runAction: (password: string) => Promise<void>): PasswordConfirmation {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { password: '' } });
  const { control, formState, setError } = form;

  async function confirmPassword({ password }: { password: string }): Promise<void> {
    if (password === '') return setError('password', { message: t('auth.missingPassword') });
    try {
      await runAction(password);
    } catch (error) {
      playFailureHaptic();
      setError('password', { message: getPasswordErrorText(error) });
    }
  }

  const submitForm = createSubmitHandler(form, confirmPassword);

  return {
    fieldProps: { control, name: 'password', onSubmitEditing: submitForm },
    buttonProps: { isLoading: formState.isSubmitting, onPress: submitForm },
  };
}
