import { type ReactElement, useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Banner } from '@/components/states/banner';
import { Spinner } from '@/components/states/spinner';
import { useHasCallAudio } from '@/domains/calls/use-has-call-audio.hook';
import { getFileDownload, getLesson, savePlaybackPosition } from '@/infrastructure/api/generated';
import type { LessonReference } from '../learning.service';
import { useStyles } from './lesson-video.styles';
import { type PlaybackSource, useResumablePlayer } from './use-resumable-player.hook';

interface LessonVideoProps extends LessonReference {
  onEnd: () => void;
}

/** Bypasses the cache: a signed URL expires, and another device may have moved the position. */
async function loadPlaybackSource(path: LessonReference): Promise<PlaybackSource> {
  const { data: lesson } = await getLesson({ path });
  if (lesson.type !== 'video') throw new Error(`Lesson ${path.lessonId} has the type ${lesson.type}, not video.`);
  const { data: download } = await getFileDownload({ path: { key: lesson.content.storageKey } });
  return { url: download.url, positionSec: lesson.positionSec };
}

function Player({
  source,
  onEnd,
  onError,
  ...path
}: LessonVideoProps & { source: PlaybackSource; onError: () => void }): ReactElement {
  const styles = useStyles();
  const player = useResumablePlayer(source, (positionSec) => {
    // A failed report must not interrupt playback; the next one replaces it.
    savePlaybackPosition({ path, body: { positionSec } }).catch(() => undefined);
  });
  const isFocused = useIsFocused();
  // A screen that opens on top leaves this one mounted.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} nativeControls fullscreenOptions={{ enable: true }} style={styles.video} />;
}

function PlayerLoader(props: LessonVideoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { courseId, lessonId } = props;
  const [source, setSource] = useState<PlaybackSource | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (source === 'loading') loadPlaybackSource({ courseId, lessonId }).then(setSource, () => setSource('failed'));
  }, [source, courseId, lessonId]);

  return (
    <>
      <View style={styles.frame}>
        {source === 'loading' && <Spinner color="onFill" />}
        {source === 'failed' && <Icon name="videocam-off" size={40} color="onFill" />}
        {typeof source === 'object' && <Player {...props} source={source} onError={() => setSource('failed')} />}
      </View>
      {source === 'failed' ? (
        <Banner
          isRounded
          tone="danger"
          icon="alert-circle"
          message={t('learning.video.playbackError')}
          action={{ label: t('common.retry'), onPress: () => setSource('loading') }}
        />
      ) : (
        <AppText color="textMuted">{t('learning.video.hint')}</AppText>
      )}
    </>
  );
}

/** A call unmounts the player, which saves its position. Afterwards the video loads again at that position. */
export function LessonVideo(props: LessonVideoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasCallAudio = useHasCallAudio();
  if (!hasCallAudio) return <PlayerLoader {...props} />;

  return (
    <>
      <View style={styles.frame}>
        <Icon name="call" size={40} color="onFill" />
      </View>
      <AppText color="textMuted">{t('calls.playbackBlocked.message')}</AppText>
    </>
  );
}
