import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import type { SignedInDevice } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { endDeviceSession } from '../devices.service';

const PLATFORM_APPEARANCE = {
  ios: { icon: 'logo-apple', tone: 'primary' },
  android: { icon: 'logo-android', tone: 'success' },
  website: { icon: 'laptop', tone: 'violet' },
} as const;

export function DeviceRow({ device }: { device: SignedInDevice }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const platform = device.platform ?? 'website';
  const name = device.name ?? t(`settings.devices.platforms.${platform}`);
  const activity = device.isCurrent
    ? t('settings.devices.activeNow')
    : `${formatDay(device.lastActiveAt)}, ${formatTime(device.lastActiveAt)}`;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.confirmTitle', { name }),
      message: t('settings.devices.confirmMessage'),
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endDeviceSession(device.id);
    showToast({ message: t('settings.devices.signedOut', { name }) });
  }

  return (
    <ListRow
      title={name}
      subtitle={device.companyName ? `${activity} · ${device.companyName}` : activity}
      leading={<IconTile {...PLATFORM_APPEARANCE[platform]} />}
      trailing={
        !device.isCurrent && (
          <IconButton
            variant="tinted"
            icon="log-out-outline"
            label={t('settings.devices.signOut', { name })}
            onPress={() => void confirmSignOut().catch(showErrorToast)}
          />
        )
      }
    />
  );
}
