import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { FieldError } from '@/components/forms/field-error';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/layout/stack';
import { MessageText } from '@/domains/messaging/components/message-text';
import type { WhatsappTemplate } from '@/infrastructure/api/generated';
import { parseFormattingMarks } from '../formatting-marks';
import type { TemplateFormState } from '../hooks/use-template-form.hook';
import { fillTemplate, formatIdentifier } from '../template-text';
import { useStyles } from './template-form.styles';

interface TemplateFormProps extends TemplateFormState {
  template: WhatsappTemplate;
  submitLabel: string;
}

export function TemplateForm({
  form,
  template,
  submitLabel,
  selectTemplate,
  submitForm,
}: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const values = useWatch({ control: form.control, name: 'values' });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  function getLabel({ name, component }: WhatsappTemplate['variables'][number]): string {
    const isPositional = /^\d+$/.test(name);
    return isPositional ? t(`whatsapp.templates.variables.${component}`, { number: name }) : formatIdentifier(name);
  }

  return (
    <>
      <Column gap="sm" style={styles.preview}>
        <AppText variant="caption" color="textMuted">
          {t('whatsapp.templates.preview')}
        </AppText>
        <View style={styles.bubble}>
          <MessageText {...parseFormattingMarks(fillTemplate(template, values))} />
        </View>
      </Column>
      {template.variables.map((variable, index) => {
        const isLast = index === template.variables.length - 1;
        return (
          <FormTextField
            key={index}
            control={form.control}
            name={`values.${index}`}
            label={getLabel(variable)}
            placeholder={variable.example && t('whatsapp.templates.example', { example: variable.example })}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={isLast ? undefined : () => form.setFocus(`values.${index + 1}`)}
          />
        );
      })}
      <FieldError message={errors.root?.message} />
      <Column>
        <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        <Button variant="text" label={t('whatsapp.templates.chooseAnother')} onPress={() => selectTemplate(null)} />
      </Column>
    </>
  );
}
