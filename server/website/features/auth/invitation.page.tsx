import { Anchor, Button, Divider, Paper, PasswordInput, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Link, Navigate } from 'react-router';
import { setSession } from '../../api/session.ts';
import { CardPage } from '../../components/card-page.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { Person } from '../../components/person.tsx';
import { acceptBrowserInvitation, type InvitationPreview, previewInvitation } from '../../generated/index.ts';
import { zInvitationAcceptance } from '../../generated/zod.gen.ts';
import { getLanguage } from '../../i18n/i18n.ts';
import { CardForm } from './card-form.tsx';
import { validateNewPassword } from './form-rules.ts';
import { LinkPreviewLoader } from './link-preview-loader.tsx';
import { NewPasswordField } from './new-password-field.tsx';

function InvitationForm({ token, invitation }: { token: string; invitation: InvitationPreview }): ReactElement {
  const { email, companyName, inviter, hasAccount } = invitation;
  const { t } = useTranslation();
  const validateName = createFieldValidator(zInvitationAcceptance.shape.name, t('common.nameInvalid'));
  const form = useForm({
    initialValues: { name: invitation.name ?? '', password: '' },
    validate: {
      name: (name) => validateName(name.trim() || undefined),
      password: hasAccount ? isNotEmpty(t('auth.passwordMissing')) : validateNewPassword,
    },
  });
  const mutation = useMutation({
    mutationFn: async () => {
      const { name, password } = form.values;
      const body = { token, password, name: name.trim() || undefined, language: getLanguage() };
      await setSession((await acceptBrowserInvitation({ body })).data);
    },
  });
  if (mutation.isSuccess) return <Navigate to="/" replace />;

  // A new tab keeps the invitation open during the reset.
  const forgotPasswordLink = (
    <Anchor component={Link} to="/forgot-password" target="_blank" fw={600}>
      {t('auth.forgotPassword.link')}
    </Anchor>
  );

  return (
    <CardPage
      title={t('auth.invitation.title', { companyName })}
      description={t('auth.invitation.description', { email })}
      footer={hasAccount && forgotPasswordLink}
    >
      <Paper withBorder p="sm">
        <Person
          id={inviter.id}
          name={inviter.name}
          detail={t('auth.invitation.inviter', { role: t(`common.roles.${inviter.role}`) })}
        />
      </Paper>
      <Button
        component="a"
        href={`kontor://invite/${token}`}
        variant="light"
        h={48}
        leftSection={<IoPhonePortraitOutline size={18} />}
      >
        {t('auth.invitation.openApp')}
      </Button>
      <Divider label={t('auth.invitation.alternative')} />
      <CardForm
        submitLabel={t('auth.invitation.submit')}
        mutation={mutation}
        onSubmit={form.onSubmit(() => mutation.mutate())}
      >
        <TextInput autoComplete="name" label={t('auth.yourName')} {...form.getInputProps('name')} />
        {hasAccount ? (
          <PasswordInput
            autoComplete="current-password"
            label={t('auth.password')}
            description={t('auth.invitation.existingPassword')}
            {...form.getInputProps('password')}
          />
        ) : (
          <NewPasswordField email={email} {...form.getInputProps('password')} />
        )}
      </CardForm>
    </CardPage>
  );
}

export function InvitationPage(): ReactElement {
  return (
    <LinkPreviewLoader fetchPreview={(body) => previewInvitation({ body })}>
      {(token, invitation) => <InvitationForm token={token} invitation={invitation} />}
    </LinkPreviewLoader>
  );
}
