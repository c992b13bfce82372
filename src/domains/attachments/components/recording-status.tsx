import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { formatAudioTime } from '../attachment-format';
import { LevelMeter } from './level-meter';
import { useStyles } from './voice-note-control.styles';

interface RecordingStatusProps {
  durationSec: number;
  levels: number[];
  /** While the finger is on the microphone, the gesture replaces the buttons. */
  isHeld: boolean;
  onDiscard: () => void;
  onStop: () => void;
}

export function RecordingStatus({
  durationSec,
  levels,
  isHeld,
  onDiscard,
  onStop,
}: RecordingStatusProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="xs" isFlexible>
      {!isHeld && (
        <IconButton variant="tinted" icon="trash-outline" label={t('attachments.voice.discard')} onPress={onDiscard} />
      )}
      <Row isFlexible style={[styles.status, isHeld && styles.heldStatus]}>
        <View style={styles.recordingDot} />
        <AppText role="timer" weight="semibold" style={styles.time}>
          {formatAudioTime(durationSec)}
        </AppText>
        {isHeld ? (
          <Row gap="xs" isFlexible style={styles.cancelHint}>
            <Icon name="chevron-back" size={16} />
            <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
              {t('attachments.voice.slideToCancel')}
            </AppText>
          </Row>
        ) : (
          <>
            <LevelMeter levels={levels} />
            <IconButton icon="stop-circle" label={t('attachments.voice.stop')} onPress={onStop} />
          </>
        )}
      </Row>
    </Row>
  );
}
