import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { DuePill } from '@/domains/learning/components/due-pill';
import { EnrollmentProgress } from '@/domains/learning/components/progress-summary';
import type { Course } from '@/infrastructure/api/generated';

export function CourseOverview({ course: { title, description, enrollment } }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        <Row>
          <IconTile icon="school" tone="success" size={48} />
          <Column align="flex-end" isFlexible>
            {enrollment ? (
              <DuePill enrollment={enrollment} />
            ) : (
              <Pill icon="eye-outline" label={t('learning.course.preview')} />
            )}
          </Column>
        </Row>
        <Column gap="sm">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {description !== '' && <AppText color="textMuted">{description}</AppText>}
        </Column>
        {enrollment && <EnrollmentProgress enrollment={enrollment} />}
      </Column>
    </Card>
  );
}
