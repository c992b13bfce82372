import { type ReactElement, useEffect, useState } from 'react';
import { useCameraPermissions } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Row } from '@/components/layout/stack';
import { EmptyState } from '@/components/states/empty-state';
import type { PickedFile } from '@/domains/attachments/attachment-file';
import { attachPickedFiles } from '@/domains/attachments/draft-files.store';
import { openSystemSettings } from '@/domains/permissions/permissions.service';
import type { ScreenProps } from '@/domains/routes/route-params';
import { subscribeToResume } from '@/infrastructure/network/network.store';
import { useStyles } from '../components/camera.styles';
import { CameraButton } from '../components/camera-button';
import { PhotoReview } from '../components/photo-review';
import { Viewfinder } from '../components/viewfinder';

/** Takes one photo and adds it to the draft `draftKey`. */
export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);

  // The user may come back from Settings having granted it.
  useEffect(() => subscribeToResume(() => void refreshPermission()), [refreshPermission]);

  async function attachPhoto(acceptedPhoto: PickedFile): Promise<void> {
    await attachPickedFiles(route.params.draftKey, [acceptedPhoto]);
    navigation.goBack();
  }

  if (permission?.granted === false || isUnavailable) {
    return (
      <Screen header={<DetailHeader title={t('attachments.sources.camera')} />}>
        {isUnavailable ? (
          <EmptyState
            icon="camera-outline"
            tone="warning"
            title={t('attachments.camera.unavailableTitle')}
            message={t('attachments.camera.unavailableMessage')}
            action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => setIsUnavailable(false) }}
          />
        ) : (
          <EmptyState
            icon="camera-outline"
            title={t('permissions.camera.title')}
            message={t('permissions.camera.reason')}
            action={{ label: t('permissions.openSettings'), onPress: () => void openSystemSettings() }}
          />
        )}
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <Row style={styles.topBar}>
        <CameraButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </Row>
      {photo && <PhotoReview photo={photo} onRetake={() => setPhoto(null)} onAccept={attachPhoto} />}
      {!photo && permission && <Viewfinder onCapture={setPhoto} onUnavailable={() => setIsUnavailable(true)} />}
    </View>
  );
}
