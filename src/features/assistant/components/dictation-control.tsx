import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { Spinner } from '@/components/states/spinner';
import { formatAudioTime } from '@/domains/attachments/attachment-format';
import { LevelMeter } from '@/domains/attachments/components/level-meter';
import type { Dictation } from '../hooks/use-dictation.hook';
import { useStyles } from './dictation-control.styles';

const COUNTDOWN_WARNING_SEC = 10;

interface DictationControlProps extends PropsWithChildren {
  dictation: Dictation;
  canStart: boolean;
  /** Replaces the microphone when `canStart` is false. */
  fallbackButton: ReactElement;
}

/** `children` is the text input, which a recording and its transcription replace. */
export function DictationControl({
  dictation,
  canStart,
  fallbackButton,
  children,
}: DictationControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRecording, isTranscribing, remainingSec, levels } = dictation;

  if (isRecording) {
    return (
      <>
        <IconButton
          variant="tinted"
          icon="trash-outline"
          label={t('attachments.voice.discard')}
          onPress={dictation.discardRecording}
        />
        <Row isFlexible gap="md" style={styles.status}>
          <LevelMeter levels={levels} />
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
          onPress={dictation.finishRecording}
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
        <IconButton variant="filled" icon="stop" label={t('assistant.stop')} onPress={dictation.cancelTranscription} />
      </>
    );
  }

  return (
    <>
      {children}
      {canStart ? (
        <IconButton
          variant="filled"
          icon="mic"
          label={t('assistant.voice.record')}
          onPress={dictation.startRecording}
        />
      ) : (
        fallbackButton
      )}
    </>
  );
}
