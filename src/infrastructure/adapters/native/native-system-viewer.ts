import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Quick Look on iOS, and the app that handles `mime` on Android. Without a viewer, the share sheet opens. */
export async function openInSystemViewer(uri: string, mime: string): Promise<void> {
  // Both native methods take a plain path, and do their own percent-encoding.
  const filePath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  try {
    if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(filePath);
    else await BlobUtil.android.actionViewIntent(filePath, mime);
  } catch {
    await shareAsync(uri, { mimeType: mime });
  }
}
