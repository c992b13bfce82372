import { Box, Group, Loader, Text, ThemeIcon, UnstyledButton } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoReader } from 'react-icons/io5';
import { DataTable } from '../../components/data-table.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { showErrorToast } from '../../components/toasts.ts';
import { type Course, getLessonSource, type LessonSummary } from '../../generated/index.ts';
import { formatLessonDetails, LESSON_APPEARANCE } from './lesson-appearance.ts';
import type { LessonTarget } from './lesson-editor.tsx';
import { LessonMenu } from './lesson-menu.tsx';

interface LessonTableProps {
  course: Course;
  onEdit: (target: LessonTarget) => void;
  onPreview: (lessonIndex: number) => void;
}

export function LessonTable({ course, onEdit, onPreview }: LessonTableProps): ReactElement {
  const { t } = useTranslation();
  // Not a query: a form that started from cached content would overwrite a colleague's changes.
  const sourceRequest = useMutation({
    mutationFn: (lessonId: string) => getLessonSource({ path: { courseId: course.id, lessonId } }),
    onSuccess: ({ data }, lessonId) => onEdit({ lessonId, draft: data }),
    onError: showErrorToast,
  });

  function renderLesson(lesson: LessonSummary): ReactElement {
    const { Icon, tone } = LESSON_APPEARANCE[lesson.type];
    const isOpening = sourceRequest.isPending && sourceRequest.variables === lesson.id;
    return (
      <UnstyledButton w="100%" display="block" onClick={() => sourceRequest.mutate(lesson.id)}>
        <Group gap="sm" wrap="nowrap">
          <Text size="sm" c="dimmed" miw={16}>
            {course.lessons.indexOf(lesson) + 1}
          </Text>
          <ThemeIcon variant="light" color={tone} size={40} radius="md">
            {isOpening ? <Loader size="xs" color={tone} /> : <Icon size={20} />}
          </ThemeIcon>
          <Box miw={0}>
            <Text fw={600} lineClamp={2}>
              {lesson.title}
            </Text>
            <Text size="sm" c="dimmed">
              {formatLessonDetails(t, lesson)}
            </Text>
          </Box>
        </Group>
      </UnstyledButton>
    );
  }

  return (
    <DataTable
      label={t('courses.lessons.title')}
      rows={course.lessons}
      columns={[{ header: t('courses.lessons.title'), renderCell: renderLesson }]}
      renderActions={(lesson) => (
        <LessonMenu
          course={course}
          lesson={lesson}
          onEdit={() => sourceRequest.mutate(lesson.id)}
          onPreview={onPreview}
        />
      )}
      emptyState={<EmptyState icon={IoReader} {...t('courses.lessons.empty', { returnObjects: true })} />}
    />
  );
}
