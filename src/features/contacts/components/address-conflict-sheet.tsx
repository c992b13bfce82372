import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { type AddressConflict, getAddressConflictText } from '@/domains/contacts/address-conflict';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';

interface AddressConflictSheetProps extends SheetControlProps {
  conflict: AddressConflict;
  onMerge: () => void;
}

export function AddressConflictSheet({ conflict, onMerge, ...sheetProps }: AddressConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openOtherContact(): void {
    sheetProps.onClose();
    navigation.push('Contact', { contactId: conflict.contactId });
  }

  function startMerge(): void {
    sheetProps.onClose();
    onMerge();
  }

  return (
    <Sheet {...sheetProps} title={t('contactRecord.addressConflict.title')}>
      <AppText color="textMuted">{getAddressConflictText(conflict)}</AppText>
      {!conflict.isDeleted && (
        <Button icon="git-merge" label={t('contactRecord.addressConflict.merge')} onPress={startMerge} />
      )}
      <Button variant="secondary" label={t('contactRecord.addressConflict.open')} onPress={openOtherContact} />
      <Button variant="text" label={t('contactRecord.form.keepEditing')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
