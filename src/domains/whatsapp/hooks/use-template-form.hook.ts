import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { WhatsappTemplate, WhatsappTemplateSelection } from '@/infrastructure/api/generated';
import { zWhatsappTemplateValue } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText } from '@/infrastructure/api/request-error';
import { fillTemplate } from '../template-text';

/** `body` is the text that the customer will see. */
export interface TemplateReply {
  body: string;
  template: WhatsappTemplateSelection;
}

export interface TemplateFormState {
  form: UseFormReturn<{ values: string[] }>;
  template: WhatsappTemplate | null;
  selectTemplate: (template: WhatsappTemplate | null) => void;
  submitForm: () => void;
}

export function useTemplateForm(onSubmit: (reply: TemplateReply) => Promise<void>): TemplateFormState {
  const { t } = useTranslation();
  const [template, setTemplate] = useState<WhatsappTemplate | null>(null);

  const valueSchema = z.string().trim().min(1, t('whatsapp.templates.valueRequired')).pipe(zWhatsappTemplateValue);
  const form = useForm<{ values: string[] }>({
    defaultValues: { values: [] },
    resolver: zodResolver(z.object({ values: z.array(valueSchema) }), {
      error: () => t('whatsapp.templates.valueTooLong', { maxLength: Number(zWhatsappTemplateValue.maxLength) }),
    }),
  });

  function selectTemplate(selectedTemplate: WhatsappTemplate | null): void {
    setTemplate(selectedTemplate);
    form.reset({ values: selectedTemplate?.variables.map(() => '') ?? [] });
  }

  async function submitValues({ values }: { values: string[] }): Promise<void> {
    if (!template) return;
    const { name, language } = template;
    try {
      await onSubmit({ body: fillTemplate(template, values), template: { name, language, values } });
      selectTemplate(null);
    } catch (error) {
      form.setError('root', { message: getErrorText(error) });
    }
  }

  return { form, template, selectTemplate, submitForm: () => void form.handleSubmit(submitValues)() };
}
