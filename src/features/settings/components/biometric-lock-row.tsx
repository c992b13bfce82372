import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { SwitchRow } from '@/components/forms/switch-row';
import { Sheet } from '@/components/overlays/sheet';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { setLockEnabled } from '@/domains/account/app-lock.service';
import { CurrentPasswordField } from '@/domains/account/components/current-password-field';
import { getBiometryIcon } from '@/domains/account/hooks/use-biometry-type.hook';
import { usePasswordConfirmation } from '@/domains/account/hooks/use-password-confirmation.hook';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { BiometryType } from '@/infrastructure/adapters/biometric-authenticator';
import { verifyPassword } from '@/infrastructure/api/generated';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';

function LockSetupForm({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();

  const confirmation = usePasswordConfirmation(async (password) => {
    await verifyPassword({ body: { password } });
    // A first prompt makes iOS ask for the Face ID permission now, rather than at the first unlock.
    const prompt = { message: t('settings.lock.prompt'), cancelLabel: t('common.cancel') };
    const isRecognized = (await getAdapters().biometricAuthenticator.authenticateUser(prompt)) === 'success';
    if (isRecognized) await setLockEnabled(true);
    onFinish();
    showToast({
      message: t(isRecognized ? 'settings.lock.enabled' : 'settings.lock.notEnabled'),
      isError: !isRecognized,
    });
  });

  return (
    <>
      <AppText color="textMuted">{t('settings.lock.explanation')}</AppText>
      <CurrentPasswordField {...confirmation.fieldProps} />
      <Button label={t('settings.lock.enable')} {...confirmation.buttonProps} />
    </>
  );
}

export function BiometricLockRow({ biometryType }: { biometryType: BiometryType }): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useAppLockStore((lock) => lock.isEnabled);
  const { openSheet, closeSheet, controlProps } = useSheet();
  const label = t(`account.unlockWith.${biometryType}`);

  function handleChange(isOn: boolean): void {
    if (isOn) openSheet();
    else setLockEnabled(false).catch(showErrorToast);
  }

  return (
    <>
      <SwitchRow
        label={label}
        leading={<IconTile icon={getBiometryIcon(biometryType)} tone="success" size={30} />}
        isOn={isEnabled}
        onChange={handleChange}
      />
      <Sheet {...controlProps} title={label}>
        <LockSetupForm onFinish={closeSheet} />
      </Sheet>
    </>
  );
}
