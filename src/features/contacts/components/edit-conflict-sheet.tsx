import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { useContactFieldDisplay } from '@/domains/contacts/use-contact-field-display.hook';
import { membersQuery } from '@/domains/members/members.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { applyChanges, type EditConflict, omitConflictingChanges } from '../contact-editing.service';
import type { ContactChanges } from '../contact-form-values';

interface EditConflictSheetProps extends SheetControlProps {
  conflict: EditConflict;
  onSave: (changes: ContactChanges) => void;
}

export function EditConflictSheet({ conflict, onSave, ...sheetProps }: EditConflictSheetProps): ReactElement {
  const { latestContact, changes, fieldKeys } = conflict;
  const { t } = useTranslation();
  const { getLabel, getText } = useContactFieldDisplay();
  const chosenOwner = useQuery(membersQuery).data?.find(({ id }) => id === changes.ownerId);
  const versions = {
    theirs: latestContact,
    mine: { ...applyChanges(latestContact, changes), ownerName: chosenOwner?.name ?? null },
  };

  function saveChanges(chosenChanges: ContactChanges): void {
    sheetProps.onClose();
    onSave(chosenChanges);
  }

  return (
    <Sheet {...sheetProps} title={t('contactRecord.editConflict.title')}>
      <AppText color="textMuted">{t('contactRecord.editConflict.message')}</AppText>
      {fieldKeys.map((fieldKey) => (
        <Section key={fieldKey} title={getLabel(fieldKey) ?? ''}>
          <Card hasDividers>
            {(['theirs', 'mine'] as const).map((side) => (
              <ListRow
                key={side}
                title={getText(versions[side], fieldKey) ?? t('contactRecord.form.notSet')}
                subtitle={t(`contactRecord.editConflict.sides.${side}`)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Button
        label={t('contactRecord.editConflict.keepTheirs')}
        onPress={() => saveChanges(omitConflictingChanges(conflict))}
      />
      <Button
        variant="secondary"
        label={t('contactRecord.editConflict.keepMine')}
        onPress={() => saveChanges(changes)}
      />
    </Sheet>
  );
}
