import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { AppText } from '@/components/display/app-text';
import { TextField, type TextFieldProps } from '@/components/forms/text-field';
import { Column } from '@/components/layout/stack';

interface VariableTextFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  variables: { name: string; label: string }[];
}

/** A text field with chips that insert a variable at the cursor. */
export function VariableTextField({ variables, ...fieldProps }: VariableTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: text, onChangeText } = fieldProps;
  const cursorIndexRef = useRef<number | null>(null);

  function insertVariable(name: string): void {
    const cursorIndex = cursorIndexRef.current ?? text.length;
    const textBeforeCursor = `${text.slice(0, cursorIndex)}{{${name}}}`;
    onChangeText(textBeforeCursor + text.slice(cursorIndex));
    cursorIndexRef.current = textBeforeCursor.length;
  }

  return (
    <>
      <TextField
        {...fieldProps}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <Column gap="xs">
        <AppText variant="bodySmall" weight="semibold">
          {t('cannedResponses.form.variables')}
        </AppText>
        <ChipGroup>
          {variables.map(({ name, label }) => (
            <Chip key={name} label={label} onPress={() => insertVariable(name)} />
          ))}
        </ChipGroup>
      </Column>
    </>
  );
}
