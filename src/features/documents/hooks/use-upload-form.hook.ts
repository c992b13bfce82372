import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { removeDraftFiles, useDraftFiles } from '@/domains/attachments/draft-files.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { zNewDocument } from '@/infrastructure/api/generated/zod.gen';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { publishDocument } from '../document-upload.service';

const nameSchema = zNewDocument.shape.name.unwrap();

const formSchema = z.object({
  name: z
    .string()
    .trim()
    .pipe(nameSchema.or(z.literal(''))),
  visibleToTeamIds: z.array(z.string()),
});

type UploadValues = z.infer<typeof formSchema>;

interface UploadFormState {
  form: UseFormReturn<UploadValues>;
  draftKey: string;
  files: LocalFile[];
  submitForm: () => void;
}

export function useUploadForm(directoryId: string | null): UploadFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draftKey = `document-upload:${directoryId ?? 'root'}`;
  const files = useDraftFiles(draftKey);
  const form = useForm<UploadValues>({
    defaultValues: { name: '', visibleToTeamIds: [] },
    resolver: zodResolver(formSchema, {
      error: () => t('documents.upload.invalidName', { maxLength: Number(nameSchema.maxLength) }),
    }),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function publishFiles({ name: typedName, visibleToTeamIds }: UploadValues): Promise<void> {
    if (files.length === 0) return form.setError('root', { message: t('documents.upload.missingFile') });
    const name = files.length === 1 && typedName !== '' ? typedName : undefined;
    for (const file of files) {
      if (!(await publishDocument(file, { directoryId, name, visibleToTeamIds }))) return;
      removeDraftFiles(draftKey, [file]);
    }
    showToast({ message: t('documents.upload.done', { count: files.length }) });
    allowExit();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, draftKey, files, submitForm: () => void form.handleSubmit(publishFiles)().catch(showErrorToast) };
}
