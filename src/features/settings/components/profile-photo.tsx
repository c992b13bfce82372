import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { Column } from '@/components/layout/stack';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useProfile } from '@/domains/session/session.store';
import { getErrorText } from '@/infrastructure/api/request-error';
import { type PhotoSource, pickProfilePhotoUri, saveProfileChanges, saveProfilePhoto } from '../profile.service';

const SOURCE_OPTIONS = [
  { value: 'camera', icon: 'camera-outline' },
  { value: 'gallery', icon: 'images-outline' },
] as const;

const REMOVAL_OPTION = { value: 'remove', icon: 'trash-outline', isDestructive: true } as const;

export function ProfilePhoto(): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const { openSheet, controlProps } = useSheet();
  const [isSaving, startSaving] = useTransition();
  const options = member.avatarUrl ? [...SOURCE_OPTIONS, REMOVAL_OPTION] : SOURCE_OPTIONS;

  function saveWithRetry(saveChange: () => Promise<void>): void {
    startSaving(() =>
      saveChange().catch((error: unknown) => {
        const action = { label: t('common.retry'), onPress: () => saveWithRetry(saveChange) };
        showToast({ message: getErrorText(error), isError: true, action });
      }),
    );
  }

  async function choosePhoto(source: PhotoSource): Promise<void> {
    try {
      const photoUri = await pickProfilePhotoUri(source);
      if (photoUri) saveWithRetry(() => saveProfilePhoto(photoUri));
    } catch {
      showToast({ message: t('attachments.unreadable'), isError: true });
    }
  }

  function handleSelect(option: PhotoSource | 'remove'): void {
    if (option === 'remove') saveWithRetry(() => saveProfileChanges({ avatarKey: null }));
    else void choosePhoto(option);
  }

  return (
    <Column gap="xs" align="center">
      <Avatar id={member.id} name={member.name} size={112} />
      <Button
        variant="text"
        icon="camera-outline"
        label={member.avatarUrl ? t('settings.profile.changePhoto') : t('settings.profile.addPhoto')}
        isLoading={isSaving}
        onPress={openSheet}
      />
      <OptionSheet
        {...controlProps}
        title={t('settings.profile.photo')}
        options={options.map((option) => ({ ...option, label: t(`settings.profile.photoOptions.${option.value}`) }))}
        onSelect={handleSelect}
      />
    </Column>
  );
}
