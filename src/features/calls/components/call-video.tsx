import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { CallVideoProps } from '@/infrastructure/adapters/call-media';

/** Covers its parent. `label` describes the video to screen readers. */
export function CallVideo({ label, ...videoProps }: CallVideoProps & { label: string }): ReactElement {
  const { VideoView } = getAdapters().callMedia;
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <VideoView {...videoProps} />
    </View>
  );
}
