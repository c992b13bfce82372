import { type ReactElement, useTransition } from 'react';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import type { PickedFile } from '@/domains/attachments/attachment-file';
import { useStyles } from './camera.styles';

interface PhotoReviewProps {
  photo: PickedFile;
  onRetake: () => void;
  onAccept: (photo: PickedFile) => Promise<void>;
}

export function PhotoReview({ photo, onRetake, onAccept }: PhotoReviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSaving, startSaving] = useTransition();
  return (
    <>
      <Image
        source={{ uri: photo.uri }}
        accessible
        accessibilityLabel={photo.name}
        contentFit="contain"
        cachePolicy="none"
        style={styles.picture}
      />
      <Row gap="md" style={styles.bottomBar}>
        <Button isFlexible variant="secondary" label={t('attachments.camera.retake')} onPress={onRetake} />
        <Button
          isFlexible
          label={t('attachments.camera.usePhoto')}
          isLoading={isSaving}
          onPress={() => startSaving(() => onAccept(photo).catch(showErrorToast))}
        />
      </Row>
    </>
  );
}
