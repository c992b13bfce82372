import { Box, Button, Group, Modal, Progress, ScrollArea, Skeleton, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/query-view.tsx';
import { type Course, getLessonSource, type LessonSource } from '../../../generated/index.ts';
import { formatLessonDetails } from '../lesson-appearance.ts';
import { FormattedTextView } from '../text/formatted-text-view.tsx';
import { StoredVideo } from '../video/video-player.tsx';
import { QuizPreview } from './quiz-preview.tsx';

// With the modal's padding, lines break about where they do on a phone.
const MODAL_WIDTH = 420;

interface CoursePreviewProps {
  course: Course;
  lessonIndex: number;
  /** Null closes the preview. */
  onChange: (lessonIndex: number | null) => void;
}

function renderContent(lesson: LessonSource): ReactElement {
  switch (lesson.type) {
    case 'text':
      return <FormattedTextView blocks={lesson.content.blocks} />;
    case 'video':
      return <StoredVideo storageKey={lesson.content.storageKey} />;
    case 'quiz':
      return <QuizPreview questions={lesson.content.questions} />;
  }
}

function LessonContent(path: { courseId: string; lessonId: string }): ReactElement {
  const lessonQuery = useQuery({
    queryKey: ['lesson', path],
    queryFn: async () => (await getLessonSource({ path })).data,
  });
  return (
    <QueryView query={lessonQuery} skeleton={<Skeleton height={200} />}>
      {renderContent}
    </QueryView>
  );
}

export function CoursePreview({ course, lessonIndex, onChange }: CoursePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const lesson = course.lessons[lessonIndex];
  if (!lesson) return null;
  const total = course.lessons.length;
  const position = t('courses.preview.position', { number: lessonIndex + 1, total });
  const isLastLesson = lessonIndex === total - 1;

  return (
    <Modal
      opened
      size={MODAL_WIDTH}
      title={`${t('courses.preview.title')} · ${position}`}
      closeButtonProps={{ 'aria-label': t('common.close') }}
      onClose={() => onChange(null)}
    >
      <Stack>
        <Progress size="sm" value={((lessonIndex + 1) * 100) / total} aria-label={position} />
        <ScrollArea
          key={lesson.id}
          h="58dvh"
          type="auto"
          scrollbars="y"
          offsetScrollbars
          viewportProps={{ tabIndex: 0 }}
        >
          <Box mb="md">
            <Title order={2} size="h1">
              {lesson.title}
            </Title>
            <Text size="sm" c="dimmed">
              {formatLessonDetails(t, lesson)}
            </Text>
          </Box>
          <LessonContent courseId={course.id} lessonId={lesson.id} />
        </ScrollArea>
        <Group grow gap="xs">
          <Button variant="light" disabled={lessonIndex === 0} onClick={() => onChange(lessonIndex - 1)}>
            {t('courses.preview.previous')}
          </Button>
          <Button onClick={() => onChange(isLastLesson ? null : lessonIndex + 1)}>
            {t(isLastLesson ? 'common.close' : 'courses.preview.next')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
