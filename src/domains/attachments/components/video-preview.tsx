import { type ReactElement, useState } from 'react';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';
import { useHasCallAudio } from '../../calls/use-has-call-audio.hook';
import { useStyles } from './file-preview.styles';

interface VideoPreviewProps {
  uri: string;
  onError: () => void;
}

function Player({ uri, hasAutoplay, onError }: VideoPreviewProps & { hasAutoplay: boolean }): ReactElement {
  const styles = useStyles();
  const player = useVideoPlayer(uri, (createdPlayer) => {
    if (hasAutoplay) createdPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} nativeControls style={styles.media} />;
}

/** Plays at once, but not during a call, and not by itself after one. */
export function VideoPreview(props: VideoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const hasCallAudio = useHasCallAudio();
  const [hasAutoplay, setHasAutoplay] = useState(true);
  if (hasCallAudio && hasAutoplay) setHasAutoplay(false);

  if (!hasCallAudio) return <Player {...props} hasAutoplay={hasAutoplay} />;
  return (
    <EmptyState icon="call" title={t('calls.playbackBlocked.title')} message={t('calls.playbackBlocked.message')} />
  );
}
