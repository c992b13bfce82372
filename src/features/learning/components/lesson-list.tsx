import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Course, LessonType } from '@/infrastructure/api/generated';
import { findUnfinishedLesson, isLessonCompleted } from '../course-progress';
import { formatLessonDetails } from '../lesson-format';

const LESSON_ICONS: Record<LessonType, IconName> = { text: 'reader', video: 'play', quiz: 'help' };

function CompletionMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('learning.lesson.completed')}>
      <Icon name="checkmark-circle" size={24} color="success" />
    </View>
  );
}

export function LessonList({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentLesson = findUnfinishedLesson(course);

  return (
    <Section title={t('learning.course.lessons')}>
      <Card hasDividers>
        {course.lessons.map((lesson) => {
          const isCompleted = isLessonCompleted(course, lesson.id);
          const tone = lesson === currentLesson ? 'primary' : 'neutral';
          return (
            <ListRow
              key={lesson.id}
              title={lesson.title}
              subtitle={formatLessonDetails(t, lesson)}
              leading={<IconTile icon={LESSON_ICONS[lesson.type]} tone={tone} size={36} />}
              trailing={isCompleted && <CompletionMark />}
              hasChevron={!isCompleted}
              onPress={() => navigation.navigate('Lesson', { courseId: course.id, lessonId: lesson.id })}
            />
          );
        })}
        {course.lessons.length === 0 && (
          <ListRow
            title={t('learning.course.noLessons')}
            subtitle={t('learning.course.noLessonsDetail')}
            leading={<IconTile icon="reader" tone="neutral" size={36} />}
          />
        )}
      </Card>
    </Section>
  );
}
