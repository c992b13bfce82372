import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { getThreadTitle } from '@/domains/chat/chat-format';
import type { ChatThread } from '@/infrastructure/api/generated';
import { getErrorText } from '@/infrastructure/api/request-error';
import { saveGroupName } from '../chat-threads.service';
import { GroupNameField } from './group-name-field';

function RenameForm({ group, onSaved }: { group: ChatThread; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: getThreadTitle(group) } });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await saveGroupName(group.id, name.trim());
      onSaved();
    } catch (error) {
      setError('name', { message: getErrorText(error) });
    }
  });

  return (
    <>
      <GroupNameField control={control} autoFocus onSubmitEditing={() => void submitForm()} />
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={() => void submitForm()} />
    </>
  );
}

export function RenameRow({ group }: { group: ChatThread }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, controlProps } = useSheet();
  return (
    <>
      <ListRow
        title={t('chat.details.rename')}
        leading={<IconTile icon="pencil" size={36} />}
        hasChevron
        onPress={openSheet}
      />
      <Sheet {...controlProps} title={t('chat.details.rename')}>
        <RenameForm group={group} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
