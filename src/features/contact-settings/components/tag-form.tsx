import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { TagTonePicker } from '@/domains/tags/components/tag-tone-picker';
import { saveNewTag } from '@/domains/tags/tags.service';
import type { Tag } from '@/infrastructure/api/generated';
import { zNewTag } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText } from '@/infrastructure/api/request-error';
import { confirmAndDeleteTag, saveTag } from '../contact-settings.service';

/** Creates a tag when `tag` is undefined. */
export function TagForm({ tag, onDone }: { tag: Tag | undefined; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(tag?.name ?? '');
  const [tone, setTone] = useState(tag?.tone ?? 'neutral');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, startSaving] = useTransition();

  function showError(error: unknown): void {
    setErrorMessage(getErrorText(error));
  }

  async function submitTag(): Promise<void> {
    if (name.trim() === '') return setErrorMessage(t('contacts.missingName'));
    await (tag ? saveTag({ id: tag.id, name, tone }) : saveNewTag(name, tone));
    onDone();
  }

  async function removeTag(existingTag: Tag): Promise<void> {
    if (await confirmAndDeleteTag(existingTag)) onDone();
  }

  return (
    <>
      <TextField
        label={t('contacts.fields.name')}
        value={name}
        onChangeText={setName}
        maxLength={Number(zNewTag.shape.name.maxLength)}
        returnKeyType="done"
        errorMessage={errorMessage}
      />
      <TagTonePicker selectedTone={tone} onSelect={setTone} />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={() => startSaving(() => submitTag().catch(showError))}
      />
      {tag && (
        <Button
          variant="destructiveText"
          label={t('contactSettings.tags.delete')}
          onPress={() => void removeTag(tag).catch(showError)}
        />
      )}
    </>
  );
}
