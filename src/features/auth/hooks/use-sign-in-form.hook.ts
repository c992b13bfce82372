import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createSubmitHandler } from '@/domains/account/submit-handler';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useSessionStore } from '@/domains/session/session.store';
import type { Credentials } from '@/infrastructure/api/generated';
import { parseRequestError, type RequestErrorCode } from '@/infrastructure/api/request-error';
import { playFailureHaptic } from '@/infrastructure/haptics';
import { signIn } from '../sign-in.service';

export type SignInNoticeCode = RequestErrorCode | 'no_company';

interface SignInForm {
  form: UseFormReturn<Credentials>;
  /** An error that belongs to no field. Its initial value is the reason why the last session ended. */
  noticeCode: SignInNoticeCode | null;
  submitForm: () => void;
}

export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const endReason = useSessionStore((session) => session.endReason);
  const [noticeCode, setNoticeCode] = useState<SignInNoticeCode | null>(endReason);

  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .trim()
          .check(z.email(t('auth.invalidEmail'))),
        password: z.string().min(1, t('auth.missingPassword')),
      }),
    ),
  });

  async function submitCredentials(credentials: Credentials): Promise<void> {
    setNoticeCode(null);
    try {
      const outcome = await signIn(credentials);
      if (outcome === 'no_company') setNoticeCode(outcome);
      if (outcome === 'several_companies') navigation.navigate('CompanyPicker');
    } catch (error) {
      const { code } = parseRequestError(error);
      playFailureHaptic();
      if (code === 'invalid_credentials') form.setError('password', { message: t(`errors.${code}`) });
      else setNoticeCode(code);
    }
  }

  return { form, noticeCode, submitForm: createSubmitHandler(form, submitCredentials) };
}
