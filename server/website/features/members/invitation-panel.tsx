import { Alert, List, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamsSelect } from '../../components/directory-selects.tsx';
import { FormPanel } from '../../components/form-panel.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { createInvitations, type InvitationResult, type MemberRole } from '../../generated/index.ts';
import { zInvitee, zNewInvitations } from '../../generated/zod.gen.ts';
import { getLanguage } from '../../i18n/i18n.ts';
import { parseInvitees } from './parse-invitees.ts';
import { RoleField } from './role-field.tsx';

interface InvitationValues {
  emails: string;
  role: MemberRole;
  teamIds: string[];
}

async function sendInvitations({ emails, role, teamIds }: InvitationValues): Promise<InvitationResult[]> {
  const body = { invitees: parseInvitees(emails), role, teamIds, language: getLanguage() };
  return (await createInvitations({ body })).data.results;
}

export function InvitationPanel({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function validateEmails(text: string): string | null {
    const invitees = parseInvitees(text);
    const invalidInvitee = invitees.find((invitee) => !zInvitee.safeParse(invitee).success);
    if (invalidInvitee) return t('members.invite.entryInvalid', { entry: invalidInvitee.email });
    return zNewInvitations.shape.invitees.safeParse(invitees).success ? null : t('members.invite.countInvalid');
  }

  const form = useForm<InvitationValues>({
    initialValues: { emails: '', role: 'member', teamIds: [] },
    validate: { emails: validateEmails },
  });
  const mutation = useMutation({
    mutationFn: sendInvitations,
    onSuccess: (results) => {
      const sentCount = results.filter(({ outcome }) => outcome === 'invited').length;
      if (sentCount > 0) showSuccessToast(t('members.invite.success', { count: sentCount }));
      if (sentCount === results.length) onClose();
      else form.setFieldValue('emails', '');
    },
  });
  const skippedResults = mutation.data?.filter(({ outcome }) => outcome !== 'invited') ?? [];

  return (
    <FormPanel
      title={t('members.invite.title')}
      submitLabel={t('members.invite.submit', { count: Math.max(1, parseInvitees(form.values.emails).length) })}
      isDirty={form.values.emails !== ''}
      mutation={mutation}
      onSubmit={form.onSubmit((values) => mutation.mutate(values))}
      onClose={onClose}
    >
      {skippedResults.length > 0 && (
        <Alert color="warning" title={t('members.invite.skipped')}>
          <List size="sm">
            {skippedResults.map(({ email, outcome }) => (
              <List.Item key={email}>
                {t(outcome === 'already_member' ? 'members.invite.alreadyMember' : 'members.invite.alreadyInvited', {
                  email,
                })}
              </List.Item>
            ))}
          </List>
        </Alert>
      )}
      <Textarea
        data-autofocus
        autosize
        minRows={3}
        maxRows={8}
        autoCapitalize="none"
        spellCheck={false}
        label={t('members.invite.emails')}
        description={t('members.invite.emailsHint')}
        {...form.getInputProps('emails')}
      />
      <RoleField {...form.getInputProps('role')} />
      <TeamsSelect label={t('members.teams')} {...form.getInputProps('teamIds')} />
    </FormPanel>
  );
}
