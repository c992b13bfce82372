import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { playFailureHaptic, playSelectionHaptic } from '@/infrastructure/haptics';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import type { PickedFile } from '../attachment-file';
import { addDraftFiles, attachPickedFiles } from '../draft-files.store';
import { useHoldGesture } from '../hooks/use-hold-gesture.hook';
import { useVoiceRecorder } from '../hooks/use-voice-recorder.hook';
import { importFile } from '../local-files.service';
import { RecordingStatus } from './recording-status';
import { useStyles } from './voice-note-control.styles';

const MAX_DURATION_SEC = 5 * 60;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface VoiceNoteControlProps extends PropsWithChildren {
  draftKey: string;
  /** Takes the microphone's position while there is a draft to send. */
  sendButton: ReactNode;
  onSend: (voiceNote: LocalFile) => Promise<void>;
}

/**
 * The microphone at the end of a composer's row; a recording hides `children`, the rest of the row.
 * Holding it records until release. A tap, as with a screen reader, records until a button ends it.
 */
export function VoiceNoteControl({ draftKey, sendButton, onSend, children }: VoiceNoteControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const recorder = useVoiceRecorder({ maxDurationSec: MAX_DURATION_SEC, onInterrupted: handleInterruption });
  const { isHeld, responderProps } = useHoldGesture({
    onStart: startRecording,
    onRelease: () => void sendRecording(),
    onCancel: discardRecording,
  });

  function startRecording(): void {
    playSelectionHaptic();
    recorder.startRecording();
  }

  function discardRecording(): void {
    playFailureHaptic();
    void recorder.stopRecording();
  }

  function keepRecording(recording: PickedFile | null): void {
    if (recording) attachPickedFiles(draftKey, [recording]).catch(showErrorToast);
  }

  function handleInterruption(recording: PickedFile): void {
    keepRecording(recording);
    if (recording.durationSec === MAX_DURATION_SEC) showToast({ message: t('attachments.voice.limitReached') });
  }

  async function sendRecording(): Promise<void> {
    let voiceNote: LocalFile | null = null;
    try {
      const recording = await recorder.stopRecording();
      voiceNote = recording && (await importFile(recording));
      if (voiceNote) await onSend(voiceNote);
    } catch (error) {
      if (voiceNote) addDraftFiles(draftKey, [voiceNote]);
      showErrorToast(error);
    }
  }

  const microphoneButton = (
    <View
      {...responderProps}
      accessible
      role="button"
      aria-label={t('attachments.voice.record')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={startRecording}
      style={styles.button}
    >
      <View style={[styles.circle, isHeld && styles.heldCircle]}>
        <Icon name="mic" size={21} color="onFill" />
      </View>
    </View>
  );
  const sendRecordingButton = (
    <IconButton
      variant="filled"
      icon="arrow-up"
      label={t('attachments.voice.send')}
      onPress={() => void sendRecording()}
    />
  );
  const releasedButton = recorder.isActive ? sendRecordingButton : (sendButton ?? microphoneButton);

  return (
    <>
      <Row gap="xs" align="flex-end" isFlexible style={recorder.isActive && styles.hidden}>
        {children}
      </Row>
      {recorder.isActive && (
        <RecordingStatus
          durationSec={recorder.durationSec}
          levels={recorder.levels}
          isHeld={isHeld}
          onDiscard={discardRecording}
          onStop={() => void recorder.stopRecording().then(keepRecording)}
        />
      )}
      {isHeld ? microphoneButton : releasedButton}
    </>
  );
}
