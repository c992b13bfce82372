import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamsSelect } from '../../components/directory-selects.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { FormPanel } from '../../components/form-panel.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { type Member, updateMember } from '../../generated/index.ts';
import { zInvitee } from '../../generated/zod.gen.ts';
import { RoleField } from './role-field.tsx';

export function MemberPanel({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: member.name, role: member.role, teamIds: member.teamIds },
    validate: { name: createFieldValidator(zInvitee.shape.name, t('common.nameInvalid')) },
  });
  const mutation = useMutation({
    mutationFn: () => {
      // Unedited fields are omitted, so that they cannot revert changes that another admin has made meanwhile.
      const body = {
        name: form.isDirty('name') ? form.values.name : undefined,
        role: form.isDirty('role') ? form.values.role : undefined,
        teamIds: form.isDirty('teamIds') ? form.values.teamIds : undefined,
      };
      return updateMember({ path: { memberId: member.id }, body });
    },
    onSuccess: () => {
      showSuccessToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormPanel
      title={t('members.edit')}
      isDirty={form.isDirty()}
      mutation={mutation}
      onSubmit={form.onSubmit(() => mutation.mutate())}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('members.name')} description={member.email} {...form.getInputProps('name')} />
      <RoleField {...form.getInputProps('role')} />
      <TeamsSelect label={t('members.teams')} {...form.getInputProps('teamIds')} />
    </FormPanel>
  );
}
