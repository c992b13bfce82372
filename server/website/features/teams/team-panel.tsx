import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { MembersSelect } from '../../components/directory-selects.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { FormPanel } from '../../components/form-panel.tsx';
import { createTeam, updateTeam } from '../../generated/index.ts';
import { zTeamInput } from '../../generated/zod.gen.ts';
import type { TeamRow } from './team-rows.query.ts';

export function TeamPanel({ team, onClose }: { team?: TeamRow; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [teamId] = useState(() => team?.id ?? createUuid());
  const form = useForm({
    initialValues: { name: team?.name ?? '', memberIds: team?.members.map(({ id }) => id) ?? [] },
    validate: { name: createFieldValidator(zTeamInput.shape.name, t('common.nameInvalid')) },
  });
  const mutation = useMutation({
    mutationFn: async ({ isRetry }: { isRetry: boolean }) => {
      if (!team) await createTeam({ body: { id: teamId, ...form.values } });
      // A repeated creation returns the first result, without the edits made since.
      if (team || isRetry) await updateTeam({ path: { teamId }, body: form.values });
    },
    onSuccess: onClose,
  });

  return (
    <FormPanel
      title={t(team ? 'teams.edit' : 'teams.create')}
      isDirty={form.isDirty()}
      mutation={mutation}
      onSubmit={form.onSubmit(() => mutation.mutate({ isRetry: mutation.isError }))}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('teams.name')} {...form.getInputProps('name')} />
      <MembersSelect
        label={t('teams.members')}
        placeholder={t('teams.addMember')}
        {...form.getInputProps('memberIds')}
      />
    </FormPanel>
  );
}
