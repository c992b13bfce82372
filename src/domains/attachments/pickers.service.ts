import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { AttachmentKind } from '@/infrastructure/api/generated';
import type { PickedFile } from './attachment-file';

const MAX_PHOTO_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.8;

/** Phones store HEIC, which browsers and the server cannot decode. Re-encoding also drops the location metadata. */
export async function convertToJpeg(sourceUri: string, fileName: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded photos are too large to leave to the garbage collector.
  for (const nativeObject of [context, original, resized]) nativeObject.release();

  return { uri, width, height, name: fileName.replace(/(\.\w+)?$/, '.jpg'), mime: 'image/jpeg', kind: 'image' };
}

/** The system's photo picker hands over only the chosen photos, so it needs no permission. */
export async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  const photos: PickedFile[] = [];
  for (const { uri, fileName } of assets ?? []) photos.push(await convertToJpeg(uri, fileName ?? 'IMG'));
  return photos;
}

// Decides only how the file looks until the server has examined its content.
function guessAttachmentKind(mime: string): AttachmentKind {
  if (mime === 'image/jpeg' || mime === 'image/png') return 'image';
  return mime === 'application/pdf' ? 'pdf' : 'file';
}

export async function pickDocuments({ isMultiple = true } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: isMultiple, base64: false });
  return (assets ?? []).map(({ uri, name, size, mimeType: mime = 'application/octet-stream' }) => ({
    uri,
    name,
    mime,
    sizeBytes: size,
    kind: guessAttachmentKind(mime),
  }));
}
