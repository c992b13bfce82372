import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { openSystemSettings } from '@/domains/permissions/permissions.service';
import { refreshPermission, requestPermission, usePermissionStore } from '../notification-permission.store';

export function PermissionBanner({ isRounded }: { isRounded?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { isGranted, canRequest } = usePermissionStore();

  useEffect(() => void refreshPermission(), []);

  if (isGranted !== false) return null;
  return canRequest ? (
    <Banner
      isRounded={isRounded}
      icon="notifications-outline"
      tone="primary"
      message={t('notifications.permission.request')}
      action={{ label: t('notifications.permission.allow'), onPress: () => void requestPermission() }}
    />
  ) : (
    <Banner
      isRounded={isRounded}
      icon="notifications-off-outline"
      tone="warning"
      message={t('notifications.permission.refused')}
      action={{ label: t('permissions.openSettings'), onPress: () => void openSystemSettings() }}
    />
  );
}
