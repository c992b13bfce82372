import { Alert } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLockOpen } from 'react-icons/io5';
import { teamsQuery } from '../../api/directory.queries.ts';
import { FormPanel } from '../../components/form-panel.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { type Document, updateDocument } from '../../generated/index.ts';
import { VisibilityField } from './visibility-field.tsx';

export function VisibilityPanel({ document, onClose }: { document: Document; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: teams } = useQuery(teamsQuery);
  const form = useForm({ initialValues: { teamIds: document.visibleToTeamIds } });
  // The document can name a deleted team, which the server would refuse.
  const visibleToTeamIds = form.values.teamIds.filter((teamId) => teams?.some(({ id }) => id === teamId) ?? true);
  const isPublishing = document.visibleToTeamIds.length > 0 && visibleToTeamIds.length === 0;
  const mutation = useMutation({
    mutationFn: () => updateDocument({ path: { documentId: document.id }, body: { visibleToTeamIds } }),
    onSuccess: () => {
      showSuccessToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormPanel
      title={document.name}
      submitLabel={isPublishing ? t('documents.visibility.publish') : undefined}
      isDirty={form.isDirty()}
      mutation={mutation}
      onSubmit={form.onSubmit(() => mutation.mutate())}
      onClose={onClose}
    >
      <VisibilityField
        teamIds={visibleToTeamIds}
        isReadOnly={mutation.isPending}
        onChange={(teamIds) => form.setFieldValue('teamIds', teamIds)}
      />
      {isPublishing && (
        <Alert color="warning" icon={<IoLockOpen size={20} />}>
          {t('documents.visibility.publishWarning')}
        </Alert>
      )}
    </FormPanel>
  );
}
