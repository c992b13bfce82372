import type { ReactElement } from 'react';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import type { AttachmentFile } from '../attachment-file';
import { useFileUri } from '../hooks/use-file-uri.hook';
import { useStyles } from './thumbnail.styles';

interface ThumbnailProps {
  file: AttachmentFile;
  width: number;
  height: number;
}

export function Thumbnail({ file, width, height }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri, error } = useFileUri(file, 'thumbnail');
  return (
    <View style={[styles.frame, { width, height }]}>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={styles.image} />
      ) : (
        <Icon name={error ? 'cloud-offline-outline' : 'image-outline'} size={26} />
      )}
    </View>
  );
}
