import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { EmptyState } from '@/components/states/empty-state';

/** Replaces the camera while it cannot be used, and says why. */
export function CameraNotice(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<DetailHeader title={t('attachments.sources.camera')} />}>
      <EmptyState {...props} icon="camera" />
    </Screen>
  );
}
