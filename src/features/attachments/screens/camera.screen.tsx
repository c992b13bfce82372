import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout/stack';
import type { PickedFile } from '@/domains/attachments/attachment-file';
import { attachPickedFiles } from '@/domains/attachments/draft-files.store';
import { useHasCallAudio } from '@/domains/calls/use-has-call-audio.hook';
import { openSystemSettings } from '@/domains/permissions/permissions.service';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useStyles } from '../components/camera.styles';
import { CameraButton } from '../components/camera-button';
import { CameraNotice } from '../components/camera-notice';
import { DarkThemeScope } from '../components/dark-theme-scope';
import { PhotoReview } from '../components/photo-review';
import { Viewfinder } from '../components/viewfinder';
import { useCameraPermission } from '../hooks/use-camera-permission.hook';

/** Takes one photo and adds it to the draft `draftKey`. */
export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const hasCall = useHasCallAudio();
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function attachPhoto(acceptedPhoto: PickedFile): Promise<void> {
    await attachPickedFiles(route.params.draftKey, [acceptedPhoto]);
    navigation.goBack();
  }

  // The viewfinder must release the camera for a call that arrives while it is open.
  if (hasCall && !photo) {
    return <CameraNotice title={t('calls.playbackBlocked.title')} message={t('attachments.camera.blockedByCall')} />;
  }

  if (permission?.granted === false) {
    return (
      <CameraNotice
        title={t('permissions.camera.title')}
        message={t('permissions.camera.reason')}
        action={{ label: t('permissions.openSettings'), onPress: () => void openSystemSettings() }}
      />
    );
  }

  if (isUnavailable) {
    return (
      <CameraNotice
        tone="warning"
        title={t('attachments.camera.unavailableTitle')}
        message={t('attachments.camera.unavailableMessage')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => setIsUnavailable(false) }}
      />
    );
  }

  return (
    <DarkThemeScope>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.topBar}>
          <CameraButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        </Row>
        {photo && <PhotoReview photo={photo} onRetake={() => setPhoto(null)} onAccept={attachPhoto} />}
        {!photo && permission && <Viewfinder onCapture={setPhoto} onUnavailable={() => setIsUnavailable(true)} />}
      </View>
    </DarkThemeScope>
  );
}
