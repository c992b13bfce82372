import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { AttachmentField } from '@/domains/attachments/components/attachment-field';
import { EmailHeaderFields } from '@/domains/email/components/email-header-fields';
import type { EmailValues } from '../email-form';

export function EmailFields({ form, draftKey }: { form: UseFormReturn<EmailValues>; draftKey: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <EmailHeaderFields />
      <FormTextField control={form.control} name="body" label={t('newConversation.body')} multiline />
      <AttachmentField draftKey={draftKey} />
    </FormProvider>
  );
}
