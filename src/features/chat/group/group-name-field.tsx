import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/forms/text-field';
import { zNewChatGroup } from '@/infrastructure/api/generated/zod.gen';

interface GroupNameFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<{ name: string }>;
}

/** The form requires a name for as long as this field is mounted. */
export function GroupNameField({ control, ...inputProps }: GroupNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: (name) => name.trim() !== '' || t('chat.groupName.required') },
  });
  return (
    <TextField
      {...inputProps}
      label={t('chat.groupName.label')}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      maxLength={zNewChatGroup.shape.name.maxLength ?? undefined}
      returnKeyType="done"
    />
  );
}
