import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { openSystemSettings } from '@/domains/permissions/permissions.service';
import type { CaptureDevice } from '@/infrastructure/adapters/call-media';

/** Explains a refused permission inline, since a call screen covers the sheets. */
export function PermissionNotice({ device }: { device: CaptureDevice }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={device === 'camera' ? 'videocam-off' : 'mic-off'}
      tone="warning"
      message={t(`calls.permissionRefused.${device}`)}
      action={{ label: t('permissions.openSettings'), onPress: () => void openSystemSettings() }}
      isRounded
    />
  );
}
