import {
  CameraType,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { useAvatarPhotosStore } from '@/components/display/avatar-photos.store';
import { importFile } from '@/domains/attachments/local-files.service';
import { convertToJpeg } from '@/domains/attachments/pickers.service';
import { uploadFile } from '@/domains/attachments/uploads.service';
import { ensureNoOngoingCall } from '@/domains/calls/ongoing-call-guard';
import { ensurePermission } from '@/domains/permissions/permissions.service';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { type ProfileChanges, updateProfile } from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

export type PhotoSource = 'camera' | 'gallery';

const SQUARE_CROP_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

export async function saveProfileChanges(changes: ProfileChanges): Promise<void> {
  const member = await runMutation({ request: updateProfile({ body: changes }), changes: { resource: 'member' } });
  useAvatarPhotosStore.setState({ [member.id]: member.avatarUrl });
}

/** Returns undefined when the user cancels, and when the camera is refused or reserved for a call. */
export async function pickProfilePhotoUri(source: PhotoSource): Promise<string | undefined> {
  if (source === 'gallery') return (await launchImageLibraryAsync(SQUARE_CROP_OPTIONS)).assets?.[0]?.uri;
  if (!ensureNoOngoingCall()) return undefined;
  if (!(await ensurePermission('camera', requestCameraPermissionsAsync))) return undefined;
  return (await launchCameraAsync({ ...SQUARE_CROP_OPTIONS, cameraType: CameraType.front })).assets?.[0]?.uri;
}

export async function saveProfilePhoto(photoUri: string): Promise<void> {
  const file = await importFile(await convertToJpeg(photoUri, 'profile'));
  if (!file) return;
  try {
    await uploadFile(file);
    await saveProfileChanges({ avatarKey: file.storageKey });
  } finally {
    await getAdapters().fileTransfer.deleteDocument(file.documentPath);
  }
}
