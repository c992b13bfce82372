import { Group, PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoEllipseOutline } from 'react-icons/io5';
import { zNewPassword } from '../../generated/zod.gen.ts';

export function NewPasswordField({ email, ...props }: PasswordInputProps & { email: string }): ReactElement {
  const { t } = useTranslation();
  const isValid = zNewPassword.safeParse(props.value).success;
  const rule = (
    <Group component="span" gap={6}>
      {isValid ? <IoCheckmarkCircle size={16} color="var(--kontor-success)" /> : <IoEllipseOutline size={16} />}
      {t('auth.passwordRule')}
    </Group>
  );

  return (
    <>
      {/* A password manager saves the new password under this username. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordInput
        autoComplete="new-password"
        label={t('auth.newPassword')}
        description={!props.error && rule}
        {...props}
      />
    </>
  );
}
