import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Pill } from '@/components/display/pill';
import { Row } from '@/components/layout/stack';
import { Spinner } from '@/components/states/spinner';
import type { AttachmentFile } from '../attachment-file';
import { formatAudioTime } from '../attachment-format';
import { cyclePlaybackRate, seekPlayback, stopFilePlayback, togglePlayback, usePlaybackStore } from '../playback.store';
import { resampleLevels } from '../waveform';
import { useStyles } from './audio-player.styles';
import { SeekBar } from './seek-bar';

// Audio that was not recorded in the app has no waveform, and gets even bars.
const UNKNOWN_WAVEFORM = [30];

export function AudioPlayer({ file, isOnFill }: { file: AttachmentFile; isOnFill?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playback = usePlaybackStore((store) =>
    store.playback?.storageKey === file.storageKey ? store.playback : null,
  );
  const rate = usePlaybackStore((store) => store.rate);
  const isPlaying = playback?.state === 'playing';
  const displayedSec = playback?.positionSec ?? file.durationSec;
  const iconColor = isOnFill ? 'primaryFill' : 'onFill';

  useEffect(() => () => stopFilePlayback(file.storageKey), [file.storageKey]);

  return (
    <Row gap="xs" style={styles.player}>
      <Touchable
        aria-label={t(isPlaying ? 'attachments.audio.pause' : 'attachments.audio.play')}
        onPress={() => togglePlayback(file)}
        style={styles.button}
      >
        <View style={[styles.playCircle, isOnFill && styles.playCircleOnFill]}>
          {playback?.state === 'loading' ? (
            <Spinner color={iconColor} />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} size={20} color={iconColor} />
          )}
        </View>
      </Touchable>
      <SeekBar
        levels={resampleLevels(file.waveform ?? UNKNOWN_WAVEFORM)}
        playedFraction={playback?.durationSec ? Math.min(1, playback.positionSec / playback.durationSec) : 0}
        color={isOnFill ? 'onFill' : 'primary'}
        onSeek={(fraction) => seekPlayback(file, fraction)}
      />
      {displayedSec !== null && (
        <AppText variant="caption" color={isOnFill ? 'onFillMuted' : 'textMuted'} style={styles.time}>
          {formatAudioTime(displayedSec)}
        </AppText>
      )}
      <Touchable aria-label={t('attachments.audio.speed', { rate })} onPress={cyclePlaybackRate} style={styles.button}>
        <View>
          <Pill label={t('attachments.audio.rate', { rate })} />
        </View>
      </Touchable>
    </Row>
  );
}
