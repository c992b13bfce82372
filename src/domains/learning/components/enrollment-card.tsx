import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Enrollment } from '@/infrastructure/api/generated';
import { DuePill } from './due-pill';
import { EnrollmentProgress } from './progress-summary';

/** One of the current member's courses. */
export function EnrollmentCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Course', { courseId: enrollment.courseId })}>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="school" tone="success" size={48} />
          <Column gap="xs" align="flex-start" isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {enrollment.courseTitle}
            </AppText>
            <DuePill enrollment={enrollment} />
          </Column>
        </Row>
        <EnrollmentProgress enrollment={enrollment} />
      </Column>
    </Card>
  );
}
