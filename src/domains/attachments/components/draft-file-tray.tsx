import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { removeDraftFiles, useDraftFiles } from '../draft-files.store';
import { AudioPlayer } from './audio-player';
import { TILE_HEIGHT, useStyles } from './draft-file-tray.styles';
import { FileSummary } from './file-summary';
import { Thumbnail } from './thumbnail';
import { ViewerLink } from './viewer-link';

function DraftFilePreview({ file }: { file: LocalFile }): ReactElement {
  const styles = useStyles();
  switch (file.kind) {
    case 'audio':
      return (
        <View style={styles.card}>
          <AudioPlayer file={file} />
        </View>
      );
    case 'image':
      return (
        <ViewerLink file={file}>
          <Thumbnail file={file} width={TILE_HEIGHT} height={TILE_HEIGHT} />
        </ViewerLink>
      );
    default:
      return (
        <ViewerLink file={file} style={styles.card}>
          <FileSummary file={file} />
        </ViewerLink>
      );
  }
}

/** The files that a composer will send with its text. */
export const DraftFileTray = memo(function DraftFileTray({ draftKey }: { draftKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const files = useDraftFiles(draftKey);
  if (files.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tray}
    >
      {files.map((file) => (
        <View key={file.storageKey} style={styles.item}>
          <DraftFilePreview file={file} />
          <Touchable
            aria-label={t('attachments.remove', { name: file.name })}
            onPress={() => removeDraftFiles(draftKey, [file])}
            style={styles.removeButton}
          >
            <View style={styles.removeCircle}>
              <Icon name="close" size={14} color="onFill" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
});
