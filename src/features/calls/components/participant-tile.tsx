import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import type { PeerState } from '@/domains/calls/engine/peer-link';
import type { TrackSource } from '@/infrastructure/adapters/call-media';
import { CallVideo } from './call-video';
import { useStyles } from './participant-grid.styles';

interface ParticipantTileProps {
  memberId: string;
  name: string;
  caption: string;
  video: TrackSource | null;
  status: PeerState['status'];
  isMuted: boolean;
  isMirrored?: boolean;
}

export function ParticipantTile({
  memberId,
  name,
  caption,
  video,
  status,
  isMuted,
  isMirrored,
}: ParticipantTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {video ? (
        <CallVideo label={t('calls.videoOf', { name })} source={video} isMirrored={isMirrored} />
      ) : (
        <Avatar id={memberId} name={name} size={64} />
      )}
      <Row gap="xs" style={styles.caption}>
        {isMuted && (
          <View accessible role="img" aria-label={t('calls.isMuted', { name })}>
            <Icon name="mic-off" size={14} color="danger" />
          </View>
        )}
        <AppText variant="caption" numberOfLines={1}>
          {status === 'connected' ? caption : `${caption} · ${t(`calls.statuses.${status}`)}`}
        </AppText>
      </Row>
    </View>
  );
}
