import { Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPanel } from '../../components/form-panel.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import type { DirectoryEntry } from '../../generated/index.ts';
import { DirectoryBreadcrumb } from './directory-breadcrumb.tsx';
import { useEntries } from './documents.queries.ts';
import { EntryButton } from './entry-button.tsx';
import { getParentId, updateEntry } from './entry-requests.ts';

export function MovePanel({ entry, onClose }: { entry: DirectoryEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { parentId: getParentId(entry) } });
  const entriesQuery = useEntries(form.values.parentId);
  const openDirectory = (directoryId: string | null): void => form.setFieldValue('parentId', directoryId);
  const mutation = useMutation({
    mutationFn: () => updateEntry(entry, form.values),
    onSuccess: () => {
      showSuccessToast(t('documents.move.done', { name: entry.name }));
      onClose();
    },
  });

  function renderDestinations(entries: DirectoryEntry[]): ReactElement {
    const directories = entries.filter(({ type, id }) => type === 'directory' && id !== entry.id);
    if (directories.length === 0) return <Text c="dimmed">{t('documents.move.noSubdirectories')}</Text>;
    return (
      <Stack gap="sm">
        {directories.map((directory) => (
          <EntryButton key={directory.id} entry={directory} onClick={() => openDirectory(directory.id)} />
        ))}
      </Stack>
    );
  }

  return (
    <FormPanel
      title={t('documents.move.title', { name: entry.name })}
      submitLabel={t('documents.move.submit')}
      isDirty={false}
      mutation={mutation}
      onSubmit={form.onSubmit(() => (form.isDirty() ? mutation.mutate() : onClose()))}
      onClose={onClose}
    >
      <DirectoryBreadcrumb directoryId={form.values.parentId} onOpen={openDirectory} />
      <QueryView query={entriesQuery}>{renderDestinations}</QueryView>
    </FormPanel>
  );
}
