import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { type AddressConflict, getAddressConflictText } from '@/domains/contacts/address-conflict';
import { useContactFieldDisplay } from '@/domains/contacts/use-contact-field-display.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { type EditConflict, omitConflictingChanges } from '../contact-editing.service';
import type { ContactChanges } from '../contact-form-values';

interface AddressConflictSheetProps extends SheetControlProps {
  conflict: AddressConflict;
  onMerge: () => void;
}

interface EditConflictSheetProps extends SheetControlProps {
  conflict: EditConflict;
  onSave: (changes: ContactChanges) => void;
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

export function EditConflictSheet({ conflict, onSave, ...sheetProps }: EditConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel, getText } = useContactFieldDisplay();

  function saveChanges(changes: ContactChanges): void {
    sheetProps.onClose();
    onSave(changes);
  }

  return (
    <Sheet {...sheetProps} title={t('contactRecord.editConflict.title')}>
      <AppText color="textMuted">{t('contactRecord.editConflict.message')}</AppText>
      <Card hasDividers>
        {conflict.fieldKeys.map((fieldKey) => (
          <ListRow
            key={fieldKey}
            title={getText(conflict.latestContact, fieldKey) ?? t('contactRecord.form.notSet')}
            value={getLabel(fieldKey)}
          />
        ))}
      </Card>
      <Button
        label={t('contactRecord.editConflict.keepTheirs')}
        onPress={() => saveChanges(omitConflictingChanges(conflict))}
      />
      <Button
        variant="secondary"
        label={t('contactRecord.editConflict.keepMine')}
        onPress={() => saveChanges(conflict.changes)}
      />
    </Sheet>
  );
}
