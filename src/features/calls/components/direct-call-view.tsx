import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/display/pill';
import { Column } from '@/components/layout/stack';
import type { CurrentCall } from '@/domains/calls/current-call.store';
import { getFirstName } from '@/domains/members/first-name';
import { CallIdentity } from './call-identity';
import { CallStatusText } from './call-status-text';
import { CallVideo } from './call-video';
import { useStyles } from './direct-call-view.styles';

interface DirectCallViewProps {
  call: CurrentCall;
  /** Set while the other member's video fills the screen behind this view. */
  hasRemoteVideo: boolean;
}

/** The middle of the screen in a call between two members, and in a group call that nobody else has joined. */
export function DirectCallView({ call, hasRemoteVideo }: DirectCallViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [participant] = call.participants;
  const mutedPill = participant?.isMuted && (
    <View>
      <Pill icon="mic-off" tone="neutral" label={t('calls.isMuted', { name: getFirstName(participant.name) })} />
    </View>
  );

  return (
    <Column isFlexible>
      {hasRemoteVideo ? (
        <Column align="center">{mutedPill}</Column>
      ) : (
        <CallIdentity target={call.target} isRinging={call.status === 'ringing' && call.outcome === null}>
          <CallStatusText call={call} />
          <View style={styles.pillSlot}>{mutedPill}</View>
        </CallIdentity>
      )}
      {call.localVideo && (
        <View style={[styles.selfView, hasRemoteVideo ? styles.overVideo : styles.besideAvatar]}>
          <CallVideo
            label={t('calls.selfView')}
            source={call.localVideo}
            isMirrored={call.cameraFacing === 'user'}
            isOverlay
          />
        </View>
      )}
    </Column>
  );
}
