import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { getSignOutWarning } from '@/domains/account/sign-out.service';
import { signOut } from '@/domains/session/session.service';

/** Confirms inline, because sheets are hidden while the app is locked. */
export function LockSignOut(): ReactElement {
  const { t } = useTranslation();
  const [warning, setWarning] = useState<string | null>(null);

  if (warning === null) {
    return (
      <Button
        variant="destructiveText"
        label={t('settings.signOut.label')}
        onPress={() => void getSignOutWarning().then(setWarning)}
      />
    );
  }

  return (
    <Card>
      <Column gap="sm">
        <AppText color="textMuted" role="alert" isCentered>
          {warning}
        </AppText>
        <Button variant="destructive" label={t('settings.signOut.confirm')} onPress={() => void signOut()} />
        <Button variant="text" label={t('common.cancel')} onPress={() => setWarning(null)} />
      </Column>
    </Card>
  );
}
