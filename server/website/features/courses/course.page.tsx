import { Button, Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoEyeOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { BackLink } from '../../components/back-link.tsx';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { type Course, getCourse } from '../../generated/index.ts';
import { zLessonType } from '../../generated/zod.gen.ts';
import { COURSE_LIMITS } from './course-limits.ts';
import { CourseMenu } from './course-menu.tsx';
import { LESSON_APPEARANCE } from './lesson-appearance.ts';
import { LessonEditor, type LessonTarget } from './lesson-editor.tsx';
import { LessonTable } from './lesson-table.tsx';
import { CoursePreview } from './preview/course-preview.tsx';

function CourseEditor({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const [editedLesson, setEditedLesson] = useState<LessonTarget | null>(null);
  const [previewIndex, setPreviewIndex] = useState<number | null>(null);
  const isFull = course.lessons.length >= COURSE_LIMITS.maxLessonCount;

  return (
    <Page
      title={course.title}
      description={course.description}
      actions={
        <>
          {course.lessons.length > 0 && (
            <Button variant="default" leftSection={<IoEyeOutline size={20} />} onClick={() => setPreviewIndex(0)}>
              {t('courses.preview.title')}
            </Button>
          )}
          <CourseMenu course={course} />
        </>
      }
    >
      <LessonTable course={course} onEdit={setEditedLesson} onPreview={setPreviewIndex} />
      <Group gap="xs">
        {zLessonType.options.map((type) => {
          const { Icon } = LESSON_APPEARANCE[type];
          return (
            <Button
              key={type}
              variant="light"
              disabled={isFull}
              leftSection={<Icon size={18} />}
              onClick={() => setEditedLesson({ lessonId: createUuid(), draft: { type } })}
            >
              {t(`courses.lessons.add.${type}`)}
            </Button>
          );
        })}
      </Group>
      <Text size="sm" c="dimmed">
        {t(isFull ? 'errors.lesson_limit_reached' : 'courses.lessons.hint')}
      </Text>
      {editedLesson && <LessonEditor {...editedLesson} courseId={course.id} onClose={() => setEditedLesson(null)} />}
      {previewIndex !== null && <CoursePreview course={course} lessonIndex={previewIndex} onChange={setPreviewIndex} />}
    </Page>
  );
}

export function CoursePage(): ReactElement {
  const { t } = useTranslation();
  const { courseId = '' } = useParams();
  const courseQuery = useQuery({
    queryKey: ['courses', courseId],
    queryFn: async () => (await getCourse({ path: { courseId } })).data,
  });

  return (
    <>
      <BackLink to="/courses" label={t('courses.allCourses')} />
      <QueryView query={courseQuery}>{(course) => <CourseEditor course={course} />}</QueryView>
    </>
  );
}
