import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stack';
import { EnrollmentCard } from '@/domains/learning/components/enrollment-card';
import { getFirstName } from '@/domains/members/first-name';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { CompletionBadge } from '../components/completion-badge';
import { createCourseQuery, createOwnEnrollmentsQuery } from '../learning.service';
import { useStyles } from './course-completion.styles';

export function CourseCompletionScreen({ route, navigation }: ScreenProps<'CourseCompletion'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { courseId } = route.params;
  const name = getFirstName(useProfile().member.name);
  const course = useQuery(createCourseQuery(courseId)).data;
  const openEnrollments = useQuery(createOwnEnrollmentsQuery('to_do')).data?.items;
  const nextEnrollment = openEnrollments?.find((enrollment) => enrollment.courseId !== courseId);

  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => navigation.popTo('Course', { courseId })} />}>
      <ScrollContent>
        <Column gap="md" align="center" style={styles.message}>
          <CompletionBadge />
          <AppText variant="screenTitle" role="heading" isCentered>
            {t('learning.completion.title')}
          </AppText>
          <AppText variant="heading" color="primary" isCentered>
            {course?.title}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t('learning.completion.message', { name })}
          </AppText>
        </Column>
        {nextEnrollment && (
          <Section title={t('learning.completion.upNext')}>
            <EnrollmentCard enrollment={nextEnrollment} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
