import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VariableTextField } from '@/domains/canned-responses/components/variable-text-field';
import { VARIABLE_NAMES } from '@/domains/canned-responses/template-variables';
import type { CannedResponseInput } from '@/infrastructure/api/generated';
import { TemplatePreview } from './template-preview';

/** The response's body, with its preview. */
export function TemplateField({ control }: { control: Control<CannedResponseInput> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name="body"
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <>
          <VariableTextField
            ref={ref}
            label={t('cannedResponses.form.body')}
            multiline
            value={value}
            variables={VARIABLE_NAMES.map((name) => ({ name, label: t(`cannedResponses.variables.${name}`) }))}
            errorMessage={fieldState.error?.message}
            onChangeText={onChange}
            onBlur={onBlur}
          />
          {value.trim() !== '' && <TemplatePreview template={value} />}
        </>
      )}
    />
  );
}
