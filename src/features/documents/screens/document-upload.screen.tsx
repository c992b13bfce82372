import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconTile } from '@/components/display/icon-tile';
import { FieldError } from '@/components/forms/field-error';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { AttachmentField } from '@/domains/attachments/components/attachment-field';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { VisibilityField } from '../components/visibility-field';
import { createDirectoryQuery } from '../documents.service';
import { useUploadForm } from '../hooks/use-upload-form.hook';

export function DocumentUploadScreen({ route }: ScreenProps<'DocumentUpload'>): ReactElement {
  const directoryId = route.params?.directoryId;
  const { t } = useTranslation();
  const { data: directory } = useQuery(createDirectoryQuery(directoryId));
  const { form, draftKey, files, submitForm } = useUploadForm(directoryId ?? null);
  const { isSubmitting, errors } = form.formState;

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('documents.upload.title')} />}
      footer={<Button label={t('documents.upload.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        {directory !== undefined && (
          <Card hasDividers>
            <ListRow
              leading={<IconTile icon="folder" tone="warning" />}
              title={directory?.name ?? t('documents.title')}
              subtitle={t('documents.upload.location')}
            />
          </Card>
        )}
        <AttachmentField draftKey={draftKey} label={t('documents.upload.files')} />
        {files.length === 0 && <FieldError message={errors.root?.message} />}
        {(files.length === 1 || errors.name) && (
          <FormTextField
            control={form.control}
            name="name"
            label={t('documents.upload.name')}
            placeholder={files[0]?.name}
            returnKeyType="done"
          />
        )}
        <Controller
          control={form.control}
          name="visibleToTeamIds"
          render={({ field }) => <VisibilityField teamIds={field.value} onChange={field.onChange} />}
        />
      </ScrollContent>
    </Screen>
  );
}
