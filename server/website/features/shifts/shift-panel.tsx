import { Button, Group, Select, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membersQuery } from '../../api/directory.queries.ts';
import { FormPanel } from '../../components/form-panel.tsx';
import { DeleteShiftDialog } from './delete-shift-dialog.tsx';
import { RepetitionFields } from './repetition-fields.tsx';
import { type ShiftDraft, useShiftForm } from './use-shift-form.hook.ts';

export function ShiftPanel({ draft, onClose }: { draft: ShiftDraft; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { form, mutation, saveShift } = useShiftForm(draft, onClose);
  const [isDeletionRequested, setIsDeletionRequested] = useState(false);
  const members = (useQuery(membersQuery).data ?? []).filter(({ status }) => status !== 'disabled');
  const isNew = draft.id === undefined;
  const isOvernight = form.values.endTime !== '' && form.values.endTime <= form.values.startTime;

  if (isDeletionRequested && draft.id !== undefined) {
    return (
      <DeleteShiftDialog
        shiftId={draft.id}
        isRepeating={draft.isRepeating === true}
        onDeleted={onClose}
        onClose={() => setIsDeletionRequested(false)}
      />
    );
  }

  return (
    <FormPanel
      title={isNew ? t('shifts.add') : t('shifts.edit')}
      isDirty={form.isDirty()}
      mutation={mutation}
      onSubmit={form.onSubmit(saveShift)}
      onClose={onClose}
      secondaryAction={
        !isNew && (
          <Button variant="light" color="danger" onClick={() => setIsDeletionRequested(true)}>
            {t('common.delete')}
          </Button>
        )
      }
    >
      <Select
        label={t('shifts.form.member')}
        placeholder={t('shifts.search')}
        searchable
        allowDeselect={false}
        data={members.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.getInputProps('memberId')}
      />
      <TextInput type="date" label={t('shifts.form.date')} {...form.getInputProps('date')} />
      <Group grow align="flex-start">
        <TextInput type="time" label={t('shifts.form.startTime')} {...form.getInputProps('startTime')} />
        <TextInput
          type="time"
          label={isOvernight ? t('shifts.form.endTimeNextDay') : t('shifts.form.endTime')}
          {...form.getInputProps('endTime')}
        />
      </Group>
      {isNew && <RepetitionFields form={form} />}
    </FormPanel>
  );
}
