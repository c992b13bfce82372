import { type ReactElement, useRef } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { AppText } from '@/components/display/app-text';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/layout/stack';
import { VARIABLE_NAMES, type VariableName } from '@/domains/canned-responses/template-variables';
import type { CannedResponseInput } from '@/infrastructure/api/generated';
import { TemplatePreview } from './template-preview';

/** The response's body, with chips that insert a variable at the cursor. */
export function TemplateField({ control }: { control: Control<CannedResponseInput> }): ReactElement {
  const { t } = useTranslation();
  const { value: body, onChange } = useController({ control, name: 'body' }).field;
  const cursorIndexRef = useRef<number | null>(null);

  function insertVariable(name: VariableName): void {
    const cursorIndex = cursorIndexRef.current ?? body.length;
    const textBeforeCursor = `${body.slice(0, cursorIndex)}{{${name}}}`;
    onChange(textBeforeCursor + body.slice(cursorIndex));
    cursorIndexRef.current = textBeforeCursor.length;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="body"
        label={t('cannedResponses.form.body')}
        multiline
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <Column gap="xs">
        <AppText variant="bodySmall" weight="semibold">
          {t('cannedResponses.form.variables')}
        </AppText>
        <ChipGroup>
          {VARIABLE_NAMES.map((name) => (
            <Chip key={name} label={t(`cannedResponses.variables.${name}`)} onPress={() => insertVariable(name)} />
          ))}
        </ChipGroup>
      </Column>
      {body.trim() !== '' && <TemplatePreview template={body} />}
    </>
  );
}
