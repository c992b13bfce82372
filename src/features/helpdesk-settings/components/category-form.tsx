import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { AssigneeSheet } from '@/domains/tickets/components/assignee-sheet';
import type { TicketCategory } from '@/infrastructure/api/generated';
import { useCategoryForm } from '../hooks/use-category-form.hook';
import { useDefaultAssignee } from '../hooks/use-default-assignee.hook';
import { IconField } from './icon-field';

function DefaultAssigneeField({ control }: { control: Control<TicketCategory> }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, controlProps } = useSheet();
  const { value: memberId, onChange } = useController({ control, name: 'defaultAssigneeId' }).field;
  const assignee = useDefaultAssignee(memberId);
  const title = t('helpdeskSettings.form.defaultAssignee');
  const noneLabel = t('helpdeskSettings.form.noAssignee');

  return (
    <>
      <Card hasDividers>
        <ListRow
          icon="person-outline"
          title={title}
          value={assignee?.name ?? noneLabel}
          hasChevron
          onPress={openSheet}
        />
      </Card>
      <AssigneeSheet
        {...controlProps}
        title={title}
        noneLabel={noneLabel}
        selectedMemberId={memberId}
        onSelect={(member) => onChange(member?.id ?? null)}
      />
    </>
  );
}

/** Edits `category`, or creates one without it. */
export function CategoryForm({ category }: { category: TicketCategory | undefined }): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, confirmDeletion } = useCategoryForm(category);
  const title = category ? t('helpdeskSettings.categories.edit') : t('helpdeskSettings.categories.create');
  const deleteButton = <IconButton icon="trash-outline" label={t('common.delete')} onPress={confirmDeletion} />;

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={title} actions={category && deleteButton} />}
      footer={<Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="name"
          label={t('helpdeskSettings.form.name')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('descriptionHint')}
        />
        <IconField control={form.control} />
        <FormTextField
          control={form.control}
          name="descriptionHint"
          label={t('helpdeskSettings.form.descriptionHint')}
          hint={t('helpdeskSettings.form.descriptionHintHelp')}
          multiline
        />
        <DefaultAssigneeField control={form.control} />
      </ScrollContent>
    </Screen>
  );
}
