import { type ReactElement, useState, useTransition } from 'react';
import { setStringAsync } from 'expo-clipboard';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { VariableTextField } from '@/domains/canned-responses/components/variable-text-field';
import { getAutomationWebhookSecret } from '@/infrastructure/api/generated';
import { localizeText } from '../texts/text-context';
import type { FieldProps } from './field-props';

export function TextValueInput({
  context,
  field,
  subjectType,
  label,
  value,
  errorMessage,
  onChange,
}: FieldProps): ReactElement {
  const fieldProps = {
    label,
    errorMessage,
    value: typeof value === 'string' ? value : '',
    hint: field.hint && localizeText(context, field.hint),
    multiline: field.isMultiline,
    onChangeText: (text: string): void => onChange(text.trimStart()),
  };
  if (!field.hasVariables || !subjectType) return <TextField {...fieldProps} returnKeyType="done" />;

  const variables = subjectType.variables.map((variable) => ({
    ...variable,
    label: localizeText(context, variable.label),
  }));
  return <VariableTextField {...fieldProps} variables={variables} />;
}

export function NumberInput({ label, value, errorMessage, onChange }: FieldProps): ReactElement {
  const [text, setText] = useState(typeof value === 'number' ? String(value) : '');

  function handleChangeText(typedText: string): void {
    const typedNumber = Number(typedText.replace(',', '.'));
    setText(typedText);
    onChange(typedText.trim() !== '' && Number.isFinite(typedNumber) ? typedNumber : undefined);
  }

  return (
    <TextField
      label={label}
      value={text}
      errorMessage={errorMessage}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      onChangeText={handleChangeText}
    />
  );
}

export function WebhookUrlInput({
  context: { t },
  automationId,
  label,
  value,
  errorMessage,
  onChange,
}: FieldProps): ReactElement {
  const [isCopying, startCopying] = useTransition();

  async function copySecret(id: string): Promise<void> {
    const { data } = await getAutomationWebhookSecret({ path: { automationId: id } });
    await setStringAsync(data.secret);
    showToast({ message: t('automations.fields.secretCopied') });
  }

  return (
    <>
      <TextField
        label={label}
        icon="link-outline"
        placeholder="https://"
        value={typeof value === 'string' ? value : ''}
        hint={t(automationId ? 'automations.fields.webhookHint' : 'automations.fields.unsavedWebhookHint')}
        errorMessage={errorMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => onChange(text.trim())}
      />
      {automationId !== undefined && (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('automations.fields.copySecret')}
          isLoading={isCopying}
          onPress={() => startCopying(() => copySecret(automationId).catch(showErrorToast))}
        />
      )}
    </>
  );
}
