import { Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { createFieldValidator } from '../../components/field-validator.ts';
import { FormPanel } from '../../components/form-panel.tsx';
import { type CourseInput, createCourse, type NewCourse, updateCourse } from '../../generated/index.ts';
import { zCourseInput } from '../../generated/zod.gen.ts';
import { createTitleValidator } from './title-validator.ts';

/** Edits the details of `course`, or creates a course and opens it. */
export function CoursePanel({ course, onClose }: { course?: NewCourse; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [courseId] = useState(() => course?.id ?? createUuid());
  const form = useForm<CourseInput>({
    initialValues: { title: course?.title ?? '', description: course?.description ?? '' },
    validate: {
      title: createTitleValidator(t),
      description: createFieldValidator(zCourseInput.shape.description, t('courses.errors.description')),
    },
  });
  const mutation = useMutation({
    mutationFn: async (body: CourseInput) => {
      // A repeated creation changes nothing, so the update also saves what was edited after a lost response.
      if (!course) await createCourse({ body: { ...body, id: courseId } });
      await updateCourse({ path: { courseId }, body });
    },
    onSuccess: () => (course ? onClose() : navigate(`/courses/${courseId}`)),
  });

  return (
    <FormPanel
      title={t(course ? 'courses.editDetails' : 'courses.create')}
      submitLabel={t(course ? 'common.save' : 'courses.createSubmit')}
      isDirty={form.isDirty()}
      mutation={mutation}
      onSubmit={form.onSubmit((values) => mutation.mutate(values))}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('courses.fields.title')} {...form.getInputProps('title')} />
      <Textarea
        rows={4}
        label={t('courses.fields.description')}
        description={t('courses.fields.descriptionHint')}
        {...form.getInputProps('description')}
      />
    </FormPanel>
  );
}
