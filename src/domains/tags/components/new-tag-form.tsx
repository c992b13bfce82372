import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/forms/field-error';
import { Column } from '@/components/layout/stack';
import type { Tag, TagTone } from '@/infrastructure/api/generated';
import { zNewTag } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText } from '@/infrastructure/api/request-error';
import { saveNewTag } from '../tags.service';
import { TagTonePicker } from './tag-tone-picker';

const nameSchema = zNewTag.shape.name;

interface NewTagFormProps {
  name: string;
  onCreated: (tag: Tag) => void;
}

export function NewTagForm({ name, onCreated }: NewTagFormProps): ReactElement {
  const { t } = useTranslation();
  const [tone, setTone] = useState<TagTone>('neutral');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, startSaving] = useTransition();

  async function submitTag(): Promise<void> {
    try {
      onCreated(await saveNewTag(name, tone));
    } catch (error) {
      setErrorMessage(getErrorText(error));
    }
  }

  if (!nameSchema.safeParse(name).success) {
    return <FieldError message={t('tags.nameTooLong', { maxLength: Number(nameSchema.maxLength) })} />;
  }
  return (
    <Column gap="xs">
      <TagTonePicker selectedTone={tone} onSelect={setTone} />
      <Button
        variant="secondary"
        icon="add"
        label={t('tags.create', { name })}
        isLoading={isSaving}
        onPress={() => startSaving(submitTag)}
      />
      <FieldError message={errorMessage} />
    </Column>
  );
}
