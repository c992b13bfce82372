import { TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPanel } from '../../components/form-panel.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { type LessonInput, type LessonSource, type LessonType, saveLesson } from '../../generated/index.ts';

/** A saved lesson, or only the type of a new one. */
export type LessonDraft<TType extends LessonType = LessonType> = {
  [Type in TType]: { type: Type } & Partial<Extract<LessonSource, { type: Type }>>;
}[TType];

export interface LessonPanelProps<TType extends LessonType = LessonType> {
  courseId: string;
  lessonId: string;
  draft: LessonDraft<TType>;
  onClose: () => void;
}

interface LessonFormProps<TValues> {
  form: UseFormReturnType<TValues>;
  buildInput: (values: TValues) => LessonInput | Promise<LessonInput>;
  children: ReactNode;
}

/** What the panels of all lesson types share: the title field, and saving. */
export function LessonPanel<TValues extends { title: string }>(
  props: LessonPanelProps & LessonFormProps<TValues>,
): ReactElement {
  const { courseId, lessonId, draft, onClose, form, buildInput, children } = props;
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: async (values: TValues) => saveLesson({ path: { courseId, lessonId }, body: await buildInput(values) }),
    onSuccess: () => showSuccessToast(t('courses.lessons.saved')),
  });

  return (
    <FormPanel
      title={t(draft.content ? 'courses.lessons.edit' : `courses.lessons.add.${draft.type}`)}
      width={720}
      isDirty={form.isDirty()}
      mutation={mutation}
      onSubmit={form.onSubmit(
        (values) => mutation.mutate(values, { onSuccess: onClose }),
        (errors) => form.getInputNode(Object.keys(errors)[0] ?? 'title')?.focus(),
      )}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('courses.fields.title')} {...form.getInputProps('title')} />
      {children}
    </FormPanel>
  );
}
