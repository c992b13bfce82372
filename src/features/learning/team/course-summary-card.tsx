import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { ProgressSummary } from '@/domains/learning/components/progress-summary';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { CourseSummary } from '@/infrastructure/api/generated';

interface CourseSummaryCardProps {
  course: CourseSummary;
  /** The screen that a tap opens. */
  routeName: 'Course' | 'CourseProgress';
}

export function CourseSummaryCard({ course, routeName }: CourseSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toDo, overdue, completed } = course.enrollmentCounts;
  const total = toDo + completed;

  return (
    <Card onPress={() => navigation.navigate(routeName, { courseId: course.id })}>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="school" tone="success" size={48} />
          <Column gap="xs" isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {course.title}
            </AppText>
            <Row>
              <AppText variant="bodySmall" color="textMuted">
                {t('learning.lessonCount', { count: course.lessonCount })}
              </AppText>
              {overdue > 0 && <Pill tone="danger" label={t('learning.progress.overdueCount', { count: overdue })} />}
              {total === 0 && <Pill label={t('learning.progress.unassigned')} />}
            </Row>
          </Column>
          <Icon name="chevron-forward" size={17} />
        </Row>
        {total > 0 && (
          <ProgressSummary
            label={t('learning.progress.summary', { completedCount: completed, total })}
            percent={Math.floor((completed * 100) / total)}
          />
        )}
      </Column>
    </Card>
  );
}
