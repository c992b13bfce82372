import { type ReactElement, useRef, useState, useTransition } from 'react';
import { lightFormat } from 'date-fns/lightFormat';
import { CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/stack';
import { showToast } from '@/components/overlays/toast.store';
import type { PickedFile } from '@/domains/attachments/attachment-file';
import { convertToJpeg } from '@/domains/attachments/pickers.service';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useStyles } from './camera.styles';
import { CameraButton } from './camera-button';

interface ViewfinderProps {
  onCapture: (photo: PickedFile) => void;
  onUnavailable: () => void;
}

export function Viewfinder({ onCapture, onUnavailable }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFacingFront, setIsFacingFront] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isCapturing, startCapture] = useTransition();
  const canCapture = isReady && !isCapturing;

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    playSelectionHaptic();
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      const fileName = `${t('attachments.kinds.image')} ${lightFormat(new Date(), 'yyyy-MM-dd HH-mm-ss')}`;
      onCapture(await convertToJpeg(uri, fileName));
    } catch {
      showToast({ message: t('attachments.camera.captureFailed'), isError: true });
    }
  }

  return (
    <>
      <CameraView
        ref={cameraRef}
        facing={isFacingFront ? 'front' : 'back'}
        flash={isFlashOn ? 'on' : 'off'}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setIsReady(true)}
        onMountError={() => onUnavailable()}
        style={styles.picture}
      />
      <Row style={styles.bottomBar}>
        <CameraButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          label={t(isFlashOn ? 'attachments.camera.turnFlashOff' : 'attachments.camera.turnFlashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
        <Touchable
          aria-label={t('attachments.camera.takePhoto')}
          disabled={!canCapture}
          onPress={() => startCapture(capturePhoto)}
          style={[styles.shutterRing, !canCapture && styles.disabled]}
        >
          <View style={styles.shutter} />
        </Touchable>
        <CameraButton
          icon="camera-reverse-outline"
          label={t('attachments.camera.switchCamera')}
          onPress={() => setIsFacingFront(!isFacingFront)}
        />
      </Row>
    </>
  );
}
