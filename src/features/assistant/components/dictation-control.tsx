import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { Spinner } from '@/components/states/spinner';
import { formatAudioTime } from '@/domains/attachments/attachment-format';
import { LevelMeter } from '@/domains/attachments/components/level-meter';
import { useVoiceRecorder } from '@/domains/attachments/hooks/use-voice-recorder.hook';
import { useTranscription } from '../hooks/use-transcription.hook';
import { useStyles } from './dictation-control.styles';

const COUNTDOWN_WARNING_SEC = 10;

interface DictationControlProps extends PropsWithChildren {
  maxDurationSec: number;
  canStart: boolean;
  /** Replaces the microphone when `canStart` is false. */
  fallbackButton: ReactElement;
  onTranscript: (text: string) => void;
}

/** `children` is the text input, which a recording and its transcription replace. */
export function DictationControl({
  maxDurationSec,
  canStart,
  fallbackButton,
  onTranscript,
  children,
}: DictationControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTranscribing, startTranscription, cancelTranscription } = useTranscription(onTranscript);
  const recorder = useVoiceRecorder({ maxDurationSec, onInterrupted: startTranscription });

  async function finishRecording(): Promise<void> {
    const recording = await recorder.stopRecording();
    if (recording) startTranscription(recording);
  }

  if (recorder.isActive) {
    const remainingSec = Math.max(Math.ceil(maxDurationSec - recorder.durationSec), 0);
    return (
      <>
        <IconButton
          variant="tinted"
          icon="trash-outline"
          label={t('attachments.voice.discard')}
          onPress={() => void recorder.stopRecording()}
        />
        <Row isFlexible gap="md" style={styles.status}>
          <LevelMeter levels={recorder.levels} />
          <AppText
            role="timer"
            variant="bodySmall"
            weight="semibold"
            color={remainingSec <= COUNTDOWN_WARNING_SEC ? 'danger' : 'text'}
            style={styles.countdown}
          >
            {t('assistant.voice.remainingTime', { time: formatAudioTime(remainingSec) })}
          </AppText>
        </Row>
        <IconButton
          variant="filled"
          icon="checkmark"
          label={t('assistant.voice.finish')}
          onPress={() => void finishRecording()}
        />
      </>
    );
  }

  if (isTranscribing) {
    return (
      <>
        <Row isFlexible style={styles.status}>
          <Spinner />
          <AppText color="textMuted" numberOfLines={1} isFlexible>
            {t('assistant.voice.transcribing')}
          </AppText>
        </Row>
        <IconButton variant="filled" icon="stop" label={t('assistant.stop')} onPress={cancelTranscription} />
      </>
    );
  }

  return (
    <>
      {children}
      {canStart ? (
        <IconButton variant="filled" icon="mic" label={t('assistant.voice.record')} onPress={recorder.startRecording} />
      ) : (
        fallbackButton
      )}
    </>
  );
}
