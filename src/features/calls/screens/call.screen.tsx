import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type CurrentCall, updateCurrentCall } from '@/domains/calls/current-call.store';
import { CallControls } from '../components/call-controls';
import { CallHeader } from '../components/call-header';
import { CallOverlay } from '../components/call-overlay';
import { CallVideo } from '../components/call-video';
import { DirectCallView } from '../components/direct-call-view';
import { ParticipantGrid } from '../components/participant-grid';
import { findVisibleVideo } from '../visible-video';

function minimizeCall(): void {
  updateCurrentCall({ isMinimized: true });
}

export function CallScreen({ call }: { call: CurrentCall }): ReactElement {
  const { t } = useTranslation();
  const hasGrid = call.target.memberId === null && call.participants.length > 0;
  const remoteVideo = hasGrid ? null : findVisibleVideo(call, call.participants[0]);

  return (
    <CallOverlay label={t(`calls.kinds.${call.kind}`)} onBack={minimizeCall}>
      {remoteVideo && <CallVideo label={t('calls.videoOf', { name: call.target.title })} source={remoteVideo} />}
      <CallHeader call={call} hasTitle={hasGrid || remoteVideo !== null} onMinimize={minimizeCall} />
      {hasGrid ? <ParticipantGrid call={call} /> : <DirectCallView call={call} hasRemoteVideo={remoteVideo !== null} />}
      <CallControls call={call} />
    </CallOverlay>
  );
}
