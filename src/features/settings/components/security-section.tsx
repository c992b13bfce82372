import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useBiometryType } from '@/domains/account/hooks/use-biometry-type.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { BiometricLockRow } from './biometric-lock-row';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const biometryType = useBiometryType();
  const isLockEnabled = useAppLockStore((lock) => lock.isEnabled);

  return (
    <Section title={t('settings.security')}>
      <Card hasDividers>
        {/* A lock that is on can be turned off even after the phone's biometrics were removed. */}
        {(biometryType !== null || isLockEnabled) && <BiometricLockRow biometryType={biometryType ?? 'unspecified'} />}
        <ListRow
          title={t('settings.password.title')}
          leading={<IconTile icon="key" tone="warning" size={30} />}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          title={t('settings.devices.title')}
          leading={<IconTile icon="phone-portrait" size={30} />}
          hasChevron
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
    </Section>
  );
}
