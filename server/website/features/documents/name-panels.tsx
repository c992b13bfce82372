import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getErrorCode, getErrorText } from '../../api/api-error.ts';
import { createFieldValidator } from '../../components/field-validator.ts';
import { FormPanel } from '../../components/form-panel.tsx';
import { createDocumentDirectory, type DirectoryEntry } from '../../generated/index.ts';
import { zNewDocumentDirectory } from '../../generated/zod.gen.ts';
import { updateEntry } from './entry-requests.ts';

interface NamePanelProps {
  title: string;
  initialName: string;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

function isNameConflict(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'document_name_conflict' || code === 'directory_name_conflict';
}

function NamePanel({ title, initialName, saveName, onClose }: NamePanelProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: initialName },
    validate: { name: createFieldValidator(zNewDocumentDirectory.shape.name, t('documents.invalidName')) },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: saveName,
    onSuccess: onClose,
    onError: (saveError) => {
      if (isNameConflict(saveError)) form.setFieldError('name', getErrorText(saveError));
    },
  });

  return (
    <FormPanel
      title={title}
      isDirty={form.isDirty()}
      mutation={{ isPending, error: isNameConflict(error) ? null : error }}
      onSubmit={form.onSubmit(({ name }) => mutate(name))}
      onClose={onClose}
    >
      <TextInput label={t('documents.name')} data-autofocus {...form.getInputProps('name')} />
    </FormPanel>
  );
}

export function NewDirectoryPanel({
  parentId,
  onClose,
}: {
  parentId: string | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => createUuid());
  const saveName = (name: string): Promise<unknown> => createDocumentDirectory({ body: { id, parentId, name } });
  return <NamePanel title={t('documents.newDirectory')} initialName="" saveName={saveName} onClose={onClose} />;
}

export function RenamePanel({ entry, onClose }: { entry: DirectoryEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const saveName = (name: string): Promise<unknown> => updateEntry(entry, { name });
  return <NamePanel title={t('documents.rename')} initialName={entry.name} saveName={saveName} onClose={onClose} />;
}
