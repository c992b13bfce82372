import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Column } from '@/components/layout/stack';
import { CurrentPasswordField } from '@/domains/account/components/current-password-field';
import { usePasswordConfirmation } from '@/domains/account/hooks/use-password-confirmation.hook';
import { verifyPassword } from '@/infrastructure/api/generated';
import { unlockApp } from '@/infrastructure/lock/app-lock.store';

async function unlockWithPassword(password: string): Promise<void> {
  await verifyPassword({ body: { password } });
  unlockApp();
}

export function PasswordUnlockForm(): ReactElement {
  const { t } = useTranslation();
  const confirmation = usePasswordConfirmation(unlockWithPassword);
  return (
    <Column gap="lg">
      <CurrentPasswordField {...confirmation.fieldProps} />
      <Button label={t('lock.unlock')} {...confirmation.buttonProps} />
    </Column>
  );
}
