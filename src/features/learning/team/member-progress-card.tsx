import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { DuePill } from '@/domains/learning/components/due-pill';
import { EnrollmentProgress } from '@/domains/learning/components/progress-summary';
import type { Enrollment } from '@/infrastructure/api/generated';

interface MemberProgressCardProps {
  enrollment: Enrollment;
  onPress: (enrollment: Enrollment) => void;
}

export function MemberProgressCard({ enrollment, onPress }: MemberProgressCardProps): ReactElement {
  return (
    <Card onPress={() => onPress(enrollment)}>
      <Row gap="md">
        <Avatar id={enrollment.memberId} name={enrollment.memberName} size={40} />
        <Column gap="xs" isFlexible>
          <Row>
            <AppText weight="semibold" numberOfLines={2} isFlexible>
              {enrollment.memberName}
            </AppText>
            <DuePill enrollment={enrollment} />
          </Row>
          <EnrollmentProgress enrollment={enrollment} />
        </Column>
      </Row>
    </Card>
  );
}
