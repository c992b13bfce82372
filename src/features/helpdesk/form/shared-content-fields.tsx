import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { FormTextField } from '@/components/forms/form-text-field';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { KIND_APPEARANCE } from '@/domains/attachments/attachment-file';
import { formatFileSize } from '@/domains/attachments/attachment-format';
import type { Attachment } from '@/infrastructure/api/generated';
import type { TicketDraft } from './ticket-draft';

interface SharedContentFieldsProps {
  control: Control<TicketDraft>;
  files: Attachment[];
}

/** The excerpt and the files that the ticket copies from a conversation. */
export function SharedContentFields({ control, files }: SharedContentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { value: sharedKeys, onChange } = useController({ control, name: 'sharedStorageKeys' }).field;

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="excerpt"
        label={t('helpdesk.form.excerpt')}
        hint={t('helpdesk.form.excerptHint')}
        multiline
      />
      {files.length > 0 && (
        <Card hasDividers>
          {files.map(({ storageKey, name, kind, sizeBytes }) => (
            <SwitchRow
              key={storageKey}
              label={name}
              description={formatFileSize(t, sizeBytes)}
              leading={<IconTile {...KIND_APPEARANCE[kind]} size={36} />}
              isOn={sharedKeys.includes(storageKey)}
              onChange={(isOn) =>
                onChange(isOn ? [...sharedKeys, storageKey] : sharedKeys.filter((key) => key !== storageKey))
              }
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
