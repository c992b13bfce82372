import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { EnrollmentCard } from '@/domains/learning/components/enrollment-card';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Enrollment } from '@/infrastructure/api/generated';

export function CoursesSection({ enrollments }: { enrollments: Enrollment[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('enrollments.home.title')}
      action={{ label: t('learning.title'), onPress: () => navigation.navigate('Learning') }}
    >
      {enrollments.map((enrollment) => (
        <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
      ))}
      {enrollments.length === 0 && (
        <Card hasDividers>
          <ListRow
            leading={<IconTile icon="school" tone="success" />}
            title={t('enrollments.home.empty')}
            subtitle={t('enrollments.home.emptyDetail')}
          />
        </Card>
      )}
    </Section>
  );
}
