import { type ReactElement, type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { AppText } from '@/components/display/app-text';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { MAX_NAME_LENGTH } from '@/domains/contacts/contact-input-schemas';
import type { ContactDetail, ContactField } from '@/infrastructure/api/generated';
import { zContactStage } from '@/infrastructure/api/generated/zod.gen';
import { type FormConflict, useContactForm } from '../hooks/use-contact-form.hook';
import { AddressConflictSheet } from './address-conflict-sheet';
import { AddressListField } from './address-list-field';
import { CustomFieldInput } from './custom-field-input';
import { EditConflictSheet } from './edit-conflict-sheet';
import { OwnerRow } from './owner-row';

interface ContactFormProps {
  header: ReactNode;
  contact: ContactDetail | undefined;
  fields: ContactField[];
}

export function ContactForm({ header, contact, fields }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const conflictSheet = useSheet();
  const [conflict, setConflict] = useState<FormConflict>();
  const controller = useContactForm(contact, fields, (newConflict) => {
    setConflict(newConflict);
    conflictSheet.openSheet();
  });
  const { control } = controller.form;
  const stageOptions = zContactStage.options.map((value) => ({ value, label: t(`contacts.stages.${value}`) }));

  return (
    <Screen
      background="surface"
      header={header}
      footer={
        <Button
          label={t(contact ? 'common.save' : 'contacts.create')}
          isLoading={controller.isSaving}
          onPress={controller.submitForm}
        />
      }
    >
      <ScrollContent>
        {(['name', 'org'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`contacts.fields.${name}`)}
            autoFocus={!contact && name === 'name'}
            autoCapitalize="words"
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => controller.form.setFocus(name === 'name' ? 'org' : 'phones.0.value')}
            maxLength={MAX_NAME_LENGTH}
          />
        ))}
        <AddressListField control={control} listName="phones" />
        <AddressListField control={control} listName="emails" />
        <Controller
          control={control}
          name="stage"
          render={({ field }) => (
            <Column gap="sm">
              <AppText variant="bodySmall" weight="semibold">
                {t('contacts.fields.stage')}
              </AppText>
              <SegmentedControl options={stageOptions} selectedValue={field.value} onSelect={field.onChange} />
            </Column>
          )}
        />
        <Card hasDividers>
          <Controller
            control={control}
            name="ownerId"
            render={({ field }) => (
              <OwnerRow ownerId={field.value} noneLabel={t('contactRecord.noOwner')} onChange={field.onChange} />
            )}
          />
        </Card>
        {fields.map((field) => (
          <CustomFieldInput key={field.id} control={control} field={field} />
        ))}
      </ScrollContent>
      {conflict?.kind === 'address' && (
        <AddressConflictSheet
          {...conflictSheet.controlProps}
          conflict={conflict}
          onMerge={() => controller.submitAndMerge(conflict)}
        />
      )}
      {conflict?.kind === 'edit' && (
        <EditConflictSheet
          {...conflictSheet.controlProps}
          conflict={conflict}
          onSave={(changes) => controller.resolveEditConflict(conflict.latestContact, changes)}
        />
      )}
    </Screen>
  );
}
