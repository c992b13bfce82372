import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { getBiometryIcon, useBiometryType } from '@/domains/account/hooks/use-biometry-type.hook';
import { useProfile } from '@/domains/session/session.store';
import { LockLogo } from '../components/lock-logo';
import { LockSignOut } from '../components/lock-sign-out';
import { PasswordUnlockForm } from '../components/password-unlock-form';
import { useBiometricUnlock } from '../hooks/use-biometric-unlock.hook';
import { useStyles } from './lock.styles';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { member, company } = useProfile();
  const biometryType = useBiometryType() ?? 'unspecified';
  const { lastOutcome, canPrompt, showPrompt } = useBiometricUnlock();
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const isPasswordShown = isPasswordChosen || !canPrompt || lastOutcome === 'cancelled';

  // Neither the keyboard nor Android's back button may reach the screen underneath.
  useEffect(() => {
    Keyboard.dismiss();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => backSubscription.remove();
  }, []);

  return (
    <Screen background="surface">
      <ScrollContent>
        <Column gap="xs" align="center" style={styles.heading}>
          <LockLogo />
          <AppText variant="screenTitle" color="primary" role="heading" isCentered style={styles.title}>
            {t('lock.title')}
          </AppText>
          <AppText color="textMuted" isCentered>
            {isPasswordShown ? t('lock.passwordRequired') : `${member.name} · ${company.name}`}
          </AppText>
        </Column>
        <Column gap="sm" style={styles.actions}>
          {!isPasswordShown && lastOutcome === 'failure' && (
            <Banner isRounded icon="alert-circle-outline" tone="danger" message={t('lock.notRecognized')} />
          )}
          {isPasswordShown && <PasswordUnlockForm />}
          {canPrompt && (
            <Button
              variant={isPasswordShown ? 'secondary' : 'primary'}
              icon={getBiometryIcon(biometryType)}
              label={t(`account.unlockWith.${biometryType}`)}
              onPress={showPrompt}
            />
          )}
          {isPasswordShown ? (
            <LockSignOut />
          ) : (
            <Button variant="text" label={t('lock.usePassword')} onPress={() => setIsPasswordChosen(true)} />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
