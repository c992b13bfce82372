import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import type { CurrentCall } from '@/domains/calls/current-call.store';
import { getFirstName } from '@/domains/members/first-name';
import { useProfile } from '@/domains/session/session.store';
import { findVisibleVideo } from '../visible-video';
import { useStyles } from './participant-grid.styles';
import { ParticipantTile } from './participant-tile';

/** Two members get a row each; more share two columns. The member's own tile is last. */
export function ParticipantGrid({ call }: { call: CurrentCall }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { member } = useProfile();

  const tileCount = call.participants.length + 1;
  const columnCount = tileCount > 2 ? 2 : 1;
  const width: DimensionValue = `${100 / columnCount}%`;
  const height: DimensionValue = `${100 / Math.ceil(tileCount / columnCount)}%`;
  const cellStyle = [styles.cell, { width, height }];

  return (
    <View style={styles.grid}>
      {call.participants.map((participant) => (
        <View key={participant.peerId} style={cellStyle}>
          <ParticipantTile
            memberId={participant.memberId}
            name={participant.name}
            caption={getFirstName(participant.name)}
            video={findVisibleVideo(call, participant)}
            isMuted={participant.isMuted}
            status={call.peerStates[participant.peerId]?.status ?? 'connecting'}
          />
        </View>
      ))}
      <View style={cellStyle}>
        <ParticipantTile
          memberId={member.id}
          name={member.name}
          caption={t('calls.you')}
          video={call.localVideo}
          isMuted={call.isMuted}
          status="connected"
          isMirrored={call.cameraFacing === 'user'}
        />
      </View>
    </View>
  );
}
