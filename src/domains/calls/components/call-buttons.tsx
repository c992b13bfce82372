import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { startOutgoingCall } from '../calls.service';
import type { CallTarget } from '../current-call.store';

export function CallButtons({ target }: { target: CallTarget }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="call-outline"
        variant="tinted"
        label={t('calls.start.audio')}
        onPress={() => void startOutgoingCall(target, 'audio')}
      />
      <IconButton
        icon="videocam-outline"
        variant="tinted"
        label={t('calls.start.video')}
        onPress={() => void startOutgoingCall(target, 'video')}
      />
    </>
  );
}
